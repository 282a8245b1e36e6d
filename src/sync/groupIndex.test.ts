import fc from 'fast-check';

import { GroupIndex } from './groupIndex';

interface Item {
  id: string;
  groupKey: string | undefined;
  revision: number;
}

const GROUP_KEYS = ['a', 'b', 'c'];

const createIndex = () => new GroupIndex<Item>((item) => item.groupKey);
const sortById = (items: readonly Item[]) => [...items].sort((first, second) => first.id.localeCompare(second.id));

const update = fc.record({
  id: fc.constantFrom('1', '2', '3', '4'),
  groupKey: fc.constantFrom(...GROUP_KEYS, undefined),
  isRemoval: fc.boolean(),
});

it('lists the latest version of each item in its group after any sequence of updates', () => {
  fc.assert(
    fc.property(fc.array(update, { size: 'medium' }), (updates) => {
      const index = createIndex();
      const itemsById = new Map<string, Item>();
      for (const [revision, { id, groupKey, isRemoval }] of updates.entries()) {
        const next = isRemoval ? undefined : { id, groupKey, revision };
        index.replaceItem(itemsById.get(id), next);
        if (next) itemsById.set(id, next);
        else itemsById.delete(id);

        const expectedItems = sortById([...itemsById.values()]);
        expect(GROUP_KEYS.map((key) => sortById(index.listItems(key)))).toEqual(
          GROUP_KEYS.map((key) => expectedItems.filter((item) => item.groupKey === key)),
        );
      }
    }),
    { seed: 1 },
  );
});

it('does not change a list that it has returned', () => {
  const index = createIndex();
  index.replaceItem(undefined, { id: '1', groupKey: 'a', revision: 0 });
  const list = index.listItems('a');

  index.replaceItem(undefined, { id: '2', groupKey: 'a', revision: 0 });

  expect(list.map((item) => item.id)).toEqual(['1']);
});

describe('a group that is larger than one hashed batch', () => {
  const items = Array.from({ length: 1200 }, (_, index): Item => ({ id: String(index), groupKey: 'a', revision: 0 }));
  const editedItem = { id: '1100', groupKey: 'a', revision: 1 };

  it.each([
    ['replaces', editedItem, [editedItem]],
    ['removes', undefined, []],
  ])('%s an item beyond that batch and keeps the order', (_description, next, expectedItems) => {
    const index = createIndex();
    for (const item of items) index.replaceItem(undefined, item);

    index.replaceItem(items[1100], next);

    expect(index.listItems('a')).toEqual([...items.slice(0, 1100), ...expectedItems, ...items.slice(1101)]);
  });
});
