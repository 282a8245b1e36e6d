import { randomUUID } from 'node:crypto';

import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

export const REQUEST_ID_HEADER = 'x-request-id';
const REQUEST_ID_PATTERN = /^[\w-]{1,64}$/;
/** Every device and probe calls these continuously, so their successes would bury all other lines. */
const ROUTINE_PATH_PATTERN = /^\/(sync\/|health|ready)/;

/** Logs the route's pattern and never its URL, headers or body, which can hold tokens and users' text. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    const receivedId = request.get(REQUEST_ID_HEADER);
    const requestId = receivedId !== undefined && REQUEST_ID_PATTERN.test(receivedId) ? receivedId : randomUUID();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.on('close', () => {
      const isRoutine = response.statusCode < 400 && ROUTINE_PATH_PATTERN.test(request.url);
      logger[isRoutine ? 'debug' : 'info'](
        {
          requestId,
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
          userId: response.locals.userId,
        },
        response.writableFinished ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}
