import { LIMITS, truncateText } from '@daymark/domain';

import { type InboundMail, type MailFile, parseMail } from './parseMail';
import { SmtpError } from './smtpError';

/** The task that a mail becomes. `name` and `note` are within their limits, and `files` hold what those cannot. */
export interface MailTask {
  /** The same for a retried message. Absent without a Message-ID. */
  deduplicationKey: string | undefined;
  name: string;
  note: string;
  files: MailFile[];
}

/** A refusal is a value, because an error loses its class between processes. */
export type MailTaskResult = { task: MailTask } | { refusal: Pick<SmtpError, 'responseCode' | 'message'> };

function getFullName({ subject, body, sender }: InboundMail): string {
  return subject || body.split('\n', 1)[0]?.trim() || `E-mail from ${sender || 'an unknown sender'}`;
}

function listOverflowFiles({ subject, unconvertedHtml }: InboundMail, fullNote: string, note: string): MailFile[] {
  const files: MailFile[] = [];
  if (unconvertedHtml !== undefined) {
    files.push({ fileName: 'Full message.html', mime: 'text/html', content: Buffer.from(unconvertedHtml) });
  }
  // The HTML file holds the whole body, but not the subject.
  const isTextCut = unconvertedHtml === undefined ? note !== fullNote : subject.length > LIMITS.noteLength;
  if (isTextCut) files.push({ fileName: 'Full message.txt', mime: 'text/plain', content: Buffer.from(fullNote) });
  return files;
}

function createMailTask(mail: InboundMail): MailTask {
  const { messageId, subject, body } = mail;
  const name = truncateText(getFullName(mail), LIMITS.taskNameLength);
  const isSubjectCut = subject !== '' && subject !== name;
  const fullNote = isSubjectCut ? `${subject}\n\n${body}`.trimEnd() : body;
  const note = truncateText(fullNote, LIMITS.noteLength);
  return {
    // The subject is included because some senders reuse one Message-ID.
    deduplicationKey: messageId ? `${messageId}\n${subject}` : undefined,
    name,
    note,
    files: [...listOverflowFiles(mail, fullNote, note), ...mail.files],
  };
}

/** Everything whose cost depends on the message's content. It runs in a worker process. */
export async function readMailTask(source: Buffer, envelopeSender: string): Promise<MailTaskResult> {
  try {
    return { task: createMailTask(await parseMail(source, envelopeSender)) };
  } catch (error) {
    const { responseCode, message } =
      error instanceof SmtpError ? error : new SmtpError(554, 'The message is not readable MIME');
    return { refusal: { responseCode, message } };
  }
}
