export * from './parseQuickAdd';
export { filterByNamePrefix, type NamedRecord, normalizeName } from './readReference';
export { parseSchedulePhrase } from './resolveSchedule';
export * from './taskCreation';
