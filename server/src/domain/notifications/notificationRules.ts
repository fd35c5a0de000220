import { TZDate } from '@date-fns/tz';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { NOTIFICATION_CATEGORIES, type Role } from '../enums.js';

export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];
type Audience = 'member' | 'staff';

export const NOTIFICATION_CHANNELS = ['phone', 'email'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

/** An email covers one list, and its unsubscribe link mutes that list. Only `activity` is limited per day. */
export const MAILING_LISTS = ['activity', 'billing'] as const;
export type MailingList = (typeof MAILING_LISTS)[number];

interface CategoryRule {
  /** The audiences that have a switch for each channel. */
  phone: Audience[];
  email: Audience[];
  /** How long a notification must stay unread before it is emailed. */
  emailDelayMinutes?: number;
  /** Set when `body` holds a fact, such as a time, rather than a prompt to tap. */
  isBodyEmailed?: true;
}

const EVERYONE: Audience[] = ['member', 'staff'];

/** In the order of the settings screen. */
export const CATEGORY_RULES: Record<NotificationCategory, CategoryRule> = {
  message: { phone: EVERYONE, email: EVERYONE, emailDelayMinutes: 120 },
  review: { phone: EVERYONE, email: ['member'], emailDelayMinutes: 120 },
  check_in: { phone: EVERYONE, email: ['member'], emailDelayMinutes: 120 },
  session: { phone: EVERYONE, email: EVERYONE, isBodyEmailed: true },
  billing: { phone: ['member'], email: ['member'], isBodyEmailed: true },
  plan: { phone: ['member'], email: [] },
  member: { phone: EVERYONE, email: [] },
  community: { phone: EVERYONE, email: [] },
};

export const ACTIVITY_EMAIL_INTERVAL_HOURS = 24;
/** An older notification is neither emailed nor raised on a phone. */
export const DELIVERY_WINDOW_HOURS = 72;
const NIGHT_START_HOUR = 21;
export const NIGHT_END_HOUR = 8;

export function isNight(instant: Date, timezone: string): boolean {
  const hour = new TZDate(instant, timezone).getHours();
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}

export function listCategories(list: MailingList): NotificationCategory[] {
  return NOTIFICATION_CATEGORIES.filter((category) => (category === 'billing') === (list === 'billing'));
}

export interface EmailTiming {
  /** Replaces the category's delay. */
  dueAt?: Date;
  /** When an email stops being useful, such as the start of a group session. */
  expiresAt?: Date;
}

/** The period in which a notification that is still unread may be emailed. */
export function calculateEmailWindow(
  category: NotificationCategory,
  createdAt: Date,
  { dueAt, expiresAt }: EmailTiming,
): { emailDueAt: Date; emailExpiresAt: Date } {
  const windowEnd = addHours(createdAt, DELIVERY_WINDOW_HOURS);
  return {
    emailDueAt: dueAt ?? addMinutes(createdAt, CATEGORY_RULES[category].emailDelayMinutes ?? 0),
    emailExpiresAt: expiresAt && expiresAt < windowEnd ? expiresAt : windowEnd,
  };
}

export interface NotificationMute {
  category: NotificationCategory;
  channel: NotificationChannel;
}

/** The categories that `role` receives, each with its available channels. */
export function listSwitches(role: Role, mutes: NotificationMute[]) {
  const audience = role === 'member' ? 'member' : 'staff';
  return (Object.keys(CATEGORY_RULES) as NotificationCategory[])
    .map((category) => ({
      category,
      channels: NOTIFICATION_CHANNELS.filter((channel) =>
        CATEGORY_RULES[category][channel].includes(audience),
      ).map((channel) => ({
        channel,
        isEnabled: !mutes.some((mute) => mute.category === category && mute.channel === channel),
      })),
    }))
    .filter(({ channels }) => channels.length > 0);
}
