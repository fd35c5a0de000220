import { randomUUID } from 'node:crypto';

import type { ForumPost, ForumTopic } from '../../src/api/generated';

export const WINS_TOPIC: ForumTopic = {
  id: randomUUID(),
  name: 'Wins',
  description: '',
  isStaffOnly: false,
  isArchived: false,
  version: 'topic-1',
};

export function createPost(overrides: Partial<ForumPost> = {}): ForumPost {
  return {
    id: randomUUID(),
    topic: WINS_TOPIC,
    parentId: null,
    author: { id: randomUUID(), displayName: 'Ana Lima', role: 'member' },
    body: 'First full push-up today.',
    state: 'visible',
    createdAt: '2027-01-11T12:00:00.000Z',
    isEdited: false,
    isPinned: false,
    isAnnouncement: false,
    likeCount: 2,
    replyCount: 0,
    isLiked: false,
    isReportedByViewer: false,
    version: 'text-1',
    moderationVersion: null,
    ...overrides,
  };
}
