import { convert, type FormatCallback } from 'html-to-text';

// The conversion is quadratic in the nesting depth, so these bound how long it occupies a worker.
const MAX_HTML_LENGTH = 500_000;
const MAX_TAG_AND_LINE_COUNT = 15_000;
const MAX_DEPTH = 200;

/** Stands for the elements below `MAX_DEPTH`. No readable text contains it. */
const OMISSION_MARKER = '\0';

/** Writes a web link's address after its text. The default format copies every word once for each enclosing link. */
const formatLink: FormatCallback = (element, walk, builder) => {
  walk(element.children, builder);
  const href: string = element.attribs.href ?? '';
  const isOwnText = element.children[0]?.data?.trim() === href;
  if (/^https?:/i.test(href) && !isOwnText) builder.addInline(` [${href}]`);
};

const CONVERSION_OPTIONS = {
  wordwrap: false as const,
  limits: { maxDepth: MAX_DEPTH, ellipsis: OMISSION_MARKER },
  formatters: { link: formatLink },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'a', format: 'link' },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, options: { uppercase: false } })),
    // Without these, the text of neighbouring cells runs together.
    ...['td', 'th'].map((selector) => ({ selector, format: 'block' })),
    // The default format rewrites every line once for each level of quotation.
    { selector: 'blockquote', format: 'block' },
  ],
};

function truncateHtml(html: string): string {
  const prefix = html.slice(0, MAX_HTML_LENGTH);
  let matchCount = 0;
  for (const { index } of prefix.matchAll(/[<\n]/g)) {
    if (++matchCount > MAX_TAG_AND_LINE_COUNT) return prefix.slice(0, index);
  }
  return prefix;
}

/** `isComplete` is false when `html` was too large or too deeply nested to convert whole. */
export function convertHtmlToText(html: string): { text: string; isComplete: boolean } {
  const truncatedHtml = truncateHtml(html);
  const text = convert(truncatedHtml, CONVERSION_OPTIONS);
  return {
    text: text.replaceAll(OMISSION_MARKER, ''),
    isComplete: truncatedHtml.length === html.length && !text.includes(OMISSION_MARKER),
  };
}
