import { createExcerpt, splitByMatches } from './highlight';
import { tokenizeQuery } from './tokenize';

describe('splitByMatches', () => {
  it.each([
    ['Review the preview', 'rev', '[Rev]iew the preview'],
    ['Straße zum Café', 'cafe strass', '[Straß]e zum [Café]'],
    ['Cafe\u0301 order', 'café', '[Cafe\u0301] order'],
    ['🎉 Launch party', 'party', '🎉 Launch [party]'],
    ['来週の会議資料を作る', '会議資料', '来週の[会議資料]を作る'],
  ])('highlights %s for the query %s', (text, query, expected) => {
    const segments = splitByMatches(text, tokenizeQuery(query));

    expect(segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text)).join('')).toBe(expected);
  });
});

describe('createExcerpt', () => {
  it('starts at a word shortly before the match', () => {
    const note = 'First line\nBefore the meeting on Thursday, check the headline against the pricing page.';

    expect(createExcerpt([note], ['pricing'])).toBe('…headline against the pricing page.');
  });

  it('returns null without a match', () => {
    expect(createExcerpt(['Second draft'], ['pricing'])).toBeNull();
  });
});
