import { iterateInSlices } from './slices';
import { removeUnstorableCharacters } from './textLimits';

const BYTE_ORDER_MARK = '\uFEFF';
const CHUNK_LENGTH = 20_000;
/** The second half of a CRLF or of a surrogate pair. */
const CONTINUATION = /[\n\uDC00-\uDFFF]/;

function* splitIntoChunks(text: string): Generator<string> {
  let start = text.startsWith(BYTE_ORDER_MARK) ? 1 : 0;
  while (start < text.length) {
    const end = start + CHUNK_LENGTH + (CONTINUATION.test(text.charAt(start + CHUNK_LENGTH)) ? 1 : 0);
    yield text.slice(start, end);
    start = end;
  }
}

/** Splits `text` into chunks with `\n` line endings, and without a BOM or characters that cannot be stored. */
export async function normalizeInChunks(text: string): Promise<string[]> {
  const chunks: string[] = [];
  for await (const chunk of iterateInSlices(splitIntoChunks(text))) {
    chunks.push(removeUnstorableCharacters(chunk.replace(/\r\n?/g, '\n')));
  }
  return chunks;
}
