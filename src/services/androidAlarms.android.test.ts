jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getAllScheduledNotificationsAsync: async () => [
    {
      identifier: 'steps:1',
      content: { title: 'Title', body: 'Body', data: { target: { kind: 'habit' } } },
      trigger: { type: 'date', value: 1_800_000_000_000, channelId: 'reminders' },
    },
  ],
  scheduleNotificationAsync: jest.fn(),
}));

/** Loads the modules again, as a new process does. */
function launchApp(apiLevel = 34) {
  jest.resetModules();
  const { Linking, Platform } = require('react-native');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  return {
    notifier: require('./notifier').createDeviceNotifier(),
    scheduleNotification: require('expo-notifications').scheduleNotificationAsync,
  };
}

test('sets the alarm of each listed reminder again after a launch', async () => {
  const { notifier, scheduleNotification } = launchApp();

  await notifier.listScheduledIds();

  expect(scheduleNotification).toHaveBeenCalledWith({
    identifier: 'steps:1',
    content: { title: 'Title', body: 'Body', sound: true, data: { target: { kind: 'habit' } } },
    trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'reminders' },
  });
});

test('restores the alarms once per process', async () => {
  const { notifier, scheduleNotification } = launchApp();

  await notifier.listScheduledIds();
  await notifier.listScheduledIds();

  expect(scheduleNotification).toHaveBeenCalledTimes(1);
});

test('restores the alarms again after the exact alarm settings were opened', async () => {
  const { notifier, scheduleNotification } = launchApp();
  await notifier.listScheduledIds();

  await notifier.openExactAlarmSettings();
  await notifier.listScheduledIds();

  expect(scheduleNotification).toHaveBeenCalledTimes(2);
});

test('offers no exact alarm settings before Android 12', () => {
  expect(launchApp(30).notifier.openExactAlarmSettings).toBeUndefined();
});
