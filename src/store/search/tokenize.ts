/** Kana, Han and Thai, which are written without spaces between words. */
const UNSPACED_CHARACTERS =
  '\\u0E00-\\u0E7F\\u3005\\u3041-\\u30FA\\u30FC\\u3400-\\u9FFF\\uF900-\\uFAFF\\u{20000}-\\u{323AF}';
const UNSPACED_CHARACTER = new RegExp(`[${UNSPACED_CHARACTERS}]`, 'u');
const WORD = new RegExp(`[${UNSPACED_CHARACTERS}]+|(?:(?![${UNSPACED_CHARACTERS}])[\\p{L}\\p{N}\\p{M}])+`, 'gu');
const ASCII_TEXT = /^[\x20-\x7E\n]*$/;
const ASCII_WORD = /[a-z0-9]+/g;
const COMBINING_ACCENT = /[\u0300-\u036F]/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };
const UNDECOMPOSED_LETTER = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Removes the differences of case, accents and character width. */
export function foldText(text: string): string {
  if (ASCII_TEXT.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENT, '')
    .normalize('NFC')
    .replace(UNDECOMPOSED_LETTER, (letter) => BASE_LETTERS[letter] ?? letter);
}

export function isUnspacedText(text: string): boolean {
  return UNSPACED_CHARACTER.test(text);
}

/** Splits `foldedText` into words. A run of unspaced characters is one word. */
function splitWords(foldedText: string): string[] {
  return foldedText.match(ASCII_TEXT.test(foldedText) ? ASCII_WORD : WORD) ?? [];
}

/** One term for each character of `word`: the character and its follower, or the last character alone. */
function splitBigrams(word: string): string[] {
  const characters = [...word];
  return characters.map((character, index) => character + (characters[index + 1] ?? ''));
}

/** The distinct terms of `text`. Unspaced text becomes bigrams, so that any part of it is found without a dictionary. */
export function tokenizeText(text: string): string[] {
  const words = splitWords(foldText(text));
  const terms = isUnspacedText(words.join(''))
    ? words.flatMap((word) => (isUnspacedText(word) ? splitBigrams(word) : word))
    : words;
  return [...new Set(terms)];
}

/** As `tokenizeText`, without the final single character of an unspaced word, which its last bigram already covers. */
export function tokenizeQuery(query: string): string[] {
  const terms = splitWords(foldText(query)).flatMap((word) => {
    if (!isUnspacedText(word)) return word;
    const bigrams = splitBigrams(word);
    return bigrams.length > 1 ? bigrams.slice(0, -1) : bigrams;
  });
  return [...new Set(terms)];
}
