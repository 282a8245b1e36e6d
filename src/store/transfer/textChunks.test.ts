import { normalizeInChunks } from './textChunks';

it.each([
  ['a CRLF', '\r\n', '\n'],
  ['a surrogate pair', '🌱', '🌱'],
])('does not split %s at a chunk boundary', async (_description, pair, expectedText) => {
  const chunks = await normalizeInChunks(`x${pair.repeat(30_000)}`);

  expect(chunks.join('')).toBe(`x${expectedText.repeat(30_000)}`);
});
