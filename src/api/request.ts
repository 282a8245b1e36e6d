import { z } from 'zod';

export const REQUEST_TIMEOUT_MS = 15_000;

/** The request produced no response. */
export class ConnectionError extends Error {
  constructor(
    readonly reason: 'unreachable' | 'timeout' | 'aborted',
    options?: ErrorOptions,
  ) {
    super(`request failed: ${reason}`, options);
    this.name = 'ConnectionError';
  }
}

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

/** The response had an error status. `code` is `undefined` when the body is not the API's, as from a proxy. */
export class ResponseError extends Error {
  readonly code: string | undefined;

  constructor(
    readonly status: number,
    body: unknown,
    readonly retryAfterMs = 0,
  ) {
    const errorBody = errorBodySchema.safeParse(body).data;
    super(errorBody?.message ?? `request failed with status ${status}`);
    this.name = 'ResponseError';
    this.code = errorBody?.code;
  }
}

/** True when the server refused the request itself, so that repeating it cannot succeed. A 401 ends with a sign-in. */
export function isPermanentRefusal(error: unknown): error is ResponseError {
  return error instanceof ResponseError && error.status < 500 && ![401, 408, 429].includes(error.status);
}

/** What a method of `ApiClient` resolves to. */
export interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

interface RequestOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

/**
 * Resolves to the response body of the request that `send` starts.
 *
 * @throws ConnectionError
 * @throws ResponseError
 */
export async function sendRequest<Data>(
  send: (signal: AbortSignal) => Promise<ApiResult<Data>>,
  { timeoutMs = REQUEST_TIMEOUT_MS, signal }: RequestOptions = {},
): Promise<Data> {
  if (signal?.aborted) throw new ConnectionError('aborted');
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);

  const { data, error, response } = await new Promise<ApiResult<Data>>((resolve, reject) => {
    controller.signal.addEventListener('abort', () =>
      reject(new ConnectionError(signal?.aborted ? 'aborted' : 'timeout')),
    );
    send(controller.signal).then(resolve, (cause: unknown) => reject(new ConnectionError('unreachable', { cause })));
  }).finally(() => {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  });

  if (response.ok) return data as Data;
  throw new ResponseError(response.status, error, Number(response.headers.get('Retry-After')) * 1000 || 0);
}
