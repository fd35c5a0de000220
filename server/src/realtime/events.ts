import type { ServerEvent } from '../adapters/socketHub.js';
import { accountChangedEvent } from '../schemas/accounts.js';
import { notificationCreatedEvent } from '../schemas/notifications.js';
import type { ClientEvent } from './defineClientEvent.js';

export const serverEvents: ServerEvent[] = [accountChangedEvent, notificationCreatedEvent];

export const clientEvents: ClientEvent[] = [];
