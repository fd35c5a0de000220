import {
  createSocketNotifier,
  type DeviceToken,
  type Notification,
  type Notifier,
} from '../src/adapters/notifier.js';
import type { SocketHub } from '../src/adapters/socketHub.js';

export interface FakeNotifier extends Notifier {
  sentNotifications: Notification[];
  deviceTokensByNotificationId: Map<string, DeviceToken[]>;
}

/** Delivers over the socket like the release adapter, and records what it sent. */
export function createFakeNotifier(socketHub: SocketHub): FakeNotifier {
  const socketNotifier = createSocketNotifier(socketHub);
  const sentNotifications: Notification[] = [];
  const deviceTokensByNotificationId = new Map<string, DeviceToken[]>();
  return {
    sentNotifications,
    deviceTokensByNotificationId,
    async send(notification, deviceTokens) {
      deviceTokensByNotificationId.set(notification.id, deviceTokens);
      sentNotifications.push(notification);
      await socketNotifier.send(notification, deviceTokens);
    },
  };
}
