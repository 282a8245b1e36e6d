const NO_ITEMS: readonly never[] = [];

interface Group<Item> {
  itemsById: Map<string, Item>;
  list: readonly Item[] | undefined;
}

/** Groups items by a key. An update costs O(1), and a group's list keeps its identity until the group changes. */
export class GroupIndex<Item extends { id: string }> {
  private readonly groups = new Map<string, Group<Item>>();
  private readonly listsByMaxKey = new Map<string, readonly Item[]>();

  /** @param getGroupKey Returns `undefined` for an item that the index omits. */
  constructor(private readonly getGroupKey: (item: Item) => string | undefined) {}

  listItems(groupKey: string): readonly Item[] {
    const group = this.groups.get(groupKey);
    if (!group) return NO_ITEMS;
    group.list ??= Array.from(group.itemsById.values());
    return group.list;
  }

  /** The items of every group whose key is at most `maxKey`. The list keeps its identity until any group changes. */
  listItemsUpTo(maxKey: string): readonly Item[] {
    const items =
      this.listsByMaxKey.get(maxKey) ??
      Array.from(this.groups.keys())
        .filter((groupKey) => groupKey <= maxKey)
        .flatMap((groupKey) => this.listItems(groupKey));
    this.listsByMaxKey.set(maxKey, items);
    return items;
  }

  replaceItem(previous: Item | undefined, next: Item | undefined): void {
    const previousKey = previous && this.getGroupKey(previous);
    const nextKey = next && this.getGroupKey(next);
    if (previous && previousKey !== undefined && previousKey !== nextKey) this.removeItem(previousKey, previous);
    if (next && nextKey !== undefined) this.setItem(nextKey, next);
  }

  private setItem(groupKey: string, item: Item): void {
    let group = this.groups.get(groupKey);
    if (!group) {
      group = { itemsById: new Map(), list: undefined };
      this.groups.set(groupKey, group);
    }
    group.itemsById.set(item.id, item);
    this.invalidateLists(group);
  }

  private removeItem(groupKey: string, item: Item): void {
    const group = this.groups.get(groupKey);
    if (!group) return;
    group.itemsById.delete(item.id);
    this.invalidateLists(group);
    if (group.itemsById.size === 0) this.groups.delete(groupKey);
  }

  private invalidateLists(group: Group<Item>): void {
    group.list = undefined;
    if (this.listsByMaxKey.size > 0) this.listsByMaxKey.clear();
  }
}
