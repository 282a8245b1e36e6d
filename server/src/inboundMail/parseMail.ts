import { convert as convertHtmlToText } from 'html-to-text';
import { type Attachment, simpleParser } from 'mailparser';

export interface MailFile {
  fileName: string;
  mime: string;
  content: Buffer;
}

export interface InboundMail {
  messageId: string | undefined;
  sender: string;
  subject: string;
  body: string;
  files: MailFile[];
}

/** Other renderings of the body, which mailparser reports as attachments. */
const BODY_ALTERNATIVE_TYPES = ['text/watch-html', 'text/x-amp-html'];

const HTML_TO_TEXT_OPTIONS = {
  wordwrap: false as const,
  // Deeper nesting would overflow the stack.
  limits: { maxDepth: 200 },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, options: { uppercase: false } })),
    // Without these, the text of neighbouring cells runs together.
    ...['td', 'th'].map((selector) => ({ selector, format: 'block' })),
  ],
};

/** Removes NUL and lone surrogates, which PostgreSQL cannot store. */
function toStorableText(text: string): string {
  return text.replace(/[\0\p{Cs}]/gu, '').trim();
}

function toMailFile({ filename, contentType, content }: Attachment): MailFile {
  const defaultFileName = contentType === 'message/rfc822' ? 'Message.eml' : 'Attachment';
  return { fileName: filename ?? defaultFileName, mime: contentType, content };
}

export async function parseMail(source: Buffer, envelopeSender: string): Promise<InboundMail> {
  const mail = await simpleParser(source, {
    skipHtmlToText: true,
    skipTextToHtml: true,
    skipImageLinks: true,
    keepCidLinks: true,
  });
  const body = mail.text?.trim() || convertHtmlToText(mail.html || '', HTML_TO_TEXT_OPTIONS);
  return {
    messageId: mail.messageId,
    sender: toStorableText(mail.from?.value[0]?.address || envelopeSender),
    subject: toStorableText(mail.subject ?? ''),
    body: toStorableText(body),
    files: mail.attachments.filter(({ contentType }) => !BODY_ALTERNATIVE_TYPES.includes(contentType)).map(toMailFile),
  };
}
