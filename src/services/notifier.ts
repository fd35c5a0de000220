import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { DeviceToken, Notification } from '../api/generated';
import type { Target } from '../utils/targets';
import { needsExactAlarmAccess, openExactAlarmSettings, restoreAlarms } from './androidAlarms';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledReminder {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
  target: Target;
}

export type RaisedNotification = Pick<Notification, 'id' | 'title' | 'body' | 'target'>;

/** A habit reminder has no `notificationId`. */
export type TapHandler = (target: Target, notificationId?: string) => void;

export interface Notifier {
  /** Never prompts. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** The push token, or null if this build or phone has none. */
  getToken(): Promise<DeviceToken | null>;
  schedule(reminder: ScheduledReminder): Promise<void>;
  cancel(reminderId: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Shows a notification of the server at once. */
  raise(notification: RaisedNotification): Promise<void>;
  /** Removes every notification that the phone shows. Scheduled reminders stay. */
  dismissAll(): Promise<void>;
  /** Present only on a system that delays reminders without the user's permission. */
  openExactAlarmSettings?(): Promise<void>;
  /** Calls `handler` for each tapped notification, including one that launched the app. Returns the unsubscribe function. */
  onReceive(handler: TapHandler): () => void;
}

const CHANNEL_ID = 'reminders';
const UPDATES_CHANNEL_ID = 'updates';

/** Android 13 shows the permission prompt only after a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Habit reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** A reminder that version 1 scheduled has `path`, in the form `/habits/<habitKey>`, instead of `target`. */
function readTarget({ target, path }: { target?: Target; path?: string }): Target | undefined {
  return path ? { kind: 'habit', habitKey: path.replace('/habits/', '') } : target;
}

/** Local notifications through expo-notifications. */
export function createDeviceNotifier(): Notifier {
  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
    },
    // The request throws without push credentials, without a network, and in Expo Go on Android.
    getToken: () =>
      Notifications.getDevicePushTokenAsync().then(
        ({ type, data }) => ({ token: data, platform: type === 'ios' ? 'ios' : 'android' }),
        () => null,
      ),
    async schedule({ id, fireAt, title, body, target }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { target } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: (reminderId) => Notifications.cancelScheduledNotificationAsync(reminderId),
    async raise({ id, title, body, target }) {
      const isAndroid = Platform.OS === 'android';
      if (isAndroid) {
        await Notifications.setNotificationChannelAsync(UPDATES_CHANNEL_ID, {
          name: 'Messages and updates',
          importance: Notifications.AndroidImportance.DEFAULT,
        });
      }
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { target, notificationId: id } },
        trigger: isAndroid ? { channelId: UPDATES_CHANNEL_ID } : null,
      });
    },
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
    async listScheduledIds() {
      await restoreAlarms();
      return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
    },
    ...(needsExactAlarmAccess() && { openExactAlarmSettings }),
    onReceive(handler) {
      // Without a handler, a notification that fires while the app is open is not shown.
      Notifications.setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
      });
      function handleResponse(response: Notifications.NotificationResponse | null) {
        const data = response?.notification.request.content.data ?? {};
        const target = readTarget(data);
        if (!target) return;
        Notifications.clearLastNotificationResponse();
        handler(target, data.notificationId as string | undefined);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
