import escapeHtml from 'escape-html';
import { z } from 'zod';

import { defineRoute, type Route } from '../../src/http/defineRoute';
import type { Mail } from '../../src/mail/mailer';
import type { Mailbox } from '../standIns/mailbox';

function renderMailbox(newestFirstMails: Mail[]): string {
  const entries = newestFirstMails.map(
    ({ to, subject, html }, index) => `<details ${index === 0 ? 'open' : ''} style="margin:12px 0">
      <summary><b>${escapeHtml(subject)}</b> to ${escapeHtml(to)}</summary>
      <iframe title="Message" srcdoc="${escapeHtml(`<base target="_blank">${html}`)}" style="width:100%;height:480px;border:0"></iframe>
    </details>`,
  );
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Daymark development mailbox</title>
    <body style="max-width:720px;margin:32px auto;font:16px sans-serif">
    <h1>Development mailbox</h1>${entries.join('') || '<p>No mail has been sent since the server started.</p>'}</body></html>`;
}

export function createMailboxRoutes(mailbox: Mailbox): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/dev/mailbox',
      summary: 'Show the sent mail, newest first',
      auth: 'none',
      responseContentType: 'text/html',
      async handle({ response }) {
        response.send(renderMailbox(mailbox.listMails().toReversed()));
      },
    }),
    defineRoute({
      method: 'get',
      path: '/dev/mails',
      summary: 'List the sent mail, oldest first',
      auth: 'none',
      query: z.object({ to: z.string().optional() }),
      response: z.unknown(),
      handle: async ({ query }) => ({ mails: mailbox.listMails(query.to) }),
    }),
  ];
}
