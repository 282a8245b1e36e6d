import { connect } from 'node:net';
import { createInterface } from 'node:readline';

import { createTransport } from 'nodemailer';
import type Mail from 'nodemailer/lib/mailer';
import type SMTPTransport from 'nodemailer/lib/smtp-transport';

/** Sends over a real connection to the receiver on loopback, and returns the reply code. */
export async function sendInboundMail(
  port: number,
  message: Mail.Options,
  transportOptions: SMTPTransport.Options = {},
): Promise<number> {
  try {
    const { response } = await createTransport({ ...transportOptions, host: '127.0.0.1', port }).sendMail({
      from: 'sam@example.com',
      ...message,
    });
    return Number.parseInt(response);
  } catch (error) {
    const { responseCode } = error as { responseCode?: number };
    if (responseCode === undefined) throw error;
    return responseCode;
  }
}

/** Sends the commands up to `DATA`, after which the receiver expects the message on `socket`. */
export async function openMailTransaction(port: number, recipient: string) {
  const socket = connect(port, '127.0.0.1');
  const replies = createInterface(socket)[Symbol.asyncIterator]();
  const readReplyCode = async () => Number.parseInt((await replies.next()).value);
  await readReplyCode();
  for (const command of ['HELO test', 'MAIL FROM:<sam@example.com>', `RCPT TO:<${recipient}>`, 'DATA']) {
    socket.write(`${command}\r\n`);
    await readReplyCode();
  }
  return { socket, readReplyCode };
}

/** Sends `source` without nodemailer's scan of every line, so it must already be dot-stuffed. Returns the reply code. */
export async function sendRawMail(port: number, recipient: string, source: string | Buffer): Promise<number> {
  const { socket, readReplyCode } = await openMailTransaction(port, recipient);
  socket.write(source);
  socket.write('\r\n.\r\n');
  return readReplyCode().finally(() => socket.end());
}
