import { tz } from '@date-fns/tz';
import { getHours } from 'date-fns/getHours';
import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';

/** The users' time zones whose current hour is between `first` and `last`, both inclusive. */
export async function listTimezonesInHours(
  { db, clock }: Context,
  { first, last }: { first: number; last: number },
) {
  const rows = await db.selectDistinct({ timezone: users.timezone }).from(users);
  return rows
    .map(({ timezone }) => timezone)
    .filter((timezone) => {
      const hour = getHours(clock.now(), { in: tz(timezone) });
      return hour >= first && hour <= last;
    });
}
