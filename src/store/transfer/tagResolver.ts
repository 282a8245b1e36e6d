import { type ChangeDraft, draftCreation, LIMITS } from '@daymark/domain';

import { getColorByIndex } from '../projects/colorByIndex';
import { deriveUndeletedId } from './importIds';
import type { ImportedTag } from './importModel';
import { truncateName } from './textLimits';
import type { TransferSnapshot } from './transferSnapshot';

/** Maps tag names to ids. It reuses a tag of the account with that name in any case, and drafts the others. */
export function createTagResolver(entity: 'category' | 'label', snapshot: TransferSnapshot) {
  const existingTags = entity === 'category' ? snapshot.categories : snapshot.labels;
  const idsByName = new Map(existingTags.map((tag) => [tag.name.toLowerCase(), tag.id]));
  const drafts: ChangeDraft[] = [];

  function resolveTag(tag: ImportedTag): string {
    const name = truncateName(tag.name, LIMITS.tagNameLength);
    const nameKey = name.toLowerCase();
    const knownId = idsByName.get(nameKey);
    if (knownId) return knownId;

    const id = deriveUndeletedId(snapshot.reader, entity, snapshot.account.id, nameKey);
    idsByName.set(nameKey, id);
    const wasRenamedAfterImport = snapshot.reader.getRecord(entity, id) !== undefined;
    const color = tag.color ?? getColorByIndex(drafts.length);
    if (!wasRenamedAfterImport) drafts.push(draftCreation(entity, id, { name, color }));
    return id;
  }

  function resolveNames(names: readonly string[]): string[] {
    return [...new Set(names.map((name) => resolveTag({ name })))].slice(0, LIMITS.tagsPerRecord);
  }

  return { drafts, resolveTag, resolveNames };
}
