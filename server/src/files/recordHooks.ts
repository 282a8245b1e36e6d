import type { RecordHook } from '../sync/recordWrite';

export const runFileRecordHook: RecordHook = async () => {};
