import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import type { createFakeBackgroundTask } from '../dev/fakeBackgroundTask';
import { createFakeHealthSource } from '../dev/fakeHealthSource';
import { createFakeNotifier } from '../dev/fakeNotifier';
import { createMember, createStaff } from '../test/factories/accounts';
import { createMessage } from '../test/factories/messages';
import { emitServerEvent, fakeSocket } from '../test/fakeSocket';
import { createNetworkError, createProblemResponse, mockApi } from '../test/mockApi';
import { createHabitEntry, mockMemberApi } from '../test/mockMemberApi';
import { createTestServices } from '../test/testServices';
import { clearAuthSession } from './api/authSession';
import { getCurrentUser } from './api/generated';
import { openSocket, useSocketStore } from './api/socket';
import { runBackgroundSync } from './backgroundSync';
import { holdAccountScope } from './hooks/accounts/useAccountScope';
import { recordForegroundDelivery } from './hooks/notifications/phoneNotifications';
import { enqueueLog } from './offline/logOutbox';
import { createQueueStorage } from './offline/queueStorage';
import { startServices } from './startServices';
import { toLocalDate } from './utils/dates';

const REPLY = { id: 'id-1', title: 'New message from Dana', body: '', target: { kind: 'messages' } };
const STEPS_LOG = {
  habitKey: 'steps',
  date: toLocalDate(),
  value: 20_000,
  updatedAt: new Date().toISOString(),
} as const;
const STEPS_REMINDER = { habitKey: 'steps', time: '18:00', isEnabled: true } as const;

function createPhone(account = createMember(), memberData = {}) {
  const notifier = createFakeNotifier();
  notifier.setState({ permission: 'granted' });
  mockApi('get', '/me', account);
  mockApi('get', '/me/notifications/phone', [REPLY]);
  const services = { ...createTestServices(account.id), notifier, healthSource: createFakeHealthSource() };
  const listRaisedIds = () => notifier.getState().raised.map(({ id }) => id);
  return { account, services, notifier, listRaisedIds, ...mockMemberApi(memberData) };
}

/** Answers 401 to the first access token. */
function mockExpiredToken(account) {
  const createReply =
    (body) =>
    ({ headers }) =>
      headers.get('authorization') === 'Bearer access-1'
        ? createProblemResponse(401, 'unauthenticated')
        : body;
  mockApi('get', '/me', createReply(account));
  mockApi('get', '/me/notifications/phone', createReply([REPLY]));
}

describe('notifications', () => {
  test.each([
    ['member', createMember()],
    ['coach', createStaff()],
  ])('are raised once for a %s across concurrent and later runs', async (_role, account) => {
    const { services, listRaisedIds } = createPhone(account);

    await Promise.all([runBackgroundSync(services), runBackgroundSync(services)]);
    await runBackgroundSync(services);

    expect(listRaisedIds()).toEqual([REPLY.id]);
  });

  test('are not raised after a foreground delivery', async () => {
    const { services, listRaisedIds } = createPhone();
    await recordForegroundDelivery(REPLY.id);

    await runBackgroundSync(services);

    expect(listRaisedIds()).toEqual([]);
  });

  test('are not raised after a sign-out during the request', async () => {
    const { services, listRaisedIds } = createPhone();
    mockApi('get', '/me/notifications/phone', () => clearAuthSession().then(() => [REPLY]));

    await runBackgroundSync(services);

    expect(listRaisedIds()).toEqual([]);
  });
});

describe('habits', () => {
  test('a stored log is sent', async () => {
    const { account, services, entryRequests } = createPhone();
    const payload = { kind: 'habitEntry', log: STEPS_LOG };
    const entry = { id: 1, payload, createdAt: STEPS_LOG.updatedAt, failureCount: 0, problem: null };
    await createQueueStorage('logs', account.id).saveEntry(entry);

    await runBackgroundSync(services);

    expect(entryRequests).toMatchObject([{ body: STEPS_LOG }]);
  });

  test('reminders are renewed from the cache when the server is unreachable', async () => {
    const { services, notifier } = createPhone(createMember(), { settings: { reminders: [STEPS_REMINDER] } });
    await runBackgroundSync(services);
    notifier.setState({ scheduled: [] });
    mockApi('get', '/*', createNetworkError());

    await runBackgroundSync(services);

    expect(notifier.getState().scheduled).toHaveLength(12);
  });

  test("synced steps that meet the goal cancel today's reminder", async () => {
    const settings = { reminders: [STEPS_REMINDER], healthSync: { isEnabled: true, lastSyncedAt: null } };
    const { services, notifier } = createPhone(createMember(), { settings });
    services.healthSource.setState({
      readings: [createHabitEntry('steps', 20_000, { source: 'health' })] as never,
    });

    await runBackgroundSync(services);

    expect(notifier.getState().scheduled).toHaveLength(11);
  });

  test('reminders are renewed when the health store is locked', async () => {
    const settings = { reminders: [STEPS_REMINDER], healthSync: { isEnabled: true, lastSyncedAt: null } };
    const { services, notifier } = createPhone(createMember(), { settings });
    services.healthSource.readDailyTotals = () => Promise.reject(new Error('database is inaccessible'));

    await runBackgroundSync(services);

    expect(notifier.getState().scheduled).toHaveLength(12);
  });

  test('health data is not read without background access', async () => {
    const settings = { healthSync: { isEnabled: true, lastSyncedAt: null } };
    const { services } = createPhone(createMember(), { settings });
    services.healthSource.setState({ hasBackgroundAccess: false });
    const readDailyTotals = jest.spyOn(services.healthSource, 'readDailyTotals');

    await runBackgroundSync(services);

    expect(readDailyTotals).not.toHaveBeenCalled();
  });

  test('reminders are cancelled after a lapse', async () => {
    const { services, notifier } = createPhone(createMember(), { settings: { reminders: [STEPS_REMINDER] } });
    await runBackgroundSync(services);
    mockApi('get', '/me', createMember({ member: { status: 'lapsed' } }));

    await runBackgroundSync(services);

    expect(notifier.getState().scheduled).toEqual([]);
  });
});

