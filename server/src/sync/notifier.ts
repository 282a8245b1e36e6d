import type { Dependencies } from '../dependencies';

export interface SyncNotifier {
  /** Releases every waiting pull. Shutdown calls it before draining requests and again after. */
  close(): Promise<void>;
}

export async function createSyncNotifier(
  _dependencies: Pick<Dependencies, 'config' | 'pool' | 'logger'>,
): Promise<SyncNotifier> {
  return { close: async () => {} };
}
