import SearchableMap from 'minisearch/SearchableMap';

import { tokenizeText } from './tokenize';

/** The union of `idSets`. It starts from the largest, which is copied natively, and not at all if it is the only one. */
export function mergeIdSets(idSets: ReadonlySet<string>[]): ReadonlySet<string> {
  const [largestSet, ...otherSets] = idSets
    .filter((ids) => ids.size > 0)
    .sort((first, second) => second.size - first.size);
  if (otherSets.length === 0) return largestSet ?? new Set();
  const mergedIds = new Set(largestSet);
  for (const ids of otherSets) for (const id of ids) mergedIds.add(id);
  return mergedIds;
}

/**
 * An inverted index from terms to ids, on MiniSearch's radix tree. The `MiniSearch` class itself computes a
 * relevance score for every match, which exceeds a frame's budget without a JIT, and results are not ordered by it.
 */
export class TextIndex {
  private readonly idsByTerm = new SearchableMap<Set<string>>();
  private readonly textById = new Map<string, string>();

  /** Replaces the text of `id`. An empty `text` removes it. */
  setText(id: string, text: string): void {
    const previousText = this.textById.get(id) ?? '';
    if (text === previousText) return;
    if (previousText !== '') this.removeTerms(id, previousText);
    for (const term of tokenizeText(text)) this.idsByTerm.fetch(term, () => new Set()).add(id);
    if (text === '') this.textById.delete(id);
    else this.textById.set(id, text);
  }

  /** The ids whose text has a term that starts with one of `prefixes`. */
  findIds(prefixes: readonly string[]): ReadonlySet<string> {
    return mergeIdSets(prefixes.flatMap((prefix) => [...this.idsByTerm.atPrefix(prefix).values()]));
  }

  /** The indexed terms that differ from `term` by one inserted, removed or replaced character. */
  listSimilarTerms(term: string): string[] {
    return [...this.idsByTerm.fuzzyGet(term, 1).keys()];
  }

  private removeTerms(id: string, text: string): void {
    for (const term of tokenizeText(text)) {
      const ids = this.idsByTerm.get(term);
      ids?.delete(id);
      if (ids?.size === 0) this.idsByTerm.delete(term);
    }
  }
}
