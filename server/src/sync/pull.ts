import { isDeepStrictEqual } from 'node:util';

import { ENTITIES, ENTITY_NAMES, type EntityName, idSchema } from '@daymark/domain';

import type { Session } from '../auth/sessions';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { deleteSurplusCursors, getNextVersions, storeCursor } from './cursors';
import { type Page, type PageRequest, readPage } from './readPage';
import type { PullQuery } from './schemas';

/** Calls `listener` when the client disconnects. */
type OnDisconnect = (listener: () => void) => void;

function isUpToDate({ cursorVersions, currentVersions }: Page): boolean {
  return isDeepStrictEqual(cursorVersions, currentVersions);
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
    let page = await readPage(pool, request);
    while (isUpToDate(page) && !isEnded && !syncNotifier.isClosed) {
      if (isNotified) {
        isNotified = false;
        // The phone may have given this request up and moved on to a newer cursor, which must survive.
        page = await readPage(pool, { ...request, shouldDeleteOtherCursors: false });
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

/** The text of a `PullResponse`. */
function serializePage(page: Page, cursor: string, serverTime: string): string {
  const { cursorVersions, currentVersions, sections, hasMore, lastChangeId } = page;
  const listItems = (entity: EntityName | null) =>
    sections.filter((section) => section.entity === entity).map((section) => section.items);
  const collections = ENTITY_NAMES.map((entity) => `"${ENTITIES[entity].collection}":[${listItems(entity).join()}]`);
  const scopeRemovals = Object.keys(cursorVersions ?? {})
    .filter((scopeId) => !(scopeId in currentVersions))
    .map((scopeId) => JSON.stringify({ entity: 'scope', entityId: scopeId, scopeId }));
  const removals = [...scopeRemovals, ...listItems(null)];
  const header = JSON.stringify({ cursor, hasMore, isReset: cursorVersions === null, lastChangeId, serverTime });
  return `${header.slice(0, -1)},"records":{${collections.join()}},"removals":[${removals.join()}]}`;
}

/** Returns the next page as JSON text. */
export async function pullChanges(
  dependencies: Dependencies,
  session: Session,
  { clientId, since, timeoutSeconds }: PullQuery,
  onDisconnect: OnDisconnect,
): Promise<string> {
  const { pool, clock } = dependencies;
  const cursorId = idSchema.safeParse(since).data ?? null;
  const request = { userId: session.userId, sessionId: session.id, clientId, cursorId, shouldDeleteOtherCursors: true };
  const page =
    timeoutSeconds > 0
      ? await waitForPage(dependencies, request, timeoutSeconds * 1000, onDisconnect)
      : await readPage(pool, request);
  if (!page.isSessionActive) throw new ApiError(401, 'unauthorized', 'The session ended during the pull');

  if (page.cursorVersions === null) await deleteSurplusCursors(pool, session.id);
  const cursor = cursorId && isUpToDate(page) ? cursorId : await storeCursor(pool, session.id, getNextVersions(page));
  return serializePage(page, cursor, clock.now());
}
