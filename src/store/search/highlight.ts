import { foldText, isUnspacedText } from './tokenize';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const CHARACTER_WITH_MARKS = /\P{M}\p{M}*/gu;
const WORD_CHARACTER = /[\p{L}\p{N}\p{M}]/u;
const EXCERPT_LEAD_LENGTH = 24;
const EXCERPT_LENGTH = 140;

/** The offsets in `foldedText` at which a word starts with `prefix`. Unspaced text matches at any offset. */
function findMatchOffsets(foldedText: string, prefix: string): number[] {
  const offsets: number[] = [];
  for (let offset = foldedText.indexOf(prefix); offset !== -1; offset = foldedText.indexOf(prefix, offset + 1)) {
    const previous = foldedText.charAt(offset - 1);
    if (isUnspacedText(prefix) || isUnspacedText(previous) || !WORD_CHARACTER.test(previous)) offsets.push(offset);
  }
  return offsets;
}

/** Splits `text` into the parts that match one of the folded `prefixes` and the parts between them. */
export function splitByMatches(text: string, prefixes: readonly string[]): TextSegment[] {
  const characters = text.match(CHARACTER_WITH_MARKS) ?? [];
  // Folding changes lengths ("ß" becomes "ss"), so each character is folded alone to keep its offset.
  const foldedCharacters = characters.map(foldText);
  const foldedText = foldedCharacters.join('');
  const isMatchAtOffset = new Array<boolean>(foldedText.length).fill(false);
  for (const prefix of prefixes) {
    for (const offset of findMatchOffsets(foldedText, prefix))
      isMatchAtOffset.fill(true, offset, offset + prefix.length);
  }

  const segments: TextSegment[] = [];
  let foldedOffset = 0;
  characters.forEach((character, index) => {
    const isMatch = isMatchAtOffset[foldedOffset] ?? false;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
    foldedOffset += foldedCharacters[index]?.length ?? 0;
  });
  return segments;
}

/** One line from the first of `texts` that matches, starting shortly before the match. `null` if none matches. */
export function createExcerpt(texts: readonly string[], prefixes: readonly string[]): string | null {
  const line = texts
    .flatMap((text) => text.split('\n'))
    .find((candidate) => {
      const foldedLine = foldText(candidate);
      return prefixes.some((prefix) => findMatchOffsets(foldedLine, prefix).length > 0);
    });
  if (line === undefined) return null;

  const [firstSegment] = splitByMatches(line, prefixes);
  const lead = firstSegment && !firstSegment.isMatch ? firstSegment.text : '';
  const leadCharacters = [...lead];
  const shortLead =
    leadCharacters.length > EXCERPT_LEAD_LENGTH
      ? `…${leadCharacters
          .slice(-EXCERPT_LEAD_LENGTH)
          .join('')
          .replace(/^\S*\s/, '')}`
      : lead;
  return shortLead + [...line.slice(lead.length)].slice(0, EXCERPT_LENGTH).join('');
}
