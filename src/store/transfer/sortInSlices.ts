import { runJobInSlices } from './slices';

type Comparator<Item> = (first: Item, second: Item) => number;

const ITEMS_PER_STEP = 200;

function* mergeSort<Item extends object>(items: readonly Item[], compare: Comparator<Item>): Generator<void, Item[]> {
  yield;
  if (items.length <= ITEMS_PER_STEP) return [...items].sort(compare);
  const middleIndex = Math.floor(items.length / 2);
  const left = yield* mergeSort(items.slice(0, middleIndex), compare);
  const right = yield* mergeSort(items.slice(middleIndex), compare);

  const merged: Item[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  for (;;) {
    const leftItem = left[leftIndex];
    const rightItem = right[rightIndex];
    if (!leftItem || !rightItem) return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
    if (compare(leftItem, rightItem) <= 0) {
      merged.push(leftItem);
      leftIndex += 1;
    } else {
      merged.push(rightItem);
      rightIndex += 1;
    }
    if (merged.length % ITEMS_PER_STEP === 0) yield;
  }
}

/** A stable sort in time slices, since `Array.prototype.sort` cannot be interrupted. */
export async function sortInSlices<Item extends object>(
  items: readonly Item[],
  compare: Comparator<Item>,
): Promise<Item[]> {
  let sortedItems: Item[] = [];
  function* sortItems() {
    sortedItems = yield* mergeSort(items, compare);
  }
  await runJobInSlices(sortItems());
  return sortedItems;
}
