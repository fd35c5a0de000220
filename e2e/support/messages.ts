import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

import { callApi, type Account } from './api';
import { API_URL } from './environment';

/** Sends `body` from `coach`, and resolves when `member` has the notification of the unread message. */
export async function sendUnreadMessage(coach: Account, member: Account, body: string): Promise<void> {
  const socket = io(API_URL, { transports: ['websocket'], auth: { accessToken: coach.tokens.accessToken } });
  await socket.emitWithAck('message:send', { id: randomUUID(), memberId: member.id, body });
  socket.close();
  await expect
    .poll(() => callApi(member, 'GET', '/me/notifications/phone'), { timeout: 15_000 })
    .toHaveLength(1);
}
