import { ConnectionError, ResponseError } from '../api/request';
import { StorageError } from '../db/jsonStore';

export interface Failure {
  /** The API's error code, or `unreachable`, `timeout`, `phone_storage_full` or `unexpected`. */
  code: string;
  /** Worded for the user. */
  message: string;
  /** True when sending the same request again may succeed. */
  canRetry: boolean;
}

/** The user's wording of API error codes. */
export type FailureMessages = Partial<Record<string, string>>;

const UNEXPECTED_MESSAGE = 'Something went wrong. Try again in a moment.';

const MESSAGES_BY_STATUS: Partial<Record<number, string>> = {
  400: 'Check what you entered and try again.',
  402: 'Your plan doesn’t include this.',
  403: 'You don’t have permission to do that.',
  404: 'This is no longer available.',
  429: 'Too many attempts. Wait a few minutes, then try again.',
};

function getDefaultFailure(error: unknown): Failure {
  if (error instanceof ConnectionError) {
    return error.reason === 'timeout'
      ? { code: 'timeout', message: 'Daymark is taking too long to answer.', canRetry: true }
      : { code: 'unreachable', message: 'Can’t reach Daymark. Check your connection.', canRetry: true };
  }
  if (error instanceof StorageError) {
    const message = 'Your phone’s storage is full. Free up some space and try again.';
    return { code: 'phone_storage_full', message, canRetry: true };
  }
  if (error instanceof ResponseError) {
    const message = MESSAGES_BY_STATUS[error.status] ?? UNEXPECTED_MESSAGE;
    return { code: error.code ?? 'unexpected', message, canRetry: error.status >= 500 || error.status === 408 };
  }
  return { code: 'unexpected', message: UNEXPECTED_MESSAGE, canRetry: true };
}

export function describeFailure(error: unknown, messages: FailureMessages = {}): Failure {
  const failure = getDefaultFailure(error);
  return { ...failure, message: messages[failure.code] ?? failure.message };
}
