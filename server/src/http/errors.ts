import { ChangeRejection, REJECTION_STATUSES } from '@daymark/domain';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

import { REQUEST_ID_HEADER } from './requestLogger';

export const errorBodySchema = z.object({ code: z.string(), message: z.string() }).meta({ id: 'Error' });

/** Becomes a `{code, message}` response. `message` is for programmers; the app words each `code` for users. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** Throws 400 `invalid`, naming the first invalid field of `input`. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown, location: string): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError(400, 'invalid', `${[location, ...(issue?.path ?? [])].join('.')}: ${issue?.message}`);
}

function toApiError(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error instanceof ChangeRejection) return new ApiError(REJECTION_STATUSES[error.code], error.code, error.message);
  // Express and its body parser mark a client's fault with a 4xx status.
  if (error instanceof Error && 'status' in error && typeof error.status === 'number' && error.status < 500) {
    return new ApiError(error.status, error.status === 413 ? 'payload_too_large' : 'invalid', error.message);
  }
  return undefined;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const apiError = toApiError(error);
    if (!apiError) logger.error({ err: error, requestId: response.getHeader(REQUEST_ID_HEADER) }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const { status, code, message, headers } = apiError ?? new ApiError(500, 'internal', 'Internal server error');
    response.status(status).set(headers).json({ code, message });
  };
}
