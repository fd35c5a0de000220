/** Requests of the admin that `getAdmin` returns. Each is based on the stored version, unless `fields` has one. */
export function createAdminRequests(getAdmin) {
  async function getStaff({ id }) {
    const { ok, body } = await getAdmin().api.get(`/team/${id}`);
    return ok ? body : undefined;
  }

  async function changeRole(staff, role, fields = {}) {
    const version = (await getStaff(staff))?.version;
    return getAdmin()
      .api.put(`/team/${staff.id}/role`)
      .send({ role, version, ...fields });
  }

  async function assignCoach(member, { id: coachId }, fields = {}) {
    const { api } = getAdmin();
    const { version } = (await api.get(`/members/${member.id}/membership`)).body;
    return api.put(`/members/${member.id}/coach`).send({ coachId, version, ...fields });
  }

  return { getStaff, changeRole, assignCoach };
}
