import { runInSlices, SLICE_DURATION_MS, type SlicedJob, yieldToEventLoop } from '../../sync/slices';

/** An import runs to its end, also after its screen has closed. */
const NEVER_ABORTED = new AbortController().signal;

export async function runJobInSlices(job: SlicedJob, onSliceEnd?: () => void): Promise<void> {
  await runInSlices(job, NEVER_ABORTED, onSliceEnd);
  // Otherwise the last slice and the caller's next step would form one block.
  await yieldToEventLoop();
}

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
  await runJobInSlices(visitItems(), () => onProgress?.(visitedCount / Math.max(1, items.length)));
}

/** Lets the event loop turn whenever producing and consuming `items` has taken a time slice. */
export async function* iterateInSlices<Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  let deadline = 0;
  for (const item of items) {
    if (Date.now() >= deadline) {
      await yieldToEventLoop();
      deadline = Date.now() + SLICE_DURATION_MS;
    }
    yield item;
  }
}
