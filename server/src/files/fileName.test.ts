import { expect, it } from 'vitest';

import { sanitizeFileName, sanitizeMime } from './fileName';

it.each([
  ['keeps accents', 'résumé.txt', 'résumé.txt'],
  ['replaces path separators', '../2027/Q1\\plan.pdf', '..-2027-Q1-plan.pdf'],
  ['removes control characters', 'a\0b\r\n.txt', 'ab.txt'],
  ['removes direction overrides', 'photo\u202Egpj.exe', 'photogpj.exe'],
  ['replaces a name of only dots', '..', 'File'],
  ['shortens a long name and keeps its extension', `${'a'.repeat(300)}.pdf`, `${'a'.repeat(251)}.pdf`],
  ['shortens between code points', '😀'.repeat(100), '😀'.repeat(63)],
])('sanitizeFileName %s', (_behaviour, fileName, expectedName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedName);
});

it('sanitizeMime replaces a value that is not a media type', () => {
  expect(sanitizeMime('text/html\r\nSet-Cookie: a=b')).toBe('application/octet-stream');
});
