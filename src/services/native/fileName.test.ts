import { toSafeFileName } from './fileName';

it.each([
  ['résumé.txt', 'résumé.txt'],
  ['../../notes/plan.pdf', '_.._notes_plan.pdf'],
  ['say "hi"\r\n.txt', 'say _hi___.txt'],
  ['Invoice [final] a|b^2.pdf', 'Invoice _final_ a_b_2.pdf'],
  ['..', 'file'],
  [`${'é'.repeat(300)}.pdf`, `${'é'.repeat(110)}.pdf`],
])('stores %j under a safe name', (fileName, expectedName) => {
  expect(toSafeFileName(fileName)).toBe(expectedName);
});
