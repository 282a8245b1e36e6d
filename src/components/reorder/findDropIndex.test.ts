import { findDropIndex } from './findDropIndex';

const ROW_HEIGHTS = [40, 60, 100, 40];

it.each([
  ['stays before the middle of its neighbour', 49, 1],
  ['passes a neighbour at its middle', 51, 2],
  ['moves up', -21, 0],
  ['stops at the end', 1000, 3],
])('a dragged row %s', (_description, offset, expectedIndex) => {
  expect(findDropIndex(1, offset, (index) => ROW_HEIGHTS[index])).toBe(expectedIndex);
});
