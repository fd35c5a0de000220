import type { ServerEvent } from '../adapters/socketHub.js';
import { accountChangedEvent } from '../schemas/accounts/accounts.js';
import { dataChangedEvent } from '../schemas/dataChanges.js';
import { messageCreatedEvent, messagesReadEvent } from '../schemas/messages/messages.js';
import { notificationCreatedEvent } from '../schemas/notifications/notifications.js';
import type { ClientEvent } from './defineClientEvent.js';
import { messageClientEvents } from './messageEvents.js';

export const serverEvents: ServerEvent[] = [
  accountChangedEvent,
  dataChangedEvent,
  messageCreatedEvent,
  messagesReadEvent,
  notificationCreatedEvent,
];

export const clientEvents: ClientEvent[] = messageClientEvents;
