import type { UserDatabase } from '../db/userDatabase';
import type { Services } from '../services/services';
import type { ChangeQueue } from './changeQueue';

export function getClientIdKey(userId: string): string {
  return `clientId.${userId}`;
}

/** The id under which the server remembers this queue's last change id. */
export class ClientIdentity {
  private clientId: Promise<string> | undefined;

  constructor(
    private readonly services: Pick<Services, 'secureStorage' | 'createUuid'>,
    private readonly database: UserDatabase,
    private readonly queue: ChangeQueue,
    private readonly userId: string,
  ) {}

  getClientId(): Promise<string> {
    return this.clientId ?? this.cacheClientId(this.loadClientId());
  }

  /**
   * Resolves to false when a response to a request under `clientId` says nothing about this queue. If the server has
   * seen an id that the queue never issued, the storage was restored from an older backup and the server would skip
   * new changes, so the client id is replaced.
   */
  async verifyIdSequence(clientId: string, serverLastChangeId: number): Promise<boolean> {
    if (clientId !== (await this.getClientId())) return false;
    if (serverLastChangeId <= this.queue.getLastIssuedId()) return true;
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
    return clientId;
  }
}
