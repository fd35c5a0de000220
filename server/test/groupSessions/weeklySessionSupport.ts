import { randomUUID } from 'node:crypto';

/** Wednesday at 18:00 in New York. */
export const DETAILS = {
  title: 'Group coaching',
  description: '',
  startsAt: '2027-01-13T23:00:00.000Z',
  durationMin: 60,
  joinUrl: 'https://meet.example.com/weekly',
};

export const postGroupSession = (user, fields = {}) =>
  user.api.post('/group-sessions').send({ id: randomUUID(), ...DETAILS, isRepeating: false, ...fields });

/** Sends `session` as an editor loaded it, with `fields` changed. */
export const putGroupSession = (user, session, fields) =>
  user.api
    .put(`/group-sessions/${session.id}`)
    .send({ ...session, hostId: session.host?.id, scope: 'single', ...fields });

export const postCancellation = (user, { id, version }, scope) =>
  user.api.post(`/group-sessions/${id}/cancellation`).send({ scope, version });

export const listGroupSessions = async (user, period = 'upcoming') =>
  (await user.api.get('/group-sessions').query({ period, kind: 'weekly' })).body.items;

/** Each start as `MM-DDTHH:mm` in UTC. */
export const toStartTimes = (sessions) => sessions.map(({ startsAt }) => startsAt.slice(5, 16));

/** Requests by the lead that the latest `resetAccounts` created. */
export function createLeadFixtures({ createStaff, deleteAllAccounts, runJobs }) {
  let lead;
  return {
    /** Replaces all accounts with one lead in New York, and returns the lead. */
    async resetAccounts() {
      await deleteAllAccounts();
      lead = await createStaff('lead', { timezone: 'America/New_York' });
      return lead;
    },
    /** Creates a group session, runs its jobs and returns it. */
    async createGroupSession(fields = {}) {
      const response = await postGroupSession(lead, fields).expect(200);
      await runJobs();
      return response.body;
    },
    updateGroupSession: (session, fields) => putGroupSession(lead, session, fields),
    cancelGroupSession: (session, scope) => postCancellation(lead, session, scope),
    listStartTimes: async (count) => toStartTimes(await listGroupSessions(lead)).slice(0, count),
  };
}