describe('a stored message', () => {
  async function runWithStoredMessage() {
    const { account, services } = createPhone();
    const payload = { id: 'message-1', memberId: account.id, body: 'Hello' };
    const entry = { id: 1, payload, createdAt: STEPS_LOG.updatedAt, failureCount: 0, problem: null };
    await createQueueStorage('messages', account.id).saveEntry(entry);
    fakeSocket.emitWithAck.mockResolvedValue({ result: createMessage(payload) });

    const run = runBackgroundSync(services);
    await waitFor(() => expect(useSocketStore.getState().socket).not.toBeNull());
    await emitServerEvent('connect');
    await run;
    return payload;
  }

  test('is sent once', async () => {
    const payload = await runWithStoredMessage();

    expect(fakeSocket.emitWithAck.mock.calls).toEqual([['message:send', payload]]);
  });

  test('leaves no socket open', async () => {
    await runWithStoredMessage();

    expect(fakeSocket.disconnect).toHaveBeenCalledTimes(1);
  });

  test("uses the running app's socket and leaves it open", async () => {
    const closeSocket = openSocket('http://localhost');

    await runWithStoredMessage();

    expect(fakeSocket.disconnect).not.toHaveBeenCalled();
    closeSocket();
  });
});

test("a run saves the phone's changed time zone", async () => {
  const { account, services } = createPhone(createMember({ timezone: 'Asia/Tokyo' }));
  const requests = mockApi('patch', '/me', account);

  await runBackgroundSync(services);

  expect(requests).toMatchObject([{ body: { timezone: 'America/New_York' } }]);
});

describe('beside the running app', () => {
  test('a run shares one token refresh', async () => {
    const { account, services } = createPhone();
    mockExpiredToken(account);
    const refreshRequests = mockApi('post', '/auth/refresh', {
      accessToken: 'access-2',
      refreshToken: 'refresh-2',
    });
    await startServices(services);

    await Promise.all([getCurrentUser(), runBackgroundSync(services)]);

    expect(refreshRequests).toHaveLength(1);
  });

  test('a run leaves the queues open', async () => {
    const { account, services } = createPhone();
    await startServices(services);
    const { ready, release } = holdAccountScope(account.id);
    await ready;

    await runBackgroundSync(services);

    await expect(enqueueLog('habitEntry', STEPS_LOG)).resolves.toBeUndefined();
    release();
  });
});

test('a run after an unreadable keychain loads the credentials again', async () => {
  const { services, listRaisedIds } = createPhone();
  jest.spyOn(services.tokenStorage, 'load').mockRejectedValueOnce(new Error('keychain is locked'));
  await runBackgroundSync(services);

  await runBackgroundSync(services);

  expect(listRaisedIds()).toEqual([REPLY.id]);
});

describe('a refused refresh token', () => {
  async function runWithRevokedToken() {
    const phone = createPhone(createMember(), { settings: { reminders: [STEPS_REMINDER] } });
    await phone.services.backgroundTask.register();
    await runBackgroundSync(phone.services);
    mockExpiredToken(phone.account);
    mockApi('post', '/auth/refresh', createProblemResponse(401, 'password_changed'));
    await runBackgroundSync(phone.services);
    return phone;
  }

  test('unregisters the task', async () => {
    const { services } = await runWithRevokedToken();

    const backgroundTask = services.backgroundTask as ReturnType<typeof createFakeBackgroundTask>;
    expect(backgroundTask.getState().isRegistered).toBe(false);
  });

  test('removes the reminders and the raised notifications', async () => {
    const { notifier } = await runWithRevokedToken();

    expect(notifier.getState()).toMatchObject({ scheduled: [], raised: [] });
  });

  test('deletes the cached responses', async () => {
    const { account } = await runWithRevokedToken();

    expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(account.id))).toEqual([]);
  });
});
