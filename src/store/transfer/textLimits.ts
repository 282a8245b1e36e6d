import { LIMITS } from '@daymark/domain';

import type { ImportedTask } from './importModel';

/** NUL and lone surrogates, which the server cannot store. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function truncateName(name: string, maxLength: number): string {
  if (name.length <= maxLength) return name;
  const codePoints = [...name];
  return codePoints.length <= maxLength ? name : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}

function splitText(text: string, maxLength: number): string[] {
  if (text.length <= maxLength) return [text];
  const codePoints = [...text];
  return Array.from({ length: Math.ceil(codePoints.length / maxLength) }, (_, index) =>
    codePoints.slice(index * maxLength, (index + 1) * maxLength).join(''),
  );
}

/** Loses no text: a long name is kept whole in the note, and a long note or comment continues in comments. */
export function fitTaskText(task: ImportedTask) {
  const longNames: string[] = [];
  function fitName(name: string): string {
    const fittedName = truncateName(name, LIMITS.taskNameLength);
    if (fittedName !== name) longNames.push(name);
    return fittedName;
  }

  const name = fitName(task.name);
  const checklistItems = task.checklistItems.map((item) => ({ ...item, name: fitName(item.name) }));
  const fullNote = [...longNames, ...task.noteParagraphs].filter(Boolean).join('\n\n');
  const [note = '', ...noteOverflow] = splitText(fullNote, LIMITS.noteLength);
  const commentBodies = [...noteOverflow, ...task.commentBodies].flatMap((body) =>
    splitText(body, LIMITS.commentLength),
  );
  return { name, note, checklistItems, commentBodies, hasLongName: longNames.length > 0 };
}
