import type { RecordHook } from '../sync/recordWrite';

export const runSharingRecordHook: RecordHook = async () => {};
