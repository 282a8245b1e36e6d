import { ENTITIES, ENTITY_NAMES, type EntityRecord } from '@daymark/domain';

import type { PullResponse, Removal } from '../api/types';
import type { AnyRecord } from './recordTable';
import type { Replica } from './replica';
import type { SlicedJob } from './slices';

function* removeRecordsWhere(replica: Replica, shouldRemove: (record: AnyRecord) => boolean): SlicedJob {
  for (const { entity, record } of replica.serverRecords.iterateEntries()) {
    if (shouldRemove(record)) replica.removeServerRecord(entity, record.id);
    yield;
  }
}

function* applyRemoval(replica: Replica, { entity, entityId, scopeId }: Removal): SlicedJob {
  if (entity === 'scope') {
    yield* removeRecordsWhere(replica, (record) => record.scopeId === scopeId);
  } else if (replica.serverRecords.getRecord(entity, entityId)?.scopeId === scopeId) {
    // A copy in another scope arrived after the move that left this removal.
    replica.removeServerRecord(entity, entityId);
    yield;
  }
}

/** Writes `pages` to storage and memory. A reset then removes every record that its pages did not contain. */
export function* applyPages(replica: Replica, pages: readonly PullResponse[], isReset: boolean): SlicedJob {
  const staleRecords = new Set<AnyRecord>();
  for (const { record } of isReset ? replica.serverRecords.iterateEntries() : []) {
    staleRecords.add(record);
    yield;
  }

  for (const page of pages) {
    for (const removal of page.removals) yield* applyRemoval(replica, removal);
    for (const entity of ENTITY_NAMES) {
      for (const record of page.records[ENTITIES[entity].collection]) {
        replica.writeServerRecord({ entity, record } as EntityRecord);
        // After a failed write the same pages are applied again, so `record` itself may be among the earlier records.
        staleRecords.delete(record);
        yield;
      }
    }
  }
  if (staleRecords.size > 0) yield* removeRecordsWhere(replica, (record) => staleRecords.has(record));
}

export function isEmptyPage({ records, removals }: PullResponse): boolean {
  return removals.length === 0 && Object.values(records).every((collection) => collection.length === 0);
}
