import { habitEntries } from '../../src/db/schema/habits.js';

/** Inserts or replaces the manual weigh-in of `date`. */
export async function saveWeight({ db, clock }, memberId, date, value) {
  await db
    .insert(habitEntries)
    .values({ memberId, date, value, habitKey: 'weight_kg', source: 'manual', updatedAt: clock.now() })
    .onConflictDoUpdate({
      target: [habitEntries.memberId, habitEntries.date, habitEntries.habitKey, habitEntries.source],
      set: { value },
    });
}

export async function getTarget(user, memberPath) {
  return (await user.api.get(`${memberPath}/macro-target`)).body.target;
}

/** Saves `fields` as an edit of the current target. */
export async function saveTarget(user, memberPath, fields) {
  const version = (await getTarget(user, memberPath))?.version;
  return user.api.put(`${memberPath}/macro-target`).send({ version, ...fields });
}
