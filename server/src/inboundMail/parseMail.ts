import { type Attachment, simpleParser } from 'mailparser';

import { convertHtmlToText } from './htmlToText';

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
  /** The original of an HTML body of which `body` holds only a part. */
  unconvertedHtml: string | undefined;
  files: MailFile[];
}

/** Other renderings of the body, which mailparser reports as attachments. */
const BODY_ALTERNATIVE_TYPES = ['text/watch-html', 'text/x-amp-html'];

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
  const html = mail.html || '';
  const body = mail.text?.trim() ? { text: mail.text, isComplete: true } : convertHtmlToText(html);
  return {
    messageId: mail.messageId,
    sender: toStorableText(mail.from?.value[0]?.address || envelopeSender),
    // An encoded word can hold line breaks.
    subject: toStorableText(mail.subject ?? '').replace(/[\r\n]+/g, ' '),
    body: toStorableText(body.text),
    unconvertedHtml: body.isComplete ? undefined : html,
    files: mail.attachments.filter(({ contentType }) => !BODY_ALTERNATIVE_TYPES.includes(contentType)).map(toMailFile),
  };
}
