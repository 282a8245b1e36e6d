import type { ApiClient } from '../../api/client';
import { type ApiResult, sendRequest } from '../../api/request';
import { type FailureMessages } from '../failure';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';
import { useWorkspace } from './useWorkspace';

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
