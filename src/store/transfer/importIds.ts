import type { EntityName, RecordReader } from '@daymark/domain';
import { parse as parseUuid, v5 as createUuidV5 } from 'uuid';

// Ids derive from the account and the source's content, so that a second import of a file, on this device or on
// another, addresses the same records, and an import into another account addresses different ones.

/** Parses `namespaceId` once, which `v5` would otherwise repeat for each id. */
export function createIdDeriver(namespaceId: string): (key: string) => string {
  const namespaceBytes = parseUuid(namespaceId);
  return (key) => createUuidV5(key, namespaceBytes);
}

/** Skips the ids of deleted records, so that a project that the user deleted can be imported again. */
export function deriveUndeletedId(reader: RecordReader, entity: EntityName, accountId: string, key: string): string {
  let id = createUuidV5(`${entity}/${key}`, accountId);
  while (reader.getRecord(entity, id)?.deleted) id = createUuidV5(id, accountId);
  return id;
}
