import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';

import type { ApiClient } from '../../api/client';
import { type ApiResult, sendRequest } from '../../api/request';
import { readJson, tryWriteJson } from '../../db/jsonStore';
import { describeFailure, type Failure, type FailureMessages } from '../failure';
import { useIsOnline } from './syncHooks';
import { useWorkspace } from './useWorkspace';

interface CachedResponse<Data> {
  data: Data;
  loadedAt: string;
}

export interface ServerQuery<Data> {
  /** The latest response, from an earlier launch if none has arrived in this one. */
  data: Data | undefined;
  loadedAt: string | undefined;
  isLoading: boolean;
  failure: Failure | undefined;
  reload: () => void;
}

/** Loads on mount and when `key` or the connection changes. A `null` key loads nothing. */
export function useServerQuery<Data>(
  key: string | null,
  load: (api: ApiClient) => Promise<ApiResult<Data>>,
  messages?: FailureMessages,
): ServerQuery<Data> {
  const { api, responseCache } = useWorkspace();
  const isOnline = useIsOnline();
  const [reloadCount, setReloadCount] = useState(0);
  const [fresh, setFresh] = useState<{ key: string; response: CachedResponse<Data> }>();
  const [outcome, setOutcome] = useState<{ requestId: string; error?: unknown }>();
  const requestId = `${key} ${isOnline} ${reloadCount}`;
  const sendQuery = useEffectEvent(() => load(api));

  useEffect(() => {
    if (key === null) return;
    const controller = new AbortController();
    sendRequest(() => sendQuery(), { signal: controller.signal }).then(
      (data) => {
        const response = { data, loadedAt: new Date().toISOString() };
        tryWriteJson(responseCache, key, response);
        setFresh({ key, response });
        setOutcome({ requestId });
      },
      (error: unknown) => {
        if (!controller.signal.aborted) setOutcome({ requestId, error });
      },
    );
    return () => controller.abort();
  }, [key, requestId, responseCache]);

  const cached = useMemo(
    () => (key === null ? undefined : readJson<CachedResponse<Data>>(responseCache, key)),
    [key, responseCache],
  );
  const response = fresh?.key === key ? fresh.response : cached;
  const isSettled = outcome?.requestId === requestId;
  return {
    data: response?.data,
    loadedAt: response?.loadedAt,
    isLoading: key !== null && !isSettled,
    failure: isSettled && outcome.error ? describeFailure(outcome.error, messages) : undefined,
    reload: useCallback(() => setReloadCount((count) => count + 1), []),
  };
}
