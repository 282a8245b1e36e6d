import fc from 'fast-check';

import { joinChunks } from '../../../dev/standIns/files';
import { formatJsonChunks, parseJsonChunks } from './chunkedJson';

const DOCUMENT = {
  version: 1,
  tasks: [{ name: 'Say "]}," \\ 🌱', items: [], repeat: { weekdays: [1, 25] } }, { note: null }],
};

function splitText(text: string, chunkLength: number): string[] {
  return text.match(new RegExp(`.{1,${chunkLength}}`, 'gs')) ?? [];
}

describe.each([0, 2])('parseJsonChunks with an indent of %i', (indent) => {
  const text = JSON.stringify(DOCUMENT, null, indent);

  it('gives the same value for every chunk length', async () => {
    for (let chunkLength = 1; chunkLength <= text.length; chunkLength += 1) {
      expect(await parseJsonChunks(splitText(text, chunkLength))).toEqual(DOCUMENT);
    }
  });

  it('rejects the text cut at any index', async () => {
    for (let endIndex = 0; endIndex < text.length; endIndex += 1) {
      await expect(parseJsonChunks(splitText(text.slice(0, endIndex), 16))).rejects.toThrow();
    }
  });

  it.each(['x', '}', ',', '\n{}'])('rejects %j after the value', async (suffix) => {
    await expect(parseJsonChunks([text, suffix])).rejects.toThrow();
  });
});

it('formats the same text as JSON.stringify', async () => {
  await fc.assert(
    fc.asyncProperty(fc.jsonValue({ stringUnit: 'binary' }), async (value) => {
      expect(await joinChunks(formatJsonChunks(value))).toBe(JSON.stringify(value));
    }),
    { seed: 1 },
  );
});
