/** A coach, one member of hers, and the path of the member's resources. */
export async function createCoachedMember({ createStaff, createMember }, memberOptions = {}) {
  const coach = await createStaff('coach');
  const member = await createMember({ coachId: coach.id, ...memberOptions });
  return { coach, member, path: `/members/${member.id}` };
}

export async function listNotificationTitles({ listSentNotifications }, user) {
  return (await listSentNotifications(user.id)).map(({ title }) => title);
}
