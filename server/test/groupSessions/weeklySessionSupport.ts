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

/** Creates a group session, runs its jobs and returns it. */
export async function scheduleGroupSession({ runJobs }, user, fields = {}) {
  const response = await postGroupSession(user, fields).expect(200);
  await runJobs();
  return response.body;
}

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
