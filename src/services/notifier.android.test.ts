import * as Notifications from 'expo-notifications';

import { createDeviceNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const notifier = createDeviceNotifier();

const STEPS_TARGET = { kind: 'habit', habitKey: 'steps' };

const createResponse = (data) => ({ notification: { request: { content: { data } } } });

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (status, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue(status);

  expect(await notifier.getPermission()).toBe(expectedPermission);
});

test('creates the channel before it prompts', async () => {
  await notifier.requestPermission();

  expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    library.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('schedules a one-off notification under the id of the reminder', async () => {
  const fireAt = new Date(2027, 0, 11, 18);

  await notifier.schedule({ id: 'steps:1', fireAt, title: 'Title', body: 'Body', target: STEPS_TARGET });

  expect(library.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'steps:1',
    content: { data: { target: STEPS_TARGET } },
    trigger: { type: 'date', date: fireAt, channelId: 'reminders' },
  });
});

test('returns the device token with its platform', async () => {
  library.getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'token-1' });

  expect(await notifier.getToken()).toEqual({ token: 'token-1', platform: 'android' });
});

test('returns no token when the request throws', async () => {
  library.getDevicePushTokenAsync.mockRejectedValue(new Error('Default FirebaseApp is not initialized'));

  expect(await notifier.getToken()).toBeNull();
});

test('reports the tap that launched the app', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(createResponse({ target: STEPS_TARGET }));
  const handler = jest.fn();

  notifier.onReceive(handler);

  expect(handler.mock.calls).toEqual([[STEPS_TARGET, undefined]]);
});

test('clears the tap that launched the app', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(createResponse({ target: STEPS_TARGET }));

  notifier.onReceive(jest.fn());

  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a tap while the app runs', () => {
  const handler = jest.fn();
  notifier.onReceive(handler);

  library.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse({ target: STEPS_TARGET }));

  expect(handler.mock.calls).toEqual([[STEPS_TARGET, undefined]]);
});

test('reports the habit of a reminder that version 1 scheduled', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(createResponse({ path: '/habits/mood_1_5' }));
  const handler = jest.fn();

  notifier.onReceive(handler);

  expect(handler.mock.calls).toEqual([[{ kind: 'habit', habitKey: 'mood_1_5' }, undefined]]);
});

test('raises a notification at once, on the updates channel', async () => {
  await notifier.raise({ id: 'id-1', title: 'New message', body: '', target: { kind: 'messages' } });

  expect(library.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({ channelId: 'updates' });
});

test('reports the target and id of a raised notification that is tapped', async () => {
  await notifier.raise({ id: 'id-1', title: 'New message', body: '', target: { kind: 'messages' } });
  const { data } = library.scheduleNotificationAsync.mock.lastCall[0].content;
  library.getLastNotificationResponse.mockReturnValueOnce(createResponse(data));
  const handler = jest.fn();

  notifier.onReceive(handler);

  expect(handler.mock.calls).toEqual([[{ kind: 'messages' }, 'id-1']]);
});
