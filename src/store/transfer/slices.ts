/** Leaves room within a 50 ms frame budget for the last item and for the render that follows a slice. */
const SLICE_DURATION_MS = 16;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Visits `items` in order, and yields to the event loop between time slices so that the UI stays responsive. */
export async function visitInSlices<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  let sliceStartMs = Date.now();
  for (const [index, item] of items.entries()) {
    visitItem(item, index);
    if (Date.now() - sliceStartMs < SLICE_DURATION_MS) continue;
    onProgress?.((index + 1) / items.length);
    await yieldToEventLoop();
    sliceStartMs = Date.now();
  }
  // Without this, the final partial slices of consecutive calls would add up to one long block.
  if (Date.now() - sliceStartMs > SLICE_DURATION_MS / 4) await yieldToEventLoop();
}
