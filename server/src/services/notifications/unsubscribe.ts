import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Context } from '../../context.js';
import {
  listCategories,
  MAILING_LISTS,
  type MailingList,
} from '../../domain/notifications/notificationRules.js';
import { idSchema } from '../../schemas/common.js';
import { findAccount } from '../members.js';
import { addMutes } from './notificationSettings.js';

export interface ListMembership {
  userId: string;
  list: MailingList;
}

function createToken({ config }: Context, { userId, list }: ListMembership): string {
  const signature = createHmac('sha256', config.MEDIA_SIGNING_SECRET)
    .update(`unsubscribe:${userId}:${list}`)
    .digest('hex');
  return `${userId}.${signature}`;
}

/** The URL does not expire, and authorizes nothing but muting the list. */
export function createUnsubscribeUrl(context: Context, membership: ListMembership): string {
  return `${context.config.PUBLIC_URL}/unsubscribe/${createToken(context, membership)}`;
}

/** Undefined if `token` is malformed or forged, or its account is deleted. */
export async function findListMembership(
  context: Context,
  token: string,
): Promise<ListMembership | undefined> {
  const userId = idSchema.safeParse(token.split('.')[0]).data;
  if (!userId) return undefined;
  const actual = Buffer.from(token);
  const list = MAILING_LISTS.find((candidate) => {
    const expected = Buffer.from(createToken(context, { userId, list: candidate }));
    return actual.length === expected.length && timingSafeEqual(actual, expected);
  });
  return list && (await findAccount(context, userId)) ? { userId, list } : undefined;
}

export function unsubscribeFromList(context: Context, { userId, list }: ListMembership): Promise<void> {
  return addMutes(
    context,
    userId,
    listCategories(list).map((category) => ({ category, channel: 'email' })),
  );
}
