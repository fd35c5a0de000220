import type { Response } from 'express';
import { z } from 'zod';
import { type HtmlDocument, renderHtml } from '../domain/notifications/html.js';

/** The route options of a public web page. */
export const pageOptions = {
  access: 'public' as const,
  openApi: {
    responses: { 200: { description: 'A page', content: { 'text/html': { schema: z.string() } } } },
  },
};

export function sendPage(response: Response, page: HtmlDocument, status = 200): void {
  response.status(status).type('html').send(renderHtml(page));
}
