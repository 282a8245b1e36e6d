import type { EntityName, RecordReader } from '@daymark/domain';
import { parse as parseUuid, v4 as formatUuid } from 'uuid';

// Ids derive from the account and the source's content, so that a second import of a file, on this device or on
// another, addresses the same records, and an import into another account addresses different ones.

/** Odd constants of MurmurHash3 and xxHash, one for each 32-bit word of the id. */
const WORD_MULTIPLIERS = [0x85ebca6b, 0xc2b2ae35, 0x9e3779b1, 0x27d4eb2f];

function hashText(text: string, seed: number, multiplier: number): number {
  let hash = seed;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), multiplier);
    hash ^= hash >>> 15;
  }
  return Math.imul(hash ^ text.length, multiplier);
}

/**
 * Not UUID v5, whose SHA-1 in JavaScript takes longer than the rest of an import on an engine without a JIT.
 * A changed result would make every earlier import look new.
 */
export function createIdDeriver(accountId: string): (key: string) => string {
  const seeds = new DataView(parseUuid(accountId).buffer);
  const idBytes = new Uint8Array(16);
  const idWords = new DataView(idBytes.buffer);
  return (key) => {
    WORD_MULTIPLIERS.forEach((multiplier, index) =>
      idWords.setInt32(index * 4, hashText(key, seeds.getInt32(index * 4), multiplier)),
    );
    return formatUuid({ random: idBytes });
  };
}

/** Skips the ids of deleted records, so that a project that the user deleted can be imported again. */
export function deriveUndeletedId(reader: RecordReader, entity: EntityName, accountId: string, key: string): string {
  const deriveId = createIdDeriver(accountId);
  let id = deriveId(`${entity}/${key}`);
  while (reader.getRecord(entity, id)?.deleted) id = deriveId(id);
  return id;
}
