import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Message } from '../../api/generated';
import type { QueueEntry } from '../../offline/durableQueue';
import type { QueuedMessage } from '../../offline/messageQueue';
import { formatTime, toLocalDate } from '../../utils/dates';

const MAX_GROUP_GAP_MINUTES = 5;

export type UnsentMessage = QueueEntry<QueuedMessage>;

export interface MessageItem {
  type: 'message';
  key: string;
  message: Message;
  /** `own` is the viewer's; `team` is another staff member's, seen by staff; `incoming` is the other side's. */
  origin: 'own' | 'team' | 'incoming';
  /** Set on the first message of a group from someone other than the thread's two main participants. */
  senderName: string | null;
  /** The time or read receipt, under the last message of a group. */
  caption: string | null;
}

export type ThreadItem =
  | MessageItem
  | { type: 'day'; key: string; date: string }
  | { type: 'unsent'; key: string; entry: UnsentMessage; isLast: boolean };

interface Participants {
  viewerId: string;
  memberId: string;
  contactId: string | undefined;
}

function isSameGroup(earlier: Message | undefined, later: Message | undefined): boolean {
  if (!earlier || !later || earlier.planUpdate || later.planUpdate) return false;
  return (
    earlier.sender?.id === later.sender?.id &&
    toLocalDate(earlier.sentAt) === toLocalDate(later.sentAt) &&
    differenceInMinutes(later.sentAt, earlier.sentAt) < MAX_GROUP_GAP_MINUTES
  );
}

function getOrigin(message: Message, { viewerId, memberId }: Participants): MessageItem['origin'] {
  if (message.sender?.id === viewerId) return 'own';
  return viewerId !== memberId && !message.isFromMember ? 'team' : 'incoming';
}

function getSenderName(message: Message, participants: Participants): string | null {
  const origin = getOrigin(message, participants);
  const isFromContact = origin === 'incoming' && message.sender?.id === participants.contactId;
  if (origin === 'own' || message.isFromMember || isFromContact) return null;
  return message.sender?.displayName ?? 'Former coach';
}

function formatReceipt({ sentAt, readAt }: Message): string {
  if (!readAt) return `Sent ${formatTime(sentAt)}`;
  return toLocalDate(readAt) === toLocalDate(sentAt)
    ? `Read ${formatTime(readAt)}`
    : `${formatTime(sentAt)} · Read`;
}

/** The rows of a thread, oldest first, from `newestFirstMessages` and the queue's `unsentMessages`. */
export function createThreadItems(
  newestFirstMessages: Message[],
  unsentMessages: UnsentMessage[],
  participants: Participants,
): ThreadItem[] {
  const messages = [...newestFirstMessages].reverse();
  const outgoingMessages = newestFirstMessages.filter(
    (message) => !message.planUpdate && getOrigin(message, participants) !== 'incoming',
  );
  const receiptMessages = [outgoingMessages[0], outgoingMessages.find(({ readAt }) => readAt)];
  const items: ThreadItem[] = [];
  let currentDate = '';

  function appendDaySeparator(timestamp: string): void {
    const date = toLocalDate(timestamp);
    if (date <= currentDate) return;
    currentDate = date;
    items.push({ type: 'day', key: date, date });
  }

  for (const [index, message] of messages.entries()) {
    appendDaySeparator(message.sentAt);
    const groupCaption = isSameGroup(message, messages[index + 1]) ? null : formatTime(message.sentAt);
    items.push({
      type: 'message',
      key: message.id,
      message,
      origin: getOrigin(message, participants),
      senderName: isSameGroup(messages[index - 1], message) ? null : getSenderName(message, participants),
      caption: receiptMessages.includes(message) ? formatReceipt(message) : groupCaption,
    });
  }

  // The live event can arrive before the acknowledgement that removes a message from the queue.
  const entries = unsentMessages.filter(({ payload }) => !messages.some(({ id }) => id === payload.id));
  for (const entry of entries) {
    appendDaySeparator(entry.createdAt);
    items.push({ type: 'unsent', key: entry.payload.id, entry, isLast: entry === entries.at(-1) });
  }
  return items;
}
