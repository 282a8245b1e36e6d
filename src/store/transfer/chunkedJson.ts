import { parseChunked, stringifyChunked } from '@discoveryjs/json-ext';

import { iterateInSlices } from './slices';

/** `JSON.parse` in time slices. Rejects when `chunks` are not one complete JSON value. */
export async function parseJsonChunks(chunks: readonly string[]): Promise<unknown> {
  // The library resolves to a partial value when the text is cut after a bracket, but reports only a complete one.
  const rootValues: unknown[] = [];
  await parseChunked(iterateInSlices(chunks), { onRootValue: (value) => rootValues.push(value) });
  if (rootValues.length !== 1) throw new SyntaxError(`chunks must hold 1 JSON value, received ${rootValues.length}`);
  return rootValues[0];
}

/** The text of `JSON.stringify`, in time slices. */
export function formatJsonChunks(value: unknown): AsyncIterable<string> {
  return iterateInSlices(stringifyChunked(value));
}
