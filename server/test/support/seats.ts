import { calculateSeatVersion } from '../../src/services/groupSessions/cohorts.js';
import { getMember } from '../../src/services/members.js';

/** The body of `moveToCohort`, with the current version of the seat of `member`. */
export async function createMoveInput(context, member, cohortId) {
  return { cohortId, version: calculateSeatVersion(await getMember(context, member.id)) };
}
