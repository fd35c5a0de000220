import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { expect, test } from 'vitest';
import { clientEvents } from '../../src/realtime/events.js';
import { routes } from '../../src/routes/index.js';
import { connectUser } from '../messages/support.js';
import { callOperation } from '../support/operations.js';
import { eraseLog, logPeriods, saveDay, saveSharing, startLog, submitCheckIn } from './fixtures.js';
import { createStaffRequest } from './staffRequests.js';
import { startTwinServers } from './twinServers.js';

// The tests share the twins and run in order, since writes make their random ids diverge.
const { ids, twins } = await startTwinServers();
const [twinWithoutLog, twinWithLog] = twins;

const WALK_OPTIONS = { timeout: 120_000 };
const STAFF_ROUTES = routes.filter(({ access }) => access !== 'public' && access.staffRoles.length > 0);
const READ_ROUTES = STAFF_ROUTES.filter(({ method }) => method === 'get');
/** Deletions come last, so that the other writes find their rows. */
const WRITE_ROUTES = STAFF_ROUTES.filter(({ method }) => method !== 'get').toSorted(
  (a, b) => Number(a.method === 'delete') - Number(b.method === 'delete'),
);
/** Compared only as rejections: they need a password, a code, a file, or a member who is not yet active. */
const REJECTED_OPERATION_IDS = [
  'requestConfirmationCode',
  'confirmEmail',
  'changePassword',
  'deleteAccount',
  'confirmMemberEmail',
  'moveToCohort',
  'uploadMedia',
  'retryMediaUpload',
  'deleteMedia',
];
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const RANDOM_KEY_PATTERN = /version$|token$/i;

const listAuthorizedStaff = ({ staff }, route) =>
  staff.filter(({ role }) => route.access.staffRoles.includes(role));

/** Repeats a request that lacks the stored version, with the version that its `edit_conflict` names. */
async function callWithStoredVersion(api, route, request) {
  const response = await callOperation(api, route, request);
  const version = response.body.code === 'edit_conflict' && /expected (\S+)$/.exec(response.body.detail)?.[1];
  if (!version) return response;
  const json = JSON.stringify(request, (key, value) => (/version$/i.test(key) ? version : value));
  return callOperation(api, route, JSON.parse(json));
}

/** Calls `route` on each twin, with one request, as the first `roleCount` authorized roles. */
async function callTwins(route, roleCount: number, extraIds = {}) {
  const request = createStaffRequest(route, { ...ids, ...extraIds });
  async function callTwin(twin) {
    const responses = [];
    for (const { role, api } of listAuthorizedStaff(twin, route).slice(0, roleCount)) {
      const { status, body, text, type } = await callWithStoredVersion(api, route, request);
      responses.push({ role, status, body: type.endsWith('json') ? body : text });
    }
    return responses;
  }
  const [withoutLog, withLog] = await Promise.all(twins.map(callTwin));
  return { withoutLog, withLog };
}

/** A rejected request would be equal on both twins without reaching the member's data. */
function expectSuccess({ operationId }, { status, body }) {
  expect
    .soft(status, `${operationId} needs valid input in staffRequests.ts: ${body?.detail}`)
    .toBeLessThan(300);
}

/** Masks the values that a write draws at random, and sorts arrays, whose ties are ordered by id. */
function maskRandomValues(value) {
  if (typeof value === 'string') return value.replace(UUID_PATTERN, 'id');
  if (Array.isArray(value)) return value.map((item) => JSON.stringify(maskRandomValues(item))).sort();
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [
      key,
      RANDOM_KEY_PATTERN.test(key) ? 'masked' : maskRandomValues(item),
    ]),
  );
}

/** Connects the staff of `twin`. `collectEvents` returns what each role has received since. */
async function connectStaff({ url, staff }) {
  const connections = await Promise.all(staff.map((user) => connectUser(url, user)));
  const events = [];
  for (const [index, { socket }] of connections.entries())
    socket.onAny((name, payload) => events.push({ role: staff[index].role, name, payload }));
  async function collectEvents() {
    await Promise.all(connections.map((connection) => connection.waitForRoundTrip()));
    return maskRandomValues(events);
  }
  return { connections, collectEvents };
}

test('starting, editing and erasing an unshared log sends staff no event', async () => {
  const { member } = twinWithLog;
  const { collectEvents } = await connectStaff(twinWithLog);

  const logId = await startLog(member);
  await saveDay(member, logId).expect(200);
  await saveSharing(member, logId, false).expect(200);
  await eraseLog(member);

  expect(await collectEvents()).toEqual([]);
});

test('a shared log changes only the reads that show it', WALK_OPTIONS, async () => {
  const { member } = twinWithLog;
  await saveSharing(member, await logPeriods(member), true).expect(200);

  const changedOperationIds = [];
  for (const route of READ_ROUTES) {
    const { withoutLog, withLog } = await callTwins(route, 1);
    if (!isDeepStrictEqual(withLog, withoutLog)) changedOperationIds.push(route.operationId);
  }

  expect(changedOperationIds.sort()).toEqual(['getCheckIn', 'getWeeklyAdjustment', 'getWeightTrend']);
});

test(
  'after unsharing, every read as every role equals that without a log, unmasked',
  WALK_OPTIONS,
  async () => {
    const { member } = twinWithLog;
    await saveSharing(member, await startLog(member), false).expect(200);

    for (const route of READ_ROUTES) {
      const { withoutLog, withLog } = await callTwins(route, Infinity);

      expect.soft(withLog, route.operationId).toEqual(withoutLog);
      expectSuccess(route, withLog[0]);
    }
  },
);

test('every client event and the server events that follow equal those without a log', async () => {
  async function walkClientEvents(twin) {
    const { connections, collectEvents } = await connectStaff(twin);
    const acknowledgements = [];
    for (const connection of connections) {
      const joined = await connection.joinThread(ids.memberId);
      const sent = await connection.sendMessage(ids.memberId, 'Hello');
      const read = await connection.markRead(sent.result);
      acknowledgements.push({ 'thread:join': joined, 'message:send': sent, 'message:read': read });
    }
    expect(Object.keys(acknowledgements[0]).sort()).toEqual(clientEvents.map(({ name }) => name).sort());
    return { acknowledgements: maskRandomValues(acknowledgements), events: await collectEvents() };
  }

  expect(await walkClientEvents(twinWithLog)).toEqual(await walkClientEvents(twinWithoutLog));
});

test('a check-in, every write and their server events equal those without a log', WALK_OPTIONS, async () => {
  const recorders = await Promise.all(twins.map(connectStaff));
  const checkInId = randomUUID();
  for (const { member } of twins) await submitCheckIn(member, checkInId);

  for (const route of WRITE_ROUTES) {
    const { withoutLog, withLog } = await callTwins(route, 1, { checkInId });

    expect.soft(maskRandomValues(withLog), route.operationId).toEqual(maskRandomValues(withoutLog));
    if (!REJECTED_OPERATION_IDS.includes(route.operationId)) expectSuccess(route, withLog[0]);
  }

  expect(await recorders[1].collectEvents()).toEqual(await recorders[0].collectEvents());
});
