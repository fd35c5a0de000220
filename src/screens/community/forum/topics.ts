import type { ForumTopic, Role } from '../../../api/generated';

export function canStartPost(role: Role, { isArchived, isStaffOnly }: ForumTopic): boolean {
  return !isArchived && (!isStaffOnly || role !== 'member');
}
