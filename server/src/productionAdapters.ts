import { fileURLToPath } from 'node:url';

import { createRemoteJWKSet } from 'jose';
import { z } from 'zod';

import { systemClock } from './clock';
import { parseEnvironment, type Config, type Environment } from './config';
import type { Adapters } from './dependencies';
import { createDirectoryFileStorage } from './files/directoryFileStorage';
import type { FileStorage } from './files/fileStorage';
import { createS3FileStorage } from './files/s3FileStorage';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';

const GOOGLE_KEY_SET_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');

const mailEnvironmentSchema = z.object({ SMTP_URL: z.url({ protocol: /^smtps?$/ }), MAIL_FROM: z.string() });
const directoryEnvironmentSchema = z.object({ FILE_STORAGE_DIRECTORY: z.string() });
const s3EnvironmentSchema = z.object({
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
  S3_REGION: z.string().default('us-east-1'),
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

function createFileStorage(environment: Environment): FileStorage {
  if (!environment.S3_BUCKET) {
    return createDirectoryFileStorage(parseEnvironment(directoryEnvironmentSchema, environment).FILE_STORAGE_DIRECTORY);
  }
  const variables = parseEnvironment(s3EnvironmentSchema, environment);
  return createS3FileStorage({
    endpoint: variables.S3_ENDPOINT,
    region: variables.S3_REGION,
    bucket: variables.S3_BUCKET,
    accessKeyId: variables.S3_ACCESS_KEY_ID,
    secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
  });
}

/** There is no receipt verifier and no push sender, because neither has a vendor. */
export function createProductionAdapters(config: Config, environment: Environment): Adapters {
  const { SMTP_URL, MAIL_FROM } = parseEnvironment(mailEnvironmentSchema, environment);
  return {
    clock: systemClock,
    logger: createLogger(config.logLevel),
    mailer: createSmtpMailer(SMTP_URL, MAIL_FROM),
    fileStorage: createFileStorage(environment),
    googleKeySet: createRemoteJWKSet(GOOGLE_KEY_SET_URL),
    // The build writes the worker's bundle beside the one that contains this module.
    mailWorkerEntry: { path: fileURLToPath(new URL('mailWorker.js', import.meta.url)), execArgv: [] },
  };
}
