import { renderHtml } from './html.js';
import { CATEGORY_RULES, type NotificationCategory } from './notificationRules.js';

const MAX_LISTED_COUNT = 8;
const FOOTER_TEXT = 'Choose which emails you get in Sorrel, under Settings, Notifications.';

interface EmailedNotification {
  category: NotificationCategory;
  title: string;
  body: string;
}

const findEmailedBody = ({ category, body }: EmailedNotification) =>
  CATEGORY_RULES[category].isBodyEmailed ? body : undefined;

function describeNotifications(items: EmailedNotification[]): { heading: string; paragraphs: string[] } {
  const [first] = items;
  if (first && items.length === 1) {
    return {
      heading: first.title,
      paragraphs: [findEmailedBody(first) ?? "It's waiting for you in the app."],
    };
  }
  const paragraphs = items
    .slice(0, MAX_LISTED_COUNT)
    .map((item) => `${item.title}. ${findEmailedBody(item) ?? ''}`.trim());
  if (items.length > MAX_LISTED_COUNT) paragraphs.push(`And ${items.length - MAX_LISTED_COUNT} more.`);
  return { heading: `${items.length} updates are waiting in Sorrel`, paragraphs };
}

/** Uses only `title` and `body`, which hold no message text or health value. */
export function composeEmail(
  items: EmailedNotification[],
  { openUrl, unsubscribeUrl }: { openUrl: string; unsubscribeUrl: string },
): { subject: string; text: string; html: string } {
  const { heading, paragraphs } = describeNotifications(items);
  return {
    subject: heading,
    text: [
      heading,
      ...paragraphs,
      `Open Sorrel: ${openUrl}`,
      FOOTER_TEXT,
      `Unsubscribe: ${unsubscribeUrl}`,
    ].join('\n\n'),
    html: renderHtml({
      heading,
      paragraphs,
      button: { label: 'Open Sorrel', url: openUrl },
      footer: { text: FOOTER_TEXT, link: { label: 'Unsubscribe', url: unsubscribeUrl } },
    }),
  };
}
