import { createIdDeriver } from './importIds';

const deriveId = createIdDeriver('7c9e6679-7425-40de-944b-e07fc1f90ae7');

it('derives the id that earlier imports used', () => {
  expect(deriveId('project/todoist/Garden')).toBe('a8847eb7-ac67-4717-b50f-3e39e519460d');
});

it('gives similar keys different ids, even in their first 48 bits', () => {
  const idPrefixes = Array.from({ length: 50_000 }, (_, index) => deriveId(`${index}:/Water`).slice(0, 13));

  expect(new Set(idPrefixes).size).toBe(50_000);
});
