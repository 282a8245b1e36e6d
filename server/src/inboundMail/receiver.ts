import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { consumeRateLimit } from '../http/rateLimit';
import { waitUntilListening } from '../waitUntilListening';
import { deliverMail, findRecipient } from './deliverMail';
import { SmtpError } from './smtpError';
import { createMailWorkerPool, type MailWorkerPool } from './workerPool';

export interface MailReceiver {
  port: number;
  close(): Promise<void>;
}

const MAX_MAIL_BYTES = 25_000_000;
/** Each connection may hold one whole message in memory. */
const MAX_CONNECTION_COUNT = 50;
const MAIL_RATE_LIMIT = { name: 'inbound_mail', maxCount: 100, windowSeconds: 3600 };

async function acceptRecipient(dependencies: Dependencies, address: string): Promise<void> {
  if (!(await findRecipient(dependencies, address))) throw new SmtpError(550, 'No such address');
  await consumeRateLimit(dependencies, MAIL_RATE_LIMIT, address.toLowerCase());
}

/** SMTP allows a reply only after the whole message, so an oversized one is read to its end and discarded. */
async function readMessage(stream: SMTPServerDataStream): Promise<Buffer> {
  // Only the pages that are written take memory, whereas a list of chunks would cost more the smaller they arrive.
  const source = Buffer.alloc(MAX_MAIL_BYTES);
  let byteCount = 0;
  try {
    for await (const chunk of stream as AsyncIterable<Buffer>) {
      if (byteCount + chunk.length <= MAX_MAIL_BYTES) source.set(chunk, byteCount);
      byteCount += chunk.length;
    }
  } catch {
    // The sender disconnected, which is no failure of this server.
    throw new SmtpError(451, 'The message is incomplete');
  }
  if (byteCount > MAX_MAIL_BYTES) throw new SmtpError(552, `The message exceeds ${MAX_MAIL_BYTES} bytes`);
  return source.subarray(0, byteCount);
}

async function receiveMessage(
  dependencies: Dependencies,
  workerPool: MailWorkerPool,
  stream: SMTPServerDataStream,
  { envelope }: SMTPServerSession,
) {
  const source = await readMessage(stream);
  const task = await workerPool.readMailTask(source, envelope.mailFrom ? envelope.mailFrom.address : '');

  for (const { address } of envelope.rcptTo) {
    const recipient = await findRecipient(dependencies, address);
    if (recipient) await deliverMail(dependencies, recipient, task);
  }
}

/** Accepts mail only for users' e-mail-in addresses, relays nothing, and answers 250 only after the commit. */
export async function startMailReceiver(dependencies: Dependencies): Promise<MailReceiver> {
  const { config, logger } = dependencies;
  const workerPool = createMailWorkerPool(dependencies.mailWorkerEntry, logger);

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
    ...config.inboundSmtpTls,
    minVersion: 'TLSv1.2',
    // The library's default TLS key is public, so STARTTLS with it would only appear to protect the mail.
    disabledCommands: config.inboundSmtpTls ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: config.shutdownTimeoutMs,
    onRcptTo: ({ address }, _session, reply) => replyWhenSettled(acceptRecipient(dependencies, address), reply),
    onData: (stream, session, reply) =>
      replyWhenSettled(receiveMessage(dependencies, workerPool, stream, session), reply),
  });
  smtpServer.on('error', (error) => logger.warn({ err: error }, 'SMTP connection failed'));
  const tcpServer = smtpServer.listen(config.inboundSmtpPort, config.host);

  return {
    port: await waitUntilListening(tcpServer, 'INBOUND_SMTP_PORT'),
    async close() {
      await new Promise<void>((resolve) => smtpServer.close(resolve));
      await workerPool.close();
    },
  };
}
