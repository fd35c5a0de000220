import { hash } from 'node:crypto';
import type { Context } from '../../src/context.js';
import { addLocalDays, listDates, type LocalDate } from '../../src/domain/dates.js';
import { getMemberToday } from '../../src/services/members.js';
import type { DevContext } from '../fakeAdapters.js';
import { DEMO_HISTORY_DAYS, type DemoMember } from './people.js';

/** A number in [0, 1) that depends only on `keys`, so that the demo is the same on every rebuild. */
export function drawNumber(...keys: (string | number)[]): number {
  return hash('sha256', keys.join(':'), 'buffer').readUInt32BE() / 2 ** 32;
}

/** The dates with logs, oldest first, up to `daysSinceLastLog` days before the member's local date. */
export function listLoggedDates(context: DevContext, member: DemoMember): LocalDate[] {
  const today = getMemberToday(context, member);
  return listDates({
    from: addLocalDays(today, -DEMO_HISTORY_DAYS),
    to: addLocalDays(today, -member.daysSinceLastLog),
  });
}

/** A context whose clock is fixed at `time`, for seeding history through the real services. */
export function createPastContext<SeedContext extends Context>(
  context: SeedContext,
  time: Date,
): SeedContext {
  return { ...context, clock: { now: () => time } };
}
