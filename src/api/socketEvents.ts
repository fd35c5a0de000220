import type {
  AccountChangedEvent,
  DataChangedEvent,
  Message,
  MessageCreated,
  MessagePage,
  MessagesRead,
  NewMessage,
  NotificationCreated,
  ReadRequest,
  ThreadJoin,
  ThreadUnreadCounts,
} from './generated';

/** Events that the server emits. Payload types come from the OpenAPI components. */
export type ServerEvents = {
  'account:changed': (event: AccountChangedEvent) => void;
  'data:changed': (event: DataChangedEvent) => void;
  'message:new': (event: MessageCreated) => void;
  'message:read': (receipt: MessagesRead) => void;
  'notification:new': (notification: NotificationCreated) => void;
};

/** Events that the app emits through `sendSocketRequest`, with the result that acknowledges each. */
export interface SocketRequests {
  'thread:join': { payload: ThreadJoin; result: MessagePage };
  'message:send': { payload: NewMessage; result: Message };
  'message:read': { payload: ReadRequest; result: ThreadUnreadCounts };
}
