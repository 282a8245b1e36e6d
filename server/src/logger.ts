import { pino, type DestinationStream, type Logger } from 'pino';

import type { Config } from './config';

/** The query builder's errors quote their parameters, which hold users' text. */
export function getLoggableMessage(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return 'params' in error ? 'Query failed' : error.message;
}

/** Omits every other property, because database errors also quote rows. */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.constructor.name,
    message: getLoggableMessage(error),
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, ''),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(
  level: Config['logLevel'],
  destination: DestinationStream = pino.destination({ sync: false }),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
