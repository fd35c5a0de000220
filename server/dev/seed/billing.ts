import { subDays } from 'date-fns/subDays';
import { addLocalDays, toLocalDate } from '../../src/domain/dates.js';
import { recordAuditEvents } from '../../src/services/accounts/auditLog.js';
import { inviteStaff } from '../../src/services/admin/invitations.js';
import { grantComplimentaryAccess } from '../../src/services/billing/complimentary.js';
import { applySnapshot } from '../../src/services/billing/snapshots.js';
import type { DevContext } from '../fakeAdapters.js';
import type { StoreAction } from '../fakeStore/lifecycle.js';
import { createPastContext } from './history.js';
import type { DemoSeed } from './index.js';

function rewindClock(context: DevContext, dayCount: number): DevContext {
  return createPastContext(context, subDays(context.clock.now(), dayCount));
}

async function advanceSubscription(context: DevContext, memberId: string, action: StoreAction) {
  const snapshot = await context.billingGateway.advancePurchase(memberId, action, context.clock.now());
  await applySnapshot(context, memberId, snapshot);
}

const seedTeamHistory: DemoSeed = async (context, { staff: { avery, rosa, dana, imani }, members }) => {
  const actorId = avery.id;
  const eventsByDaysAgo = [
    [90, { type: 'staff_joined', subjectId: rosa.id, actorId, role: 'coach' }],
    [84, { type: 'staff_joined', subjectId: dana.id, actorId, role: 'coach' }],
    [60, { type: 'role_changed', subjectId: rosa.id, actorId, previousRole: 'coach', role: 'lead' }],
    [55, { type: 'staff_joined', subjectId: imani.id, actorId, role: 'coach' }],
    [
      43,
      {
        type: 'coach_changed',
        subjectId: members.chloe.id,
        actorId,
        previousCoachId: dana.id,
        coachId: imani.id,
      },
    ],
    [0, { type: 'cohort_changed', subjectId: members.nora.id, coachId: dana.id }],
  ] as const;
  for (const [daysAgo, event] of eventsByDaysAgo)
    await recordAuditEvents(rewindClock(context, daysAgo), [event]);
  await inviteStaff(context, avery, { id: crypto.randomUUID(), email: 'sofia@example.com', role: 'coach' });
};

export const seedBilling: DemoSeed = async (context, people) => {
  const { bea, chloe, sana, tess } = people.members;
  await advanceSubscription(rewindClock(context, 2), bea.id, 'failRenewal');
  await advanceSubscription(rewindClock(context, 6), chloe.id, 'cancel');
  await advanceSubscription(rewindClock(context, 9), sana.id, 'switchPlan');

  const today = toLocalDate(context.clock.now(), tess.timezone);
  await grantComplimentaryAccess(context, people.staff.avery, tess, { lastDate: addLocalDays(today, 90) });
  await advanceSubscription(context, tess.id, 'refund');

  await seedTeamHistory(context, people);
};
