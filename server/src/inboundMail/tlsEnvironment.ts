import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

/** A path to a PEM file, which becomes the file's text and the result of `parsePem`. */
function createPemFileSchema<Parsed>(description: string, parsePem: (pem: string) => Parsed) {
  return z.string().transform((path, context) => {
    try {
      const pem = readFileSync(path, 'utf8');
      return { pem, parsed: parsePem(pem) };
    } catch (error) {
      context.addIssue(`${path} must be a readable ${description} in PEM format (${String(error)})`);
      return z.NEVER;
    }
  });
}

export const tlsEnvironmentSchema = z
  .object({
    INBOUND_SMTP_TLS_CERTIFICATE_FILE: createPemFileSchema('certificate', (pem) => new X509Certificate(pem)),
    INBOUND_SMTP_TLS_KEY_FILE: createPemFileSchema('private key without a passphrase', createPrivateKey),
  })
  .transform(({ INBOUND_SMTP_TLS_CERTIFICATE_FILE: certificate, INBOUND_SMTP_TLS_KEY_FILE: key }, context) => {
    if (!certificate.parsed.checkPrivateKey(key.parsed)) {
      const message = 'the key does not match the first certificate in INBOUND_SMTP_TLS_CERTIFICATE_FILE';
      context.addIssue({ code: 'custom', path: ['INBOUND_SMTP_TLS_KEY_FILE'], message });
    }
    return { cert: certificate.pem, key: key.pem };
  });
