import { isDeepStrictEqual } from 'node:util';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { STAFF_ROLES } from '../../src/domain/enums.js';
import { clientEvents } from '../../src/realtime/events.js';
import { routes } from '../../src/routes/index.js';
import { connectUser } from '../messages/support.js';
import { callOperation, createSampleRequest } from '../support/operations.js';
import { startTestServer } from '../support/testServer.js';
import { eraseLog, insertWaterHistory, logPeriods, saveDay, saveSharing, submitCheckIn } from './fixtures.js';

const { url, context, createMember, createStaff, db, signInUser } = await startTestServer();

const WALK_TIMEOUT_MS = 120_000;
const STAFF_ROUTES = routes.filter(({ access }) => access !== 'public' && access.staffRoles.length > 0);
const READ_ROUTES = STAFF_ROUTES.filter(({ method }) => method === 'get');
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
/** Values that are random, or hashed from random ids, and so differ between two organizations. */
const RANDOM_KEY_PATTERN = /version$|token$/i;

/** A walk also writes rows that belong to no account, such as the starter programs. */
async function truncateAllTables() {
  const { rows } = await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  const tables = rows.map(({ tablename }) => sql.identifier(String(tablename)));
  await db.execute(sql`truncate ${sql.join(tables, sql`, `)}`);
}

async function createOrganization() {
  await truncateAllTables();
  const staff = [];
  for (const role of STAFF_ROLES)
    staff.push(await createStaff(role, { displayName: role, email: `${role}@example.com` }));
  const coach = staff.find(({ role }) => role === 'coach');
  const member = await createMember({
    coachId: coach.id,
    displayName: 'member',
    email: 'member@example.com',
  });
  await insertWaterHistory(context, member.id);
  return { staff, member };
}

function createRequest(route, memberId, checkInId) {
  const request = createSampleRequest(route, memberId);
  return request.params?.checkInId ? { ...request, params: { memberId, checkInId } } : request;
}

/** Calls each of `requests` as each authorized user of `staff`, in a new auth session, since some calls end one. */
async function walkOperations(staff, requests) {
  const responses = {};
  for (const { route, request } of requests) {
    for (const user of staff.filter(({ role }) => route.access.staffRoles.includes(role))) {
      const { api } = route.method === 'get' ? user : await signInUser(user);
      const { status, body } = await callOperation(api, route, request);
      responses[`${route.operationId} as ${user.role}`] = { status, body };
    }
  }
  return responses;
}

/** Emits each client event as `connection`, and returns the acknowledgements by event name. */
async function walkClientEvents(connection, memberId) {
  const sent = await connection.sendMessage(memberId, 'Hello');
  return {
    'message:send': sent,
    'thread:join': await connection.joinThread(memberId),
    'message:read': await connection.markRead(sent.result),
  };
}

/** Masks what differs between two organizations, and sorts arrays, whose ties are ordered by id. */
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

/** All that staff receive in a new organization whose member runs `prepareLog` before checking in. */
async function recordStaffView(prepareLog) {
  const { staff, member } = await createOrganization();
  const connections = await Promise.all(staff.map((user) => connectUser(url, user)));
  const receivedEvents = [];
  for (const [index, { socket }] of connections.entries())
    socket.onAny((name, payload) => receivedEvents.push({ role: staff[index].role, name, payload }));

  await prepareLog(member);
  const checkInId = await submitCheckIn(member);
  const acknowledgements = [];
  for (const connection of connections) acknowledgements.push(await walkClientEvents(connection, member.id));
  await Promise.all(connections.map((connection) => connection.waitForRoundTrip()));
  for (const { socket } of connections) socket.close();
  expect(Object.keys(acknowledgements[0]).sort()).toEqual(clientEvents.map(({ name }) => name).sort());

  const requests = STAFF_ROUTES.map((route) => ({
    route,
    request: createRequest(route, member.id, checkInId),
  }));
  const readsFirst = requests.toSorted(
    (a, b) => Number(b.route.method === 'get') - Number(a.route.method === 'get'),
  );
  const responses = await walkOperations(staff, readsFirst);
  return maskRandomValues({ receivedEvents, acknowledgements, responses });
}

test(
  'every staff operation and socket event is the same with and without an unshared log',
  { timeout: WALK_TIMEOUT_MS },
  async () => {
    const viewWithoutLog = await recordStaffView(async () => {});

    const viewWithLog = await recordStaffView(async (member) => {
      await logPeriods(member);
      await eraseLog(member);
      const logId = await logPeriods(member);
      await saveDay(member, logId, { isPeriod: false }).expect(200);
      await saveSharing(member, logId, false).expect(200);
    });

    expect(viewWithLog).toEqual(viewWithoutLog);
  },
);

test(
  'staff reads of one member, versions included, change only while the log is shared',
  { timeout: WALK_TIMEOUT_MS },
  async () => {
    const { staff, member } = await createOrganization();
    const checkInId = await submitCheckIn(member);
    const requests = READ_ROUTES.map((route) => ({
      route,
      request: createRequest(route, member.id, checkInId),
    }));
    const responsesWithoutLog = await walkOperations(staff, requests);
    async function listChangedOperations() {
      const responses = Object.entries(await walkOperations(staff, requests));
      const changed = responses.filter(
        ([key, response]) => !isDeepStrictEqual(response, responsesWithoutLog[key]),
      );
      return [...new Set(changed.map(([key]) => key.split(' ')[0]))].sort();
    }

    const logId = await logPeriods(member);
    expect(await listChangedOperations()).toEqual([]);

    await saveSharing(member, logId, true).expect(200);
    expect(await listChangedOperations()).toEqual(['getCheckIn', 'getWeeklyAdjustment', 'getWeightTrend']);

    await saveSharing(member, logId, false).expect(200);
    expect(await listChangedOperations()).toEqual([]);
  },
);
