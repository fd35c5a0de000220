import { tz } from '@date-fns/tz';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { complimentaryGrants } from '../../db/schema/billing.js';
import type { LocalDate } from '../../domain/dates.js';
import { Problem } from '../../problems/index.js';
import type { Member, User } from '../members.js';
import { notifyUsers } from '../notifications/notifications.js';
import { assertNoEditConflict, calculateVersion } from '../versions.js';
import { changeEntitlement } from './entitlements.js';
import { recordSubscriptionEvents } from './history.js';
import { findComplimentaryGrant } from './overview.js';
import { scheduleAccessChecks } from './snapshots.js';

/** Grants access through the end of `lastDate` in the member's time zone. Replacing a running grant needs its `version`. */
export async function grantComplimentaryAccess(
  context: Context,
  admin: User,
  { id: userId, timezone }: Member,
  { lastDate, version }: { lastDate: LocalDate; version?: string },
): Promise<void> {
  const endsAt = new Date(endOfDay(parseISO(lastDate, { in: tz(timezone) })).getTime());
  if (endsAt <= context.clock.now()) {
    throw new Problem('invalid_request', `lastDate ${lastDate} is in the past`, [
      { path: 'lastDate', message: 'must not be in the past' },
    ]);
  }
  await changeEntitlement(context, userId, async (transaction) => {
    const storedLastDate = (await findComplimentaryGrant(transaction, userId))?.lastDate ?? null;
    assertNoEditConflict({
      version: version ?? calculateVersion({ lastDate: null }),
      stored: { lastDate: storedLastDate },
      submitted: { lastDate },
    });
    if (storedLastDate === lastDate) return false;

    const grant = { endsAt, lastDate, grantedBy: admin.id };
    await transaction.db
      .insert(complimentaryGrants)
      .values({ userId, ...grant })
      .onConflictDoUpdate({ target: complimentaryGrants.userId, set: grant });
    await recordSubscriptionEvents(transaction, [
      { userId, type: 'complimentary_granted', endsAt, lastDate, actorId: admin.id },
    ]);
    await notifyUsers(transaction, [userId], {
      category: 'billing',
      title: 'You have complimentary access',
      body: 'Your coaching is on us for a while. See the details.',
      target: { kind: 'subscription' },
    });
    await scheduleAccessChecks(transaction, userId, [endsAt]);
    return true;
  });
}

/** Does not affect the member's store subscriptions. */
export function endComplimentaryAccess(context: Context, admin: User, userId: string): Promise<void> {
  return changeEntitlement(context, userId, async (transaction) => {
    const now = context.clock.now();
    const endedGrants = await transaction.db
      .update(complimentaryGrants)
      .set({ endsAt: now })
      .where(and(eq(complimentaryGrants.userId, userId), gt(complimentaryGrants.endsAt, now)))
      .returning({ userId: complimentaryGrants.userId });
    if (endedGrants.length === 0) return false;
    await recordSubscriptionEvents(transaction, [{ userId, type: 'complimentary_ended', actorId: admin.id }]);
    return true;
  });
}
