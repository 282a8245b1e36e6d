import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { consumeRateLimit } from '../http/rateLimit';
import { waitUntilListening } from '../waitUntilListening';
import { deliverMail, findRecipient } from './deliverMail';
import { parseMail } from './parseMail';

export interface MailReceiver {
  port: number;
  close(): Promise<void>;
}

const MAX_MAIL_BYTES = 25_000_000;
const MAX_FILE_COUNT = 50;
/** Each connection may hold one whole message in memory. */
const MAX_CONNECTION_COUNT = 50;
const MAIL_RATE_LIMIT = { name: 'inbound_mail', maxCount: 100, windowSeconds: 3600 };

/** smtp-server replies with `responseCode` and `message`. A sender retries a 4xx code and bounces a 5xx code. */
class SmtpError extends Error {
  constructor(
    readonly responseCode: number,
    message: string,
  ) {
    super(message);
  }
}

async function acceptRecipient(dependencies: Dependencies, address: string): Promise<void> {
  if (!(await findRecipient(dependencies, address))) throw new SmtpError(550, 'No such address');
  await consumeRateLimit(dependencies, MAIL_RATE_LIMIT, address.toLowerCase());
}

/** SMTP allows a reply only after the whole message, so an oversized one is read to its end and discarded. */
async function readMessage(stream: SMTPServerDataStream): Promise<Buffer> {
  const chunks: Buffer[] = [];
  try {
    for await (const chunk of stream) {
      if (stream.byteLength <= MAX_MAIL_BYTES) chunks.push(chunk as Buffer);
    }
  } catch {
    // The sender disconnected, which is no failure of this server.
    throw new SmtpError(451, 'The message is incomplete');
  }
  if (stream.byteLength > MAX_MAIL_BYTES) throw new SmtpError(552, `The message exceeds ${MAX_MAIL_BYTES} bytes`);
  return Buffer.concat(chunks);
}

async function receiveMessage(
  dependencies: Dependencies,
  stream: SMTPServerDataStream,
  { envelope }: SMTPServerSession,
) {
  const source = await readMessage(stream);
  const mail = await parseMail(source, envelope.mailFrom ? envelope.mailFrom.address : '').catch(() => {
    throw new SmtpError(554, 'The message is not readable MIME');
  });
  if (mail.files.length > MAX_FILE_COUNT) throw new SmtpError(552, `The message has more than ${MAX_FILE_COUNT} files`);

  for (const { address } of envelope.rcptTo) {
    const recipient = await findRecipient(dependencies, address);
    if (recipient) await deliverMail(dependencies, recipient, mail);
  }
}

/** Accepts mail only for users' e-mail-in addresses, relays nothing, and answers 250 only after the commit. */
export async function startMailReceiver(dependencies: Dependencies): Promise<MailReceiver> {
  const { config, logger } = dependencies;

  function toSmtpError(error: unknown): SmtpError {
    if (error instanceof SmtpError) return error;
    if (error instanceof ApiError && error.status === 429) return new SmtpError(451, 'Too many messages, retry later');
    logger.error({ err: error }, 'Inbound mail failed');
    return new SmtpError(451, 'Temporary failure, retry later');
  }

  function replyWhenSettled(work: Promise<void>, reply: (error?: Error) => void): void {
    work.then(
      () => reply(),
      (error: unknown) => reply(toSmtpError(error)),
    );
  }

  const smtpServer = new SMTPServer({
    name: config.inboundMailDomain,
    size: MAX_MAIL_BYTES,
    maxClients: MAX_CONNECTION_COUNT,
    // The library's built-in TLS key is public, so STARTTLS with it would only appear to protect the mail.
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: config.shutdownTimeoutMs,
    onRcptTo: ({ address }, _session, reply) => replyWhenSettled(acceptRecipient(dependencies, address), reply),
    onData: (stream, session, reply) => replyWhenSettled(receiveMessage(dependencies, stream, session), reply),
  });
  smtpServer.on('error', (error) => logger.warn({ err: error }, 'SMTP connection failed'));
  const tcpServer = smtpServer.listen(config.inboundSmtpPort, config.host);

  return {
    port: await waitUntilListening(tcpServer, 'INBOUND_SMTP_PORT'),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
