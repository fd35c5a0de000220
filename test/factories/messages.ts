import { randomUUID } from 'node:crypto';

import type { GroupSessionDetail, InboxThread, Message } from '../../src/api/generated';
import { COACH_ID, MEMBER_ID } from './accounts';

export const COACH = { id: COACH_ID, displayName: 'Dana Reyes' };
export const MEMBER = { id: MEMBER_ID, displayName: 'Maya Thompson' };

/** Defaults to a read message from the member's coach. */
export function createMessage(overrides: Partial<Message> = {}): Message {
  const sentAt = overrides.sentAt ?? new Date().toISOString();
  return {
    id: randomUUID(),
    memberId: MEMBER_ID,
    sender: overrides.isFromMember ? MEMBER : COACH,
    isFromMember: false,
    body: 'Protein first.',
    image: null,
    attachment: null,
    isBroadcast: false,
    planUpdate: null,
    sentAt,
    readAt: sentAt,
    ...overrides,
  };
}

export function createInboxThread(displayName: string, overrides: Partial<InboxThread> = {}): InboxThread {
  const { body, sentAt } = createMessage();
  return {
    member: { id: randomUUID(), displayName },
    coach: COACH,
    waitingSince: null,
    unreadCount: 0,
    lastMessage: {
      senderId: COACH_ID,
      isFromMember: false,
      planUpdate: null,
      recipeId: null,
      contentId: null,
      body,
      sentAt,
    },
    ...overrides,
  };
}

export function createGroupSession(overrides: Partial<GroupSessionDetail> = {}): GroupSessionDetail {
  return {
    id: randomUUID(),
    version: 'version-1',
    kind: 'weekly',
    title: 'Group coaching',
    description: '',
    startsAt: '2099-01-14T23:00:00.000Z',
    durationMin: 60,
    joinUrl: 'https://meet.example.com/weekly',
    host: { id: randomUUID(), displayName: 'Rosa Marquez' },
    recording: null,
    isCancelled: false,
    isRepeating: false,
    seriesTimezone: null,
    cohort: null,
    ...overrides,
  };
}
