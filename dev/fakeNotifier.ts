import type { DeviceToken } from '../src/api/generated';
import type {
  NotificationPermission,
  Notifier,
  RaisedNotification,
  ScheduledReminder,
  TapHandler,
} from '../src/services/notifier';
import { createMemoryStorage, createStoredState } from './fakeStorage';

export const FAKE_NOTIFIER_STORAGE_KEY = 'fake:notifier';

type RecordedReminder = Omit<ScheduledReminder, 'fireAt'> & { fireAt: string };

export interface FakeNotifierState {
  permission: NotificationPermission;
  /** The result of the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  /** Read once, when the fake is created. True stands for Android 12 and later. */
  needsExactAlarmAccess: boolean;
  token: DeviceToken | null;
  scheduled: RecordedReminder[];
  sent: RecordedReminder[];
  raised: RaisedNotification[];
}

/** Records reminders. One whose time has passed moves from `scheduled` to `sent`. */
export function createFakeNotifier(storage = createMemoryStorage()) {
  const state = createStoredState<FakeNotifierState>(storage, FAKE_NOTIFIER_STORAGE_KEY, {
    permission: 'undetermined',
    promptAnswer: 'granted',
    needsExactAlarmAccess: false,
    token: null,
    scheduled: [],
    sent: [],
    raised: [],
  });
  const { setState } = state;
  const handlers = new Set<TapHandler>();
  /** A tap that launches the app waits for the first handler. */
  let launchTap: Parameters<TapHandler> | undefined;

  function getState(): FakeNotifierState {
    const { scheduled, sent } = state.getState();
    const isDue = ({ fireAt }: RecordedReminder) => new Date(fireAt) <= new Date();
    setState({
      scheduled: scheduled.filter((reminder) => !isDue(reminder)),
      sent: [...sent, ...scheduled.filter(isDue)],
    });
    return state.getState();
  }
  const listOtherReminders = (reminderId: string) =>
    getState().scheduled.filter(({ id }) => id !== reminderId);

  const notifier: Notifier = {
    getPermission: async () => getState().permission,
    async requestPermission() {
      if (getState().permission === 'undetermined') setState({ permission: getState().promptAnswer });
      return getState().permission;
    },
    getToken: async () => getState().token,
    schedule: async (reminder) =>
      setState({
        scheduled: [
          ...listOtherReminders(reminder.id),
          { ...reminder, fireAt: reminder.fireAt.toISOString() },
        ],
      }),
    cancel: async (reminderId) => setState({ scheduled: listOtherReminders(reminderId) }),
    listScheduledIds: async () => getState().scheduled.map(({ id }) => id),
    raise: async (notification) => setState({ raised: [...getState().raised, notification] }),
    dismissAll: async () => setState({ raised: [] }),
    ...(state.getState().needsExactAlarmAccess && { openExactAlarmSettings: async () => undefined }),
    onReceive(handler) {
      if (launchTap) handler(...launchTap);
      launchTap = undefined;
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
  return {
    ...notifier,
    getState,
    setState,
    tapNotification(...tap: Parameters<TapHandler>) {
      if (handlers.size === 0) launchTap = tap;
      handlers.forEach((handler) => handler(...tap));
    },
  };
}
