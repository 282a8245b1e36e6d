/** A run of non-space characters. The range and `word` exclude trailing punctuation. */
export interface Token {
  /** Lower case. */
  word: string;
  start: number;
  end: number;
  hasPunctuation: boolean;
  isCapitalized: boolean;
  /** True from an opening double quotation mark to the closing one. */
  isQuoted: boolean;
}

/** What a reader recognised, and the index of the first word after it. */
export interface Reading<Value> {
  value: Value;
  endIndex: number;
}

const TRAILING_PUNCTUATION = '.,;:!?';
const OPENING_QUOTES = ['"', '“'];
const CLOSING_QUOTE_PATTERN = /.["”]/;
const WORD_WITH_OWN_PUNCTUATION = /^(?:every!|!|[\d:.]*[ap]\.m\.)$/i;

export function splitTokens(text: string): Token[] {
  const tokens: Token[] = [];
  const runPattern = /\S+/g;
  let isQuoted = false;
  for (let match = runPattern.exec(text); match !== null; match = runPattern.exec(text)) {
    const run = match[0];
    let length = run.length;
    while (length > 0 && TRAILING_PUNCTUATION.includes(run.charAt(length - 1))) length -= 1;
    if (length < run.length && WORD_WITH_OWN_PUNCTUATION.test(run.slice(0, length + 1))) length += 1;
    const word = run.slice(0, length).toLowerCase();
    isQuoted ||= run.length > 1 && OPENING_QUOTES.includes(run.charAt(0));
    tokens.push({
      word,
      start: match.index,
      end: match.index + length,
      hasPunctuation: length < run.length,
      isCapitalized: length > 0 && run.charAt(0) !== word.charAt(0),
      isQuoted,
    });
    isQuoted &&= !CLOSING_QUOTE_PATTERN.test(run);
  }
  return tokens;
}

/** The empty string outside the array, so that readers can look ahead without a bounds check. */
export function getWord(words: readonly string[], index: number): string {
  return words[index] ?? '';
}
