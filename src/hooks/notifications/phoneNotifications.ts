import AsyncStorage from '@react-native-async-storage/async-storage';

import { getCredentials } from '../../api/authSession';
import { listPhoneNotifications } from '../../api/generated';
import type { Notifier } from '../../services/notifier';
import type { Services } from '../../services/services';

const STORAGE_KEY = 'deliveredNotificationIds';
/** Ten times the length of a `listPhoneNotifications` response. */
const MAX_STORED_ID_COUNT = 500;

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs `operation` after all earlier ones, so that a task run and a socket event cannot raise one id twice. */
function runSerially(operation: () => Promise<void>): Promise<void> {
  const result = lastOperation.then(operation);
  lastOperation = Promise.allSettled([result]);
  return result;
}

async function loadDeliveredIds(): Promise<string[]> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]');
}

async function addDeliveredId(notificationId: string): Promise<void> {
  const ids = [...(await loadDeliveredIds()), notificationId];
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(ids.slice(-MAX_STORED_ID_COUNT)));
}

/** Records a notification that arrived while the app was on screen, so that it is not raised later. */
export function recordForegroundDelivery(notificationId: string): Promise<void> {
  return runSerially(() => addDeliveredId(notificationId));
}

/** Raises each unread notification that this phone has not delivered yet, oldest first. */
export function raiseUnreadNotifications(notifier: Notifier): Promise<void> {
  return runSerially(async () => {
    const accountId = getCredentials()?.accountId;
    if (!accountId || (await notifier.getPermission()) !== 'granted') return;
    const { data: notifications } = await listPhoneNotifications();
    const deliveredIds = await loadDeliveredIds();
    for (const notification of notifications.filter(({ id }) => !deliveredIds.includes(id)).reverse()) {
      if (getCredentials()?.accountId !== accountId) return;
      await notifier.raise(notification);
      await addDeliveredId(notification.id);
    }
  });
}

/** For the end of an auth session: stops the background task and removes what the phone still shows. */
export async function stopPhoneNotifications({ backgroundTask, notifier }: Services): Promise<void> {
  await backgroundTask.unregister();
  await runSerially(notifier.dismissAll);
}
