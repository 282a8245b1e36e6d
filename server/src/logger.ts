import { pino, type DestinationStream, type Logger } from 'pino';

import type { Config } from './config';

/** Database errors quote query parameters and rows, which hold users' text, so only their code and frames are logged. */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.constructor.name,
    message: 'params' in error ? 'Query failed' : error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.split(error.message).at(-1),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(
  level: Config['logLevel'],
  destination: DestinationStream = pino.destination({ sync: false }),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
