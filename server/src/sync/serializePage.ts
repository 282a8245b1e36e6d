import { ENTITIES, ENTITY_NAMES, type EntityName } from '@daymark/domain';

import type { Page } from './readPage';

/** The text of a `PullResponse`, in parts. */
export function serializePage({ entries, ...header }: Page, serverTime: string): string[] {
  const parts = [JSON.stringify({ ...header, serverTime }).slice(0, -1)];

  function appendArray(key: string, entity: EntityName | null): void {
    parts.push(`"${key}":[`);
    entries
      .filter((entry) => entry.entity === entity)
      .forEach(({ json }, index) => parts.push(index === 0 ? '' : ',', json));
    parts.push(']');
  }

  parts.push(',"records":{');
  for (const [index, entity] of ENTITY_NAMES.entries()) {
    if (index > 0) parts.push(',');
    appendArray(ENTITIES[entity].collection, entity);
  }
  parts.push('},');
  appendArray('removals', null);
  parts.push('}');
  return parts;
}
