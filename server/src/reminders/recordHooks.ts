import type { RecordHook } from '../sync/recordWrite';

export const runReminderRecordHook: RecordHook = async () => {};
