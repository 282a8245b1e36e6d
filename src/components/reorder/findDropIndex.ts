/** A row that is dragged by `offset` passes each neighbour at the middle of that neighbour. */
export function findDropIndex(
  fromIndex: number,
  offset: number,
  getRowHeight: (index: number) => number | undefined,
): number {
  const direction = offset < 0 ? -1 : 1;
  let remainingDistance = Math.abs(offset);
  let dropIndex = fromIndex;
  let neighbourHeight = getRowHeight(dropIndex + direction);
  while (neighbourHeight !== undefined && remainingDistance > neighbourHeight / 2) {
    remainingDistance -= neighbourHeight;
    dropIndex += direction;
    neighbourHeight = getRowHeight(dropIndex + direction);
  }
  return dropIndex;
}
