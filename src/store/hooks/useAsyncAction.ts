import { useState } from 'react';

import { describeFailure, type Failure, type FailureMessages } from '../failure';

export type ActionResult<Data> = { isSuccess: true; data: Data } | { isSuccess: false; failure: Failure };

export interface AsyncAction<Arguments extends unknown[], Data> {
  /** Never rejects. */
  runAction: (...args: Arguments) => Promise<ActionResult<Data>>;
  isRunning: boolean;
  failure: Failure | undefined;
  clearFailure: () => void;
}

/** Tracks the progress and the user-worded failure of `run`. */
export function useAsyncAction<Arguments extends unknown[], Data>(
  run: (...args: Arguments) => Promise<Data>,
  messages?: FailureMessages,
): AsyncAction<Arguments, Data> {
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<Failure>();

  async function runAction(...args: Arguments): Promise<ActionResult<Data>> {
    setIsRunning(true);
    setFailure(undefined);
    try {
      return { isSuccess: true, data: await run(...args) };
    } catch (error) {
      const nextFailure = describeFailure(error, messages);
      setFailure(nextFailure);
      return { isSuccess: false, failure: nextFailure };
    } finally {
      setIsRunning(false);
    }
  }

  return { runAction, isRunning, failure, clearFailure: () => setFailure(undefined) };
}
