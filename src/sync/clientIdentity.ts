import { StorageError } from '../db/jsonStore';
import type { UserDatabase } from '../db/userDatabase';
import type { Services } from '../services/services';
import type { ChangeQueue } from './changeQueue';

export function getClientIdKey(userId: string): string {
  return `clientId.${userId}`;
}

/**
 * The id under which the server remembers this queue's last change id. Storage that was restored from an older backup
 * issues ids that the server has seen, and the server would skip those changes, so the client id is then replaced.
 */
export class ClientIdentity {
  private clientId: Promise<string> | undefined;
  private lastSentChangeId: number;
  private verifiedClientId: string | undefined;

  constructor(
    private readonly services: Pick<Services, 'secureStorage' | 'createUuid'>,
    private readonly database: UserDatabase,
    private readonly queue: ChangeQueue,
    private readonly userId: string,
  ) {
    this.lastSentChangeId = database.getState('lastSentChangeId') ?? 0;
  }

  getClientId(): Promise<string> {
    return this.clientId ?? this.cacheClientId(this.loadClientId());
  }

  /** False until the server's `lastChangeId` for `clientId` has passed `verifyIdSequence` in this process. */
  isVerified(clientId: string): boolean {
    return clientId === this.verifiedClientId;
  }

  /** Must precede the push that ends with `changeId`. */
  markSent(changeId: number): void {
    if (changeId <= this.lastSentChangeId) return;
    this.lastSentChangeId = changeId;
    try {
      this.database.setState('lastSentChangeId', changeId);
    } catch (error) {
      // A full storage must not stop the push. The next launch sees what looks like a restore, and sends again.
      if (!(error instanceof StorageError)) throw error;
    }
  }

  /**
   * Resolves to false when a response to a request under `clientId` says nothing about this queue. If the server has
   * seen an id that this storage never sent, the client id is replaced.
   */
  async verifyIdSequence(clientId: string, serverLastChangeId: number): Promise<boolean> {
    if (clientId !== (await this.getClientId())) return false;
    if (serverLastChangeId <= this.lastSentChangeId) {
      this.verifiedClientId = clientId;
      return true;
    }
    await this.cacheClientId(this.createClientId());
    this.queue.revokeAcceptanceAfter(0);
    return false;
  }

  private cacheClientId(clientId: Promise<string>): Promise<string> {
    this.clientId = clientId;
    clientId.catch(() => (this.clientId = undefined));
    return clientId;
  }

  /** A backup restored to another phone lacks the secure copy. Sharing an id would make the server skip changes. */
  private async loadClientId(): Promise<string> {
    const secureCopy = await this.services.secureStorage.getString(getClientIdKey(this.userId));
    const storedId = this.database.getState('clientId');
    return storedId !== undefined && storedId === secureCopy ? storedId : this.createClientId();
  }

  private async createClientId(): Promise<string> {
    const clientId = this.services.createUuid();
    await this.services.secureStorage.setString(getClientIdKey(this.userId), clientId);
    this.database.setState('clientId', clientId);
    this.verifiedClientId = clientId;
    return clientId;
  }
}
