import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { SMTPServer } from 'smtp-server';

/** Receives a production server's outgoing mail on loopback. A message is accepted once `onMessage` resolves. */
export async function startSmtpSink(onMessage: (recipient: string) => Promise<void> | void = () => {}) {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, accept) {
      stream.resume().on('end', async () => {
        await onMessage(envelope.rcptTo[0]?.address ?? '');
        accept();
      });
    },
  });
  // A sender that is killed resets its connection.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
