import { createRemoteJWKSet } from 'jose';
import { z } from 'zod';

import { systemClock } from './clock';
import { parseEnvironment, type Config, type Environment } from './config';
import type { Adapters } from './dependencies';
import { createDirectoryFileStorage } from './files/directoryFileStorage';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';

const GOOGLE_KEY_SET_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');

const adapterEnvironmentSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  FILE_STORAGE_DIRECTORY: z.string(),
});

export function createProductionAdapters(config: Config, environment: Environment): Adapters {
  const variables = parseEnvironment(adapterEnvironmentSchema, environment);
  return {
    clock: systemClock,
    logger: createLogger(config.logLevel),
    mailer: createSmtpMailer(variables.SMTP_URL, variables.MAIL_FROM),
    fileStorage: createDirectoryFileStorage(variables.FILE_STORAGE_DIRECTORY),
    googleKeySet: createRemoteJWKSet(GOOGLE_KEY_SET_URL),
  };
}
