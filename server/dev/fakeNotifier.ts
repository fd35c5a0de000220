import { createSocketNotifier, type Notification, type Notifier } from '../src/adapters/notifier.js';
import type { SocketHub } from '../src/adapters/socketHub.js';

export interface FakeNotifier extends Notifier {
  sentNotifications: Notification[];
}

/** Delivers over the socket like the release adapter, and records what it sent. */
export function createFakeNotifier(socketHub: SocketHub): FakeNotifier {
  const socketNotifier = createSocketNotifier(socketHub);
  const sentNotifications: Notification[] = [];
  return {
    sentNotifications,
    async send(notification) {
      sentNotifications.push(notification);
      await socketNotifier.send(notification);
    },
  };
}
