import type { notifications } from '../db/schema/notifications.js';
import { notificationCreatedEvent } from '../schemas/notifications/notifications.js';
import type { SocketHub } from './socketHub.js';

export type Notification = typeof notifications.$inferSelect & { isBroadcast: boolean };

export interface DeviceToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface Notifier {
  /** `deviceTokens` identify the recipient's signed-in phones, for a push service. Empty for a muted category. */
  send(notification: Notification, deviceTokens: DeviceToken[]): Promise<void>;
}

export function createSocketNotifier(socketHub: SocketHub): Notifier {
  return {
    async send(notification) {
      socketHub.emit([notification.userId], notificationCreatedEvent, notification);
    },
  };
}
