import { ConnectionError, REQUEST_TIMEOUT_MS } from './request';

/**
 * Runs a file transfer of any length, and aborts `controller` after `REQUEST_TIMEOUT_MS` without progress.
 *
 * @throws ConnectionError on the timeout, even if `transfer` ignores the abort.
 */
export function runWithIdleTimeout<Result>(
  controller: AbortController,
  transfer: (reportProgress: () => void) => Promise<Result>,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return new Promise<Result>((resolve, reject) => {
    function restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(() => {
        reject(new ConnectionError('timeout'));
        controller.abort();
      }, REQUEST_TIMEOUT_MS);
    }
    restartTimer();
    transfer(restartTimer).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}
