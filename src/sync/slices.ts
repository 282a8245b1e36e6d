/** Short, because a garbage collection or the parsing of a page can fall into the same turn of the event loop. */
export const SLICE_DURATION_MS = 5;

/** Long synchronous work. It may be interrupted at each `yield`. */
export type SlicedJob = Generator<void, void, void>;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs `job` in short slices, so that input and rendering run in between. Stops when `signal` aborts. */
export async function runInSlices(job: SlicedJob, signal: AbortSignal, onSliceEnd?: () => void): Promise<void> {
  while (!signal.aborted) {
    const deadline = Date.now() + SLICE_DURATION_MS;
    try {
      do {
        if (job.next().done) return;
      } while (Date.now() < deadline);
    } finally {
      onSliceEnd?.();
    }
    await yieldToEventLoop();
  }
  throw new Error('the job was aborted before its last slice');
}

export function runToCompletion(job: SlicedJob): void {
  while (!job.next().done);
}
