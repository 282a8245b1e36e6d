import type { Project, RecordReader, TagSummary, Task } from '@daymark/domain';

import { mergeIdSets, TextIndex } from './TextIndex';
import { isUnspacedText, tokenizeQuery } from './tokenize';

/** Projects and categories: the records that group tasks. They are few, so their index is rebuilt on a change. */
export interface SearchGroups {
  projects: readonly Project[];
  projectIds: ReadonlySet<string>;
  categories: readonly TagSummary[];
  names: TextIndex;
}

export interface SearchSources {
  reader: RecordReader;
  tasks: { names: TextIndex; details: TextIndex };
  groups: SearchGroups;
}

export interface SearchResults {
  projects: Project[];
  categories: TagSummary[];
  /** Open tasks first, at most `taskLimit`. */
  tasks: Task[];
  openTaskCount: number;
  completedTaskCount: number;
  /** The folded prefixes that were searched for, corrections of typos included. */
  prefixes: string[];
}

/** The ids that one word of the query matches. */
interface TermMatches {
  nameIds: ReadonlySet<string>;
  detailIds: ReadonlySet<string>;
  groupIds: ReadonlySet<string>;
}

interface TaskMatch {
  task: Task;
  /** Lower is better: open before completed, then a match in the name before one elsewhere. */
  rank: number;
}

/** In a shorter word, one edit reaches too many unrelated words. */
const MIN_TYPO_TERM_LENGTH = 4;

export function indexGroups(projects: readonly Project[], categories: readonly TagSummary[]): SearchGroups {
  const names = new TextIndex();
  for (const { id, name } of [...projects, ...categories]) names.setText(id, name);
  return { projects, projectIds: new Set(projects.map((project) => project.id)), categories, names };
}

/** `term` and its corrections. The tree counts two swapped letters as two edits, so those are generated here. */
function listSpellings(term: string, { tasks, groups }: SearchSources): string[] {
  if (term.length < MIN_TYPO_TERM_LENGTH || isUnspacedText(term) || /\d/.test(term)) return [term];
  const transpositions = Array.from(
    { length: term.length - 1 },
    (_, index) => term.slice(0, index) + term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2),
  );
  const similarTerms = [tasks.names, tasks.details, groups.names].flatMap((index) => index.listSimilarTerms(term));
  return [...new Set([term, ...transpositions, ...similarTerms])];
}

/** A task needs one word in its own text; the other words may match its project or a category. */
function listCandidateIds(matches: TermMatches[]): string[] {
  const countIds = ({ nameIds, detailIds }: TermMatches) => nameIds.size + detailIds.size;
  const [rarestRequiredTerm] = matches
    .filter((match) => match.groupIds.size === 0)
    .sort((first, second) => countIds(first) - countIds(second));
  const terms = rarestRequiredTerm ? [rarestRequiredTerm] : matches;
  const nameIds = mergeIdSets(terms.map((term) => term.nameIds));
  const detailIds = mergeIdSets(terms.map((term) => term.detailIds));
  // A union of the two sets would hash every id again.
  return Array.from(nameIds).concat(Array.from(detailIds).filter((id) => !nameIds.has(id)));
}

/** `null` unless every term matches `task`. */
function getTaskRank(task: Task, matches: TermMatches[]): number | null {
  let isNameMatch = true;
  for (const { nameIds, detailIds, groupIds } of matches) {
    if (nameIds.has(task.id)) continue;
    isNameMatch = false;
    if (detailIds.has(task.id)) continue;
    if (groupIds.size === 0) return null;
    if (!groupIds.has(task.projectId ?? '') && !task.categoryIds.some((id) => groupIds.has(id))) return null;
  }
  return (task.completedAt === null ? 0 : 2) + (isNameMatch ? 0 : 1);
}

/** Within a rank, open tasks order by deadline and completed ones by latest completion. */
function isBetterMatch(task: Task, rank: number, other: TaskMatch): boolean {
  if (rank !== other.rank) return rank < other.rank;
  if (task.completedAt !== null) return task.completedAt > (other.task.completedAt ?? '');
  return task.deadline !== null && (other.task.deadline === null || task.deadline < other.task.deadline);
}

/** Keeps the best `limit` matches in order. Most matches cost one comparison, where a full sort costs many. */
function insertMatch(bestMatches: TaskMatch[], task: Task, rank: number, limit: number): void {
  const lastMatch = bestMatches[limit - 1];
  if (lastMatch && !isBetterMatch(task, rank, lastMatch)) return;
  let lowIndex = 0;
  let highIndex = bestMatches.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (isBetterMatch(task, rank, bestMatches[middleIndex] as TaskMatch)) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  bestMatches.splice(lowIndex, 0, { task, rank });
  if (bestMatches.length > limit) bestMatches.pop();
}

function findRecords(prefixesByTerm: string[][], sources: SearchSources, taskLimit: number): SearchResults {
  const { reader, tasks, groups } = sources;
  const matches = prefixesByTerm.map((prefixes) => ({
    nameIds: tasks.names.findIds(prefixes),
    detailIds: tasks.details.findIds(prefixes),
    groupIds: groups.names.findIds(prefixes),
  }));

  const bestMatches: TaskMatch[] = [];
  let openTaskCount = 0;
  let completedTaskCount = 0;
  for (const taskId of listCandidateIds(matches)) {
    const task = reader.getRecord('task', taskId);
    if (!task || task.deleted || (task.projectId !== null && !groups.projectIds.has(task.projectId))) continue;
    // With one term every candidate matches, and a completed one needs no rank once open tasks fill the results.
    if (matches.length === 1 && openTaskCount >= taskLimit && task.completedAt !== null) {
      completedTaskCount += 1;
      continue;
    }
    const rank = getTaskRank(task, matches);
    if (rank === null) continue;
    if (task.completedAt === null) openTaskCount += 1;
    else completedTaskCount += 1;
    insertMatch(bestMatches, task, rank, taskLimit);
  }

  const isGroupMatch = ({ id }: { id: string }) =>
    matches.length > 0 && matches.every(({ groupIds }) => groupIds.has(id));
  return {
    projects: groups.projects.filter(isGroupMatch),
    categories: groups.categories.filter(isGroupMatch),
    tasks: bestMatches.map((match) => match.task),
    openTaskCount,
    completedTaskCount,
    prefixes: prefixesByTerm.flat(),
  };
}

function countResults({ projects, categories, openTaskCount, completedTaskCount }: SearchResults): number {
  return projects.length + categories.length + openTaskCount + completedTaskCount;
}

/** Finds the records that match every word of `query` as a prefix. If none does, each word may have one typo. */
export function searchRecords(query: string, sources: SearchSources, taskLimit: number): SearchResults {
  const terms = tokenizeQuery(query);
  const exactResults = findRecords(
    terms.map((term) => [term]),
    sources,
    taskLimit,
  );
  if (countResults(exactResults) > 0) return exactResults;
  return findRecords(
    terms.map((term) => listSpellings(term, sources)),
    sources,
    taskLimit,
  );
}
