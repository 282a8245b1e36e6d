import type { ChangeDraft } from '@daymark/domain';

import { SLICE_DURATION_MS, yieldToEventLoop } from '../../sync/slices';
import type { ImportPlan } from './planImport';

const INITIAL_BATCH_SIZE = 20;

/**
 * Commits the plan in batches whose size follows the device's speed, with a frame between them. After a failure or
 * an interruption the committed tasks stay, and importing the same files again adds only the rest.
 */
export async function commitImport(
  { draftGroups }: ImportPlan,
  commitChanges: (drafts: ChangeDraft[]) => void,
  onProgress: (fraction: number) => void,
): Promise<void> {
  let batchSize = INITIAL_BATCH_SIZE;
  let batch: ChangeDraft[] = [];
  for (const [index, group] of draftGroups.entries()) {
    batch.push(...group);
    if (batch.length < batchSize && index < draftGroups.length - 1) continue;

    const startMs = Date.now();
    commitChanges(batch);
    const growthFactor = Math.min(2, SLICE_DURATION_MS / Math.max(1, Date.now() - startMs));
    batchSize = Math.max(INITIAL_BATCH_SIZE, batchSize * growthFactor);
    batch = [];
    onProgress((index + 1) / draftGroups.length);
    await yieldToEventLoop();
  }
}
