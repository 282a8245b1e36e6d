import { generateKeyPairSync } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { sendInboundMail } from '../../test/support/smtp';
import { pullRecords } from '../../test/support/sync';
import { setUpTestServer } from '../../test/support/testServer';
import { TLS_ENVIRONMENT } from '../../test/support/tls';
import { registerUser } from '../../test/support/users';
import { loadConfig } from '../config';
import { startMailReceiver } from './receiver';

const { INBOUND_SMTP_TLS_CERTIFICATE_FILE: certificatePath, INBOUND_SMTP_TLS_KEY_FILE: keyPath } = TLS_ENVIRONMENT;
const VERIFIED_TLS = { requireTLS: true, tls: { ca: readFileSync(certificatePath) } };

const server = setUpTestServer({ environment: TLS_ENVIRONMENT });

it.each([
  ['verifies the configured certificate', VERIFIED_TLS],
  ['uses no TLS', { ignoreTLS: true }],
])('accepts mail from a sender that %s', async (_behaviour, transportOptions) => {
  const user = await registerUser(server);

  await sendInboundMail(server.inboundSmtpPort, { to: user.emailInAddress, subject: 'Order' }, transportOptions);

  expect((await pullRecords(user)).tasks).toMatchObject([{ name: 'Order' }]);
});

it('refuses STARTTLS without a certificate', async () => {
  const config = { ...server.dependencies.config, inboundSmtpTls: undefined };
  const receiver = await startMailReceiver({ ...server.dependencies, config });
  onTestFinished(receiver.close);

  expect(await sendInboundMail(receiver.port, { to: 'ada@example.com' }, VERIFIED_TLS)).toBe(500);
});

describe('the configuration', () => {
  function loadTlsConfig(certificateFile: string, keyFile: string) {
    return loadConfig({
      DATABASE_URL: 'postgresql://localhost/daymark',
      PUBLIC_URL: 'https://api.example.com',
      INBOUND_MAIL_DOMAIN: 'in.example.com',
      INBOUND_SMTP_TLS_CERTIFICATE_FILE: certificateFile,
      INBOUND_SMTP_TLS_KEY_FILE: keyFile,
    });
  }

  it.each([
    ['a certificate without a key', certificatePath, '', 'INBOUND_SMTP_TLS_KEY_FILE is required'],
    ['a key without a certificate', '', keyPath, 'INBOUND_SMTP_TLS_CERTIFICATE_FILE is required'],
    ['a missing file', certificatePath, 'missing.pem', 'INBOUND_SMTP_TLS_KEY_FILE: missing.pem must be a readable'],
    ['a file without a certificate', keyPath, keyPath, 'must be a readable certificate in PEM format'],
  ])('refuses %s', (_problem, certificateFile, keyFile, expectedMessage) => {
    expect(() => loadTlsConfig(certificateFile, keyFile)).toThrow(expectedMessage);
  });

  it('refuses the key of another certificate', () => {
    const otherKeyPath = join(server.fileDirectory, 'otherKey.pem');
    writeFileSync(otherKeyPath, generateKeyPairSync('ed25519').privateKey.export({ type: 'pkcs8', format: 'pem' }));

    expect(() => loadTlsConfig(certificatePath, otherKeyPath)).toThrow('INBOUND_SMTP_TLS_KEY_FILE: the key does not');
  });
});
