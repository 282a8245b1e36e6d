import { sortInSlices } from './sortInSlices';

it.each([0, 1, 201, 1001])('gives %i items the stable order of Array.prototype.sort', async (itemCount) => {
  const items = Array.from({ length: itemCount }, (_, index) => ({ index, key: (index * 37) % 101 }));
  const compareKeys = (first: { key: number }, second: { key: number }) => first.key - second.key;

  expect(await sortInSlices(items, compareKeys)).toEqual([...items].sort(compareKeys));
});
