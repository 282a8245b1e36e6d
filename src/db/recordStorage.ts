import type { EntityName, EntityRecord } from '@daymark/domain';

import type { KeyValueStore } from '../services/storage';
import { readJson, writeJson } from './jsonStore';

/** In load order. Only `current` loads before the first frame. */
export const RECORD_TIERS = ['current', 'details', 'history'] as const;
export type RecordTier = (typeof RECORD_TIERS)[number];

/** Longer than a day in any time zone, so that Today has its completed tasks in the first frame. */
const RECENT_COMPLETION_MS = 36 * 3_600_000;

export function isOldCompletion(completedAt: unknown): boolean {
  return typeof completedAt === 'string' && Date.now() - Date.parse(completedAt) > RECENT_COMPLETION_MS;
}

export function getRecordTier({ entity, record }: EntityRecord): RecordTier {
  if (entity !== 'task') return 'taskId' in record ? 'details' : 'current';
  return record.deleted || isOldCompletion(record.completedAt) ? 'history' : 'current';
}

function getRecordKey(entity: EntityName, id: string): string {
  return `${entity}:${id}`;
}

/** The server's records, one key each, in one store per tier. */
export class RecordStorage {
  private readonly stores: Record<RecordTier, KeyValueStore>;

  constructor(openStore: (name: string) => KeyValueStore) {
    this.stores = { current: openStore('current'), details: openStore('details'), history: openStore('history') };
  }

  listKeys(tier: RecordTier): Promise<string[]> {
    return this.stores[tier].listKeys();
  }

  readRecord(tier: RecordTier, key: string): EntityRecord | undefined {
    return readJson(this.stores[tier], key);
  }

  /** Finds a task before its tier has loaded. */
  findHistoryRecord(entity: EntityName, id: string): EntityRecord | undefined {
    return this.readRecord('history', getRecordKey(entity, id));
  }

  /** Writes the new tier before it clears the old one, so that an interruption never loses the record. */
  writeRecord(entry: EntityRecord): void {
    const key = getRecordKey(entry.entity, entry.record.id);
    const tier = getRecordTier(entry);
    writeJson(this.stores[tier], key, entry);
    if (entry.entity === 'task') this.removeKey(tier === 'history' ? 'current' : 'history', key);
  }

  removeRecord(entity: EntityName, id: string): void {
    for (const tier of RECORD_TIERS) this.removeKey(tier, getRecordKey(entity, id));
  }

  clearRecords(): void {
    for (const tier of RECORD_TIERS) this.stores[tier].clearKeys();
  }

  private removeKey(tier: RecordTier, key: string): void {
    if (this.stores[tier].getString(key) !== undefined) this.stores[tier].removeKey(key);
  }
}
