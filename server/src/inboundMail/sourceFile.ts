import type { MailFile } from './parseMail';

/** The message as it was received, for a task that cannot hold all of its content otherwise. */
export function createSourceFile(source: Uint8Array): MailFile {
  return { fileName: 'Full message.eml', mime: 'message/rfc822', content: source };
}
