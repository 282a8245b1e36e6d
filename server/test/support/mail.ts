import type { TestServer } from './testServer';

/** Runs the due jobs, and returns the code in the latest mail to `email` whose subject starts with `subjectPrefix`. */
export async function receiveCode(server: TestServer, email: string, subjectPrefix: string): Promise<string> {
  await server.runDueJobs();
  const mail = server.mailbox.listMails(email).findLast(({ subject }) => subject.startsWith(subjectPrefix));
  const code = mail?.text.match(/^[A-Z0-9]{8}$/m)?.[0];
  if (!code) throw new Error(`No mail to ${email} with subject "${subjectPrefix}…" contains a code`);
  return code;
}
