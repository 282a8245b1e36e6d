import type { RecordHook } from '../sync/recordWrite';
import { publishAccount } from './publishAccount';

/** Seat holders' account records repeat the team owner's name. */
export const runAccountRecordHook: RecordHook = async (transaction, writes) => {
  for (const { entity, previous, next } of writes) {
    if (entity === 'user' && previous && next && previous.displayName !== next.displayName) {
      await publishAccount(transaction, next.accountId);
    }
  }
};
