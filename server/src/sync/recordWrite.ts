import type { EntityName, RecordsByEntity } from '@daymark/domain';

import type { Transaction } from '../database/transaction';

/** One record before and after a write. `previous` is absent for a creation, and `next` for a permanent removal. */
export type RecordWrite<Entities extends EntityName = EntityName> = {
  [Entity in Entities]: {
    entity: Entity;
    id: string;
    previous: RecordsByEntity[Entity] | undefined;
    next: RecordsByEntity[Entity] | undefined;
  };
}[Entities];

/**
 * Runs inside the writing transaction, after `writes` are stored. Every push calls it, so it must not query unless
 * a write concerns it. `actorId` is `null` for the server's own writes.
 */
export type RecordHook = (
  transaction: Transaction,
  writes: readonly RecordWrite[],
  actorId: string | null,
) => Promise<void>;

/** Another transaction took an id after this one had read it as unused. A retry sees that id's record. */
export class IdConflictError extends Error {
  constructor() {
    super('A record or scope id was taken by a concurrent transaction');
  }
}
