export type { QuickAddProject } from './findPhrases';
export * from './parseQuickAdd';
export { filterByNamePrefix, type NamedRecord, normalizeName } from './readReference';
export { parseSchedulePhrase, type ScheduleContext, type ScheduleFields } from './resolveSchedule';
export * from './taskCreation';
