import type { notifications } from '../db/schema/notifications.js';
import { notificationCreatedEvent } from '../schemas/notifications.js';
import type { SocketHub } from './socketHub.js';

export type Notification = typeof notifications.$inferSelect;

export interface Notifier {
  send(notification: Notification): Promise<void>;
}

export function createSocketNotifier(socketHub: SocketHub): Notifier {
  return {
    async send(notification) {
      socketHub.emit([notification.userId], notificationCreatedEvent, notification);
    },
  };
}
