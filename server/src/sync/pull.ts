import { idSchema } from '@daymark/domain';
import type { Pool } from 'pg';

import type { Session } from '../auth/sessions';
import type { Dependencies } from '../dependencies';
import { deleteSurplusCursors, acknowledgeCursor } from './cursors';
import { type Page, type PageRequest, readPage } from './readPage';
import type { PullQuery } from './schemas';

/** Calls `listener` when the client disconnects. */
type OnDisconnect = (listener: () => void) => void;

async function acknowledgeAndReadPage(pool: Pool, request: PageRequest): Promise<Page> {
  return (await acknowledgeCursor(pool, request)) ?? readPage(pool, request);
}

/** Reads until there is something new, the timeout passes or the client leaves. It holds no connection meanwhile. */
async function waitForPage(
  { pool, syncNotifier }: Dependencies,
  request: PageRequest,
  timeoutMs: number,
  onDisconnect: OnDisconnect,
): Promise<Page> {
  let isNotified = false;
  let isEnded = false;
  let resume = () => {};
  function endWait(): void {
    isEnded = true;
    resume();
  }
  // Subscribing before the first read means that no commit can fall between a read and the wait.
  const unsubscribe = syncNotifier.subscribe(request.userId, () => {
    isNotified = true;
    resume();
  });
  const timeout = setTimeout(endWait, timeoutMs);
  onDisconnect(endWait);
  try {
    let page = await acknowledgeAndReadPage(pool, request);
    while (page.cursor === request.cursorId && !isEnded && !syncNotifier.isClosed) {
      if (isNotified) {
        isNotified = false;
        // The cursor is not acknowledged again: the phone may have given this request up and moved on to a newer one.
        page = await readPage(pool, request);
      } else {
        await new Promise<void>((resolve) => (resume = resolve));
      }
    }
    return page;
  } finally {
    clearTimeout(timeout);
    unsubscribe();
  }
}

export async function pullChanges(
  dependencies: Dependencies,
  session: Session,
  { clientId, since, timeoutSeconds }: PullQuery,
  onDisconnect: OnDisconnect,
): Promise<Page> {
  const { pool } = dependencies;
  const cursorId = idSchema.safeParse(since).data ?? null;
  const request = { userId: session.userId, sessionId: session.id, clientId, cursorId };
  const page =
    timeoutSeconds > 0
      ? await waitForPage(dependencies, request, timeoutSeconds * 1000, onDisconnect)
      : await acknowledgeAndReadPage(pool, request);
  if (page.isReset) await deleteSurplusCursors(pool, session.id);
  return page;
}
