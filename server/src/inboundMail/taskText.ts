import { LIMITS, truncateText } from '@daymark/domain';

import type { InboundMail, MailFile } from './parseMail';

function getFullName({ subject, body, sender }: InboundMail): string {
  return subject || body.split('\n', 1)[0]?.trim() || `E-mail from ${sender || 'an unknown sender'}`;
}

export function getTaskName(mail: InboundMail): string {
  return truncateText(getFullName(mail), LIMITS.taskNameLength);
}

/** The body, preceded by the whole subject when the name could not hold it. */
function getFullNote(mail: InboundMail): string {
  const isSubjectCut = mail.subject !== '' && mail.subject !== getTaskName(mail);
  return isSubjectCut ? `${mail.subject}\n\n${mail.body}`.trimEnd() : mail.body;
}

/** The mail's files, preceded by its whole body when the note does not hold all of it. */
export function listTaskFiles(mail: InboundMail): MailFile[] {
  if (mail.unconvertedHtml !== undefined) {
    const content = Buffer.from(mail.unconvertedHtml);
    return [{ fileName: 'Full message.html', mime: 'text/html', content }, ...mail.files];
  }
  const fullNote = getFullNote(mail);
  if (truncateText(fullNote, LIMITS.noteLength) === fullNote) return mail.files;
  return [{ fileName: 'Full message.txt', mime: 'text/plain', content: Buffer.from(fullNote) }, ...mail.files];
}

export function getTaskNote(mail: InboundMail, omittedFileNames: string[]): string {
  const notice =
    omittedFileNames.length === 0
      ? ''
      : `\n\nNot attached because your storage is full: ${omittedFileNames.join(', ')}`;
  return (truncateText(getFullNote(mail), LIMITS.noteLength - notice.length) + notice).trimStart();
}
