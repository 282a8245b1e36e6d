import { runInSlices, yieldToEventLoop } from '../../sync/slices';

/** An import runs to its end, also after its screen has closed. */
const NEVER_ABORTED = new AbortController().signal;

/** Visits `items` in order, in time slices, so that the UI stays responsive. */
export async function visitInSlices<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  let visitedCount = 0;
  function* visitItems() {
    for (const item of items) {
      visitItem(item, visitedCount++);
      yield;
    }
  }
  await runInSlices(visitItems(), NEVER_ABORTED, () => onProgress?.(visitedCount / Math.max(1, items.length)));
  // Otherwise the last slice and the caller's next step would form one block.
  await yieldToEventLoop();
}
