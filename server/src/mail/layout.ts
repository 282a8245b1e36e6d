import escapeHtml from 'escape-html';
import { z } from 'zod';

import type { Mail } from './mailer';

/** Every field is plain text: the layout escapes it. */
export const mailContentSchema = z.object({
  to: z.string(),
  replyTo: z.string().optional(),
  subject: z.string(),
  heading: z.string(),
  paragraphs: z.array(z.string()),
  /** A code for the reader to type, shown prominently. */
  code: z.string().optional(),
  action: z.object({ label: z.string(), url: z.string() }).optional(),
  footnote: z.string().optional(),
});
export type MailContent = z.infer<typeof mailContentSchema>;
export type PageContent = Omit<MailContent, 'to' | 'replyTo' | 'subject'>;

// Mail clients drop style sheets, so the styles are inline.
const STYLES = {
  body: 'margin:0;padding:32px 16px;background:#EEF2F3;color:#11191C;font:16px/1.5 Inter,-apple-system,Roboto,sans-serif',
  column: 'max-width:480px;margin:0 auto',
  brand: 'margin:0 0 16px;font-size:18px;font-weight:700',
  card: 'padding:28px;border-radius:18px;background:#FFFFFF;overflow-wrap:anywhere',
  heading: 'margin:0 0 12px;font-size:24px;line-height:1.25',
  paragraph: 'margin:0 0 12px;white-space:pre-line',
  code: 'margin:20px 0;padding:16px;border-radius:12px;background:#D2F8EA;font:700 22px ui-monospace,Menlo,monospace;letter-spacing:2px;text-align:center',
  action:
    'display:inline-block;margin:8px 0;padding:12px 24px;border-radius:16px;background:#11191C;color:#FFFFFF;font-weight:600;text-decoration:none',
  footnote: 'margin:16px 0 0;color:#4A575D;font-size:13px',
};

/** The one HTML layout, for mails and for the pages that their links open. */
export function renderPage({ heading, paragraphs, code, action, footnote }: PageContent): string {
  const renderText = (tag: string, style: string, text: string | undefined) =>
    text === undefined ? '' : `<${tag} style="${style}">${escapeHtml(text)}</${tag}>`;

  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${escapeHtml(heading)}</title></head>
<body style="${STYLES.body}"><div style="${STYLES.column}">
${renderText('p', STYLES.brand, 'Daymark')}
<div style="${STYLES.card}">
${renderText('h1', STYLES.heading, heading)}
${paragraphs.map((paragraph) => renderText('p', STYLES.paragraph, paragraph)).join('\n')}
${action ? `<a href="${escapeHtml(action.url)}" style="${STYLES.action}">${escapeHtml(action.label)}</a>` : ''}
${renderText('p', STYLES.code, code)}
</div>
${renderText('p', STYLES.footnote, footnote)}
</div></body>
</html>`;
}

export function renderMail({ to, replyTo, subject, ...content }: MailContent): Mail {
  const { heading, paragraphs, action, code, footnote } = content;
  const textBlocks = [heading, ...paragraphs, action && `${action.label}: ${action.url}`, code, footnote];
  return { to, replyTo, subject, text: textBlocks.filter(Boolean).join('\n\n'), html: renderPage(content) };
}
