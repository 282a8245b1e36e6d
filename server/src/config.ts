import { z } from 'zod';

import { tlsEnvironmentSchema } from './inboundMail/tlsEnvironment';

const portSchema = z.coerce.number().int().min(0).max(65_535);

const commaSeparatedListSchema = z
  .string()
  .default('')
  .transform((list) =>
    list
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean),
  );

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  INBOUND_MAIL_DOMAIN: z.hostname().toLowerCase(),
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(3000),
  INBOUND_SMTP_PORT: portSchema.default(2525),
  GOOGLE_CLIENT_IDS: commaSeparatedListSchema,
  SUPPORT_EMAIL: z.email().optional(),
  TRUSTED_PROXIES: commaSeparatedListSchema,
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SHUTDOWN_TIMEOUT_SECONDS: z.coerce.number().min(0).default(20),
  AUTH_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(100),
});

export type Environment = Record<string, string | undefined>;

/** A fault that the operator must fix. Entry points print its message without a stack trace. */
export class StartupError extends Error {}

/** Treats an empty variable as unset, and names every invalid variable in one error. */
export function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = path.join('.');
    return environment[name] ? `${name}: ${message}` : `${name} is required`;
  });
  throw new StartupError(`Invalid configuration: ${problems.join('; ')}`);
}

export function loadDatabaseUrl(environment: Environment): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function loadConfig(environment: Environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  const hasTlsVariable = environment.INBOUND_SMTP_TLS_CERTIFICATE_FILE || environment.INBOUND_SMTP_TLS_KEY_FILE;
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    inboundMailDomain: variables.INBOUND_MAIL_DOMAIN,
    host: variables.HOST,
    port: variables.PORT,
    inboundSmtpPort: variables.INBOUND_SMTP_PORT,
    inboundSmtpTls: hasTlsVariable ? parseEnvironment(tlsEnvironmentSchema, environment) : undefined,
    googleClientIds: variables.GOOGLE_CLIENT_IDS,
    supportEmail: variables.SUPPORT_EMAIL,
    trustedProxies: variables.TRUSTED_PROXIES,
    logLevel: variables.LOG_LEVEL,
    shutdownTimeoutMs: variables.SHUTDOWN_TIMEOUT_SECONDS * 1000,
    authRequestsPerMinute: variables.AUTH_REQUESTS_PER_MINUTE,
  };
}

export type Config = ReturnType<typeof loadConfig>;
