const NO_ITEMS: readonly never[] = [];
const ITEMS_HASHED_PER_UPDATE = 500;

/**
 * Starts as an array, because most groups never change after they load. Each replacement or removal hashes one batch of
 * it, so that a single edit never hashes a large group and many edits do not each search it.
 */
class Group<Item extends { id: string }> {
  private readonly itemsById = new Map<string, Item>();
  private readonly unhashedItems: Item[] = [];
  private list: readonly Item[] | undefined;

  countItems(): number {
    return this.itemsById.size + this.unhashedItems.length;
  }

  listItems(): readonly Item[] {
    if (this.list) return this.list;
    const hashedItems = Array.from(this.itemsById.values());
    this.list = this.unhashedItems.length === 0 ? hashedItems : hashedItems.concat(this.unhashedItems);
    return this.list;
  }

  /** No item of the group may have the id of `item`. */
  addItem(item: Item): void {
    this.unhashedItems.push(item);
    this.list = undefined;
  }

  replaceItem(previous: Item, next: Item): void {
    this.hashNextBatch();
    if (this.itemsById.has(previous.id)) this.itemsById.set(next.id, next);
    else this.unhashedItems[this.unhashedItems.indexOf(previous)] = next;
    this.list = undefined;
  }

  removeItem(item: Item): void {
    this.hashNextBatch();
    if (!this.itemsById.delete(item.id)) this.unhashedItems.splice(this.unhashedItems.indexOf(item), 1);
    this.list = undefined;
  }

  private hashNextBatch(): void {
    for (const item of this.unhashedItems.splice(0, ITEMS_HASHED_PER_UPDATE)) this.itemsById.set(item.id, item);
  }
}

/** Groups items by a key. A group's list keeps its identity until it changes. */
export class GroupIndex<Item extends { id: string }> {
  private readonly groups = new Map<string, Group<Item>>();
  private readonly listsByMaxKey = new Map<string, readonly Item[]>();

  /** @param getGroupKey Returns `undefined` for an item that the index omits. */
  constructor(private readonly getGroupKey: (item: Item) => string | undefined) {}

  listItems(groupKey: string): readonly Item[] {
    return this.groups.get(groupKey)?.listItems() ?? NO_ITEMS;
  }

  countItems(groupKey: string): number {
    return this.groups.get(groupKey)?.countItems() ?? 0;
  }

  /** The items of every group whose key is at most `maxKey`. The list keeps its identity until any group changes. */
  listItemsUpTo(maxKey: string): readonly Item[] {
    const cachedItems = this.listsByMaxKey.get(maxKey);
    if (cachedItems) return cachedItems;
    const items: Item[] = [];
    for (const [groupKey, group] of this.groups) {
      if (groupKey <= maxKey) for (const item of group.listItems()) items.push(item);
    }
    this.listsByMaxKey.set(maxKey, items);
    return items;
  }

  /** `previous` is the `next` of the last call for the same id, or `undefined` for the first. */
  replaceItem(previous: Item | undefined, next: Item | undefined): void {
    const previousKey = previous && this.getGroupKey(previous);
    const nextKey = next && this.getGroupKey(next);
    if (previous && previousKey !== undefined && previousKey !== nextKey) {
      const group = this.getGroupForUpdate(previousKey);
      group.removeItem(previous);
      if (group.countItems() === 0) this.groups.delete(previousKey);
    }
    if (next && nextKey !== undefined) {
      const group = this.getGroupForUpdate(nextKey);
      if (previous && previousKey === nextKey) group.replaceItem(previous, next);
      else group.addItem(next);
    }
  }

  private getGroupForUpdate(groupKey: string): Group<Item> {
    if (this.listsByMaxKey.size > 0) this.listsByMaxKey.clear();
    let group = this.groups.get(groupKey);
    if (!group) {
      group = new Group();
      this.groups.set(groupKey, group);
    }
    return group;
  }
}
