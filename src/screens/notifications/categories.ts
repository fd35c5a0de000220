import type { NotificationCategory } from '../../api/generated';
import type { IconName } from '../../components';
import type { Tone } from '../../theme';

interface CategoryAppearance {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Replaces `title` for staff. */
  staffTitle?: string;
  /** What the category's emails cover. */
  emailSummary?: string;
}

export const CATEGORY_APPEARANCE: Record<NotificationCategory, CategoryAppearance> = {
  message: { icon: 'chatbubble', tone: 'violet', title: 'Messages', emailSummary: 'If unread after 2 hours' },
  review: {
    icon: 'videocam',
    tone: 'blue',
    title: 'Reviews',
    staffTitle: 'New to review',
    emailSummary: 'If unread after 2 hours',
  },
  check_in: {
    icon: 'clipboard',
    tone: 'primary',
    title: 'Check-ins',
    emailSummary: 'If unread after 2 hours',
  },
  session: {
    icon: 'people',
    tone: 'amber',
    title: 'Group sessions',
    emailSummary: 'If one moves or is cancelled',
  },
  billing: {
    icon: 'card',
    tone: 'amber',
    title: 'Subscription',
    emailSummary: 'If a payment fails or a trial is ending',
  },
  plan: { icon: 'restaurant', tone: 'primary', title: 'Plan updates' },
  member: { icon: 'person', tone: 'blue', title: 'Your coach', staffTitle: 'Members and team' },
  community: { icon: 'chatbubbles', tone: 'primary', title: 'Community' },
};
