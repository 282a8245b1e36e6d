import type { ApiClient } from '../api/client';
import { REQUEST_TIMEOUT_MS, sendRequest } from '../api/request';
import type { PullResponse } from '../api/types';
import type { UserDatabase } from '../db/userDatabase';
import { applyPages, isEmptyPage } from './applyPages';
import type { ClientIdentity } from './clientIdentity';
import type { Replica } from './replica';
import type { ServerClock } from './serverClock';
import type { SlicedJob } from './slices';

/** Downloads the server's changes and removes the pending changes that they contain. */
export class Puller {
  /** The cursor after the last downloaded page, which is ahead of the stored one while pages are unsaved. */
  private cursor: string | undefined;
  /** A reset's pages until its last one arrives, or pages that a full storage could not take. */
  private unsavedPages: PullResponse[] = [];
  private isResetting = false;
  private isOverlayStale = false;
  /** The last change id whose result the stored records contain. */
  private pulledChangeId = 0;

  constructor(
    private readonly api: ApiClient,
    private readonly replica: Replica,
    private readonly database: UserDatabase,
    private readonly identity: ClientIdentity,
    private readonly clock: ServerClock,
  ) {
    this.cursor = database.getState('cursor');
  }

  /** The server may hold the first request for `timeoutSeconds` while it has nothing new. */
  async pullChanges(timeoutSeconds: number, signal: AbortSignal): Promise<void> {
    const { queue } = this.replica;
    await this.savePages();
    const clientId = await this.identity.getClientId();
    const acceptedChangeId = queue.getLastAcceptedId();

    let page = await this.downloadPage(clientId, timeoutSeconds, signal);
    while (page.hasMore) page = await this.downloadPage(clientId, 0, signal);

    const isIdSequenceValid = await this.identity.verifyIdSequence(clientId, page.lastChangeId);
    this.pulledChangeId = isIdSequenceValid ? page.lastChangeId : 0;
    // Only a server restored from a backup forgets changes that it accepted before this pull began.
    if (this.pulledChangeId < acceptedChangeId) queue.revokeAcceptanceAfter(this.pulledChangeId);
    await this.replica.runJob(this.rebaseQueue());
    this.clock.saveOffset();
  }

  /** A pull can contain a change before the push response that accepts it arrives. */
  async removeConfirmedChanges(): Promise<void> {
    if (this.replica.queue.hasAcceptedThrough(this.pulledChangeId)) await this.replica.runJob(this.rebaseQueue());
  }

  private async downloadPage(clientId: string, timeoutSeconds: number, abortSignal: AbortSignal) {
    const query = { clientId, since: this.cursor, timeoutSeconds };
    const requestedAtMs = this.clock.getDeviceTimeMs();
    const page = await sendRequest((signal) => this.api.GET('/sync/pull', { params: { query }, signal }), {
      timeoutMs: timeoutSeconds * 1000 + REQUEST_TIMEOUT_MS,
      signal: abortSignal,
    });
    this.clock.correctOffset(page.serverTime, requestedAtMs);

    if (page.isReset || this.cursor === undefined) {
      this.isResetting = true;
      this.unsavedPages = [];
      this.pulledChangeId = 0;
    }
    if (page.cursor !== this.cursor || !isEmptyPage(page) || this.isResetting) this.unsavedPages.push(page);
    this.cursor = page.cursor;
    await this.savePages();
    return page;
  }

  private async savePages(): Promise<void> {
    const lastPage = this.unsavedPages.at(-1);
    if (!lastPage || (this.isResetting && lastPage.hasMore)) return;
    await this.replica.runJob(this.writePages(lastPage.cursor));
    this.unsavedPages = [];
    this.isResetting = false;
  }

  /** Storage has no transaction. If the app is killed in between, the missing cursor causes a reset. */
  private *writePages(cursor: string): SlicedJob {
    this.database.removeCursor();
    this.isOverlayStale = true;
    yield* applyPages(this.replica, this.unsavedPages, this.isResetting);
    this.database.setState('cursor', cursor);
  }

  private *rebaseQueue(): SlicedJob {
    this.isOverlayStale ||= this.replica.queue.hasAcceptedThrough(this.pulledChangeId);
    if (!this.isOverlayStale) return;
    yield* this.replica.queue.removeAcceptedThrough(this.pulledChangeId);
    yield* this.replica.replayPendingChanges();
    this.isOverlayStale = false;
  }
}
