import { DEFAULT_INTAKE } from '../../dev/factories/accounts.js';

/** Saves DEFAULT_INTAKE with `answers`, based on the stored version when `member` has an intake. */
export async function saveIntake(member, answers = {}) {
  const path = `/members/${member.id}/intake`;
  const { version } = (await member.api.get(path)).body;
  return member.api.put(path).send({ ...DEFAULT_INTAKE, version, ...answers });
}
