import type { Context } from '../context.js';
import { dataChangedEvent, type DataTopic } from '../schemas/dataChanges.js';
import { type CoachIds, listCoachIds } from './coverage.js';
import { listLeadAndAdminIds } from './leads.js';
import type { Member } from './members.js';

/** Makes the open apps of `userIds` refetch `topic`. In a transaction, the event waits for the commit. */
export function announceChange(context: Context, topic: DataTopic, userIds: string[] | 'everyone'): void {
  context.socketHub.emit(userIds, dataChangedEvent, { topic });
}

/** `announceChange` for the data of `member`, to every user who may access it. */
export async function announceMemberChange(
  context: Context,
  topic: DataTopic,
  member: Pick<Member, 'id'> & CoachIds,
): Promise<void> {
  const userIds = [member.id, ...listCoachIds(member), ...(await listLeadAndAdminIds(context))];
  context.socketHub.emit(userIds, dataChangedEvent, { topic, memberId: member.id });
}
