import { useState } from 'react';

import type { ApiClient } from '../../api/client';
import { type ApiResult, sendRequest } from '../../api/request';
import { describeFailure, type Failure, type FailureMessages } from '../failure';
import { useWorkspace } from './useWorkspace';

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

/** `useAsyncAction` for one authenticated request with the standard timeout. A success starts a sync. */
export function useServerAction<Arguments extends unknown[], Data>(
  send: (api: ApiClient, ...args: Arguments) => Promise<ApiResult<Data>>,
  messages?: FailureMessages,
): AsyncAction<Arguments, Data> {
  const workspace = useWorkspace();
  return useAsyncAction(async (...args: Arguments) => {
    const data = await sendRequest(() => send(workspace.api, ...args));
    void workspace.requestSync();
    return data;
  }, messages);
}
