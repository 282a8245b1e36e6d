import { useEffect, useState } from 'react';

import { createApiClient } from '../../src/api/client';
import { ResponseError, sendRequest } from '../../src/api/request';
import type { WatchServices } from './services';
import type { WatchStore } from './WatchStore';

const POLL_INTERVAL_MS = 3000;

/** Requests a code, replaces it when it expires, and starts the session once the phone has entered it. */
export function usePairingCode(services: WatchServices, watchStore: WatchStore) {
  const [code, setCode] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const api = createApiClient(services);
    let secret: string | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isMounted = true;

    async function requestCode() {
      const body = { deviceName: services.deviceName };
      const pairing = await sendRequest((signal) => api.POST('/watch/pairings', { body, signal }));
      secret = pairing.secret;
      setCode(pairing.code);
    }

    async function requestToken(body: { secret: string }) {
      const { token } = await sendRequest((signal) => api.POST('/watch/pairings/token', { body, signal }));
      if (token) await watchStore.startSession(token);
    }

    async function pollServer() {
      try {
        await (secret === undefined ? requestCode() : requestToken({ secret }));
        setHasFailed(false);
      } catch (error) {
        const isExpired = secret !== undefined && error instanceof ResponseError && error.status === 404;
        if (isExpired) {
          secret = undefined;
          setCode(undefined);
        }
        setHasFailed(!isExpired);
      }
      if (isMounted) timer = setTimeout(pollServer, POLL_INTERVAL_MS);
    }

    void pollServer();
    return () => {
      isMounted = false;
      clearTimeout(timer);
    };
  }, [services, watchStore]);

  return { code, hasFailed };
}
