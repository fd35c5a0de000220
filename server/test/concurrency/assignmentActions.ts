import { randomUUID } from 'node:crypto';
import { DEFAULT_INTAKE, DEV_PASSWORD } from '../../dev/factories/accounts.js';
import { createAdminRequests } from '../admin/adminRequests.js';
import { createBillingHelpers } from '../billing/billingHelpers.js';
import { getDate } from '../training/scheduleRequests.js';
import { createMeetingFields, createSeriesInput } from './organization.js';
import { getBody, prepareRequest } from './requests.js';

async function pickGroupSession({ admin, pick }, kind) {
  const { items } = await getBody(admin, '/group-sessions', { period: 'upcoming', kind, limit: 3 });
  return pick(items.filter(({ isCancelled }) => !isCancelled));
}

const createHandover = ({ successor }) => ({ coachId: successor.id, hostId: successor.id });

function prepareDeletion(user, pick) {
  return prepareRequest(user, 'post', '/me/deletion', {
    password: DEV_PASSWORD,
    shouldErasePosts: pick([true, false]),
  });
}

/** Cohorts, group sessions, billing, roles and deletion. */
export const ASSIGNMENT_ACTIONS = {
  async saveIntake({ member, pick }) {
    const { version } = await getBody(member, `${member.path}/intake`);
    const answers = {
      exclusions: pick([[], ['soy']]),
      lifeStage: pick([null, 'breastfeeding', 'pregnant']),
    };
    return prepareRequest(member, 'put', `${member.path}/intake`, { ...DEFAULT_INTAKE, ...answers, version });
  },
  createCohort: ({ admin, staff, pick }) =>
    prepareRequest(admin, 'post', '/cohorts', {
      ...createMeetingFields(pick([2, 4])),
      id: randomUUID(),
      coachId: staff.id,
      capacity: pick([1, 2]),
    }),
  async updateCohort(participants) {
    const { admin, successor, pick } = participants;
    const cohort = (await pickGroupSession(participants, 'onboarding'))?.cohort;
    const fields = { ...createMeetingFields(pick([3, 5])), coachId: successor.id, capacity: pick([1, 2, 3]) };
    return (
      cohort && prepareRequest(admin, 'put', `/cohorts/${cohort.id}`, { ...fields, version: cohort.version })
    );
  },
  async deleteCohort(participants) {
    const cohort = (await pickGroupSession(participants, 'onboarding'))?.cohort;
    return cohort && prepareRequest(participants.admin, 'delete', `/cohorts/${cohort.id}`);
  },
  async moveToCohort({ admin, member, pick }) {
    const cohort = pick(await getBody(admin, '/cohorts/open'));
    const { seatVersion: version } = await getBody(admin, `${member.path}/membership`);
    return (
      cohort &&
      prepareRequest(pick([admin, member]), 'put', `${member.path}/cohort`, { cohortId: cohort.id, version })
    );
  },
  saveAbsence: ({ admin, staff, successor }) =>
    staff.id !== successor.id &&
    prepareRequest(admin, 'put', `/absences/${randomUUID()}`, {
      coachId: staff.id,
      coveringCoachId: successor.id,
      firstDate: getDate(0),
      lastDate: getDate(3),
    }),
  seatWaitlist: ({ admin }) => prepareRequest(admin, 'post', '/program/waitlist/seating'),
  confirmPlan: ({ coach, member }) => prepareRequest(coach, 'put', `${member.path}/plan-confirmation`),
  async assignCoach({ admin, member, successor }) {
    const { version } = await getBody(admin, `${member.path}/membership`);
    return prepareRequest(admin, 'put', `${member.path}/coach`, { coachId: successor.id, version });
  },
  transferMembers: (participants) =>
    prepareRequest(
      participants.admin,
      'post',
      `/team/${participants.staff.id}/member-transfer`,
      createHandover(participants),
    ),
  async changeRole(participants) {
    const { admin, staff, pick } = participants;
    const { version } = await createAdminRequests(() => admin).getStaff(staff);
    const change = {
      role: pick(['member', 'member', 'coach', 'lead']),
      handover: pick([undefined, createHandover(participants)]),
    };
    return prepareRequest(admin, 'put', `/team/${staff.id}/role`, { ...change, version });
  },
  deleteMember: ({ member, pick }) => prepareDeletion(member, pick),
  deleteOtherMember: ({ otherMember, pick }) => prepareDeletion(otherMember, pick),
  async deleteStaff(participants) {
    const { admin, staff, pick } = participants;
    await admin.api.post(`/team/${staff.id}/member-transfer`).send(createHandover(participants));
    return prepareDeletion(staff, pick);
  },
  createSeries: ({ admin, staff, pick }) =>
    prepareRequest(admin, 'post', '/group-sessions', createSeriesInput(staff, pick([1, 6]))),
  async updateSeries(participants) {
    const { admin, staff, pick } = participants;
    const session = await pickGroupSession(participants, 'weekly');
    const changes = { durationMin: pick([30, 60]), hostId: staff.id, scope: pick(['single', 'following']) };
    return (
      session && prepareRequest(admin, 'put', `/group-sessions/${session.id}`, { ...session, ...changes })
    );
  },
  async cancelGroupSession(participants) {
    const session = await pickGroupSession(participants, 'weekly');
    const scope = participants.pick(['single', 'single', 'following']);
    return (
      session &&
      prepareRequest(participants.admin, 'post', `/group-sessions/${session.id}/cancellation`, {
        scope,
        version: session.version,
      })
    );
  },
  async refundOrResubscribe({ server, member }) {
    const { advanceSubscription, checkOut, getMembership, verifyToken } = createBillingHelpers(server);
    if ((await getMembership(member)).entitlement.state === 'active') {
      return async () => advanceSubscription(member, 'refund');
    }
    const { purchaseToken } = await checkOut(member);
    return async () => verifyToken(member, purchaseToken);
  },
  grantAccess: ({ admin, member }) =>
    prepareRequest(admin, 'put', `${member.path}/complimentary-access`, { lastDate: getDate(9) }),
  endAccess: ({ admin, member }) => prepareRequest(admin, 'delete', `${member.path}/complimentary-access`),
  runJobs:
    ({ server }) =>
    async () => {
      await server.runJobs();
      return { status: 204 };
    },
};
