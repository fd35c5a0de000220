import { z } from 'zod';
import type { HtmlDocument } from '../../domain/notifications/html.js';
import type { MailingList } from '../../domain/notifications/notificationRules.js';
import { findListMembership, unsubscribeFromList } from '../../services/notifications/unsubscribe.js';
import { defineRoute } from '../defineRoute.js';
import { pageOptions, sendPage } from '../pages.js';

const LIST_DESCRIPTIONS: Record<MailingList, string> = {
  activity: 'unread messages, replies and session changes',
  billing: 'your payments and subscription',
};

const INVALID_LINK_PAGE: HtmlDocument = {
  heading: "This link doesn't work",
  paragraphs: [
    'It may have been cut short, or its account may have been deleted.',
    'You can also turn emails off in Sorrel, under Settings, Notifications.',
  ],
};

const unsubscribeOptions = {
  ...pageOptions,
  path: '/unsubscribe/{token}' as const,
  params: z.object({ token: z.string() }),
};

export const emailPageRoutes = [
  defineRoute({
    ...pageOptions,
    operationId: 'getOpenAppPage',
    summary: "Show a link into the app, since mail clients remove links with the app's scheme",
    method: 'get',
    path: '/open',
    handle: async ({ response }) =>
      sendPage(response, {
        heading: 'Continue in the app',
        paragraphs: ['On a computer? Open Sorrel on your phone and tap the bell.'],
        button: { label: 'Open Sorrel', url: 'sorrel://notifications' },
      }),
  }),
  defineRoute({
    ...unsubscribeOptions,
    operationId: 'getUnsubscribePage',
    summary: 'Show the unsubscribe form. It changes nothing, since mail scanners follow links',
    method: 'get',
    async handle({ context, params, response }) {
      const membership = await findListMembership(context, params.token);
      if (!membership) return sendPage(response, INVALID_LINK_PAGE, 404);
      sendPage(response, {
        heading: 'Stop these emails?',
        paragraphs: [
          `We'll stop emailing you about ${LIST_DESCRIPTIONS[membership.list]}. You'll still see them in the app.`,
        ],
        button: { label: 'Unsubscribe' },
      });
    },
  }),
  defineRoute({
    ...unsubscribeOptions,
    operationId: 'unsubscribeFromEmails',
    summary: "Mute the token's mailing list, from the form or by RFC 8058 one-click",
    method: 'post',
    async handle({ context, params, response }) {
      const membership = await findListMembership(context, params.token);
      if (!membership) return sendPage(response, INVALID_LINK_PAGE, 404);
      await unsubscribeFromList(context, membership);
      sendPage(response, {
        heading: "You're unsubscribed",
        paragraphs: [
          `We won't email you about ${LIST_DESCRIPTIONS[membership.list]}.`,
          'Changed your mind? Turn them back on in Sorrel, under Settings, Notifications.',
        ],
      });
    },
  }),
];
