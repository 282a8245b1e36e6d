import { fileURLToPath } from 'node:url';

/** A self-signed certificate for 127.0.0.1, valid from 2000 to 2200. Its key is public, so it is only for tests. */
export const TLS_ENVIRONMENT = {
  INBOUND_SMTP_TLS_CERTIFICATE_FILE: fileURLToPath(new URL('../fixtures/loopbackCertificate.pem', import.meta.url)),
  INBOUND_SMTP_TLS_KEY_FILE: fileURLToPath(new URL('../fixtures/loopbackKey.pem', import.meta.url)),
};
