interface TaskLine {
  text: string;
  /** The offset of `text` in the whole input. */
  start: number;
}

/** A bullet, a number or a checkbox that a pasted list puts before each line. */
const LIST_MARKER = /^\s*(?:(?:[-*•‣◦]|\d{1,3}[.)])\s+)?(?:(?:\[[ xX]?\]|☐)\s+)?/;

/** The lines of `input` that are not blank. With several, each loses its list marker. */
export function splitTaskLines(input: string): TaskLine[] {
  let lineStart = 0;
  const lines = input
    .split('\n')
    .map((text) => {
      const line = { text, start: lineStart };
      lineStart += text.length + 1;
      return line;
    })
    .filter(({ text }) => text.trim() !== '');
  if (lines.length === 1) return lines;

  return lines
    .map(({ text, start }) => {
      const markerLength = LIST_MARKER.exec(text)?.[0].length ?? 0;
      return { text: text.slice(markerLength), start: start + markerLength };
    })
    .filter(({ text }) => text.trim() !== '');
}
