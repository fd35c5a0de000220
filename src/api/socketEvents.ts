import type { AccountChangedEvent, Notification } from './generated';

/** Events that the server emits. Payload types come from the OpenAPI components. */
export type ServerEvents = {
  'account:changed': (event: AccountChangedEvent) => void;
  'notification:new': (notification: Notification) => void;
};

/** Events that the app emits. */
export type ClientEvents = Record<never, never>;
