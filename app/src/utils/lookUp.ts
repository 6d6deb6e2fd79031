/** Finds an item by its key. A list is indexed once, however many rows ask. */
export function lookUpBy<Item extends object>(keyOf: (item: Item) => string) {
  const indexes = new WeakMap<Item[], Map<string, Item>>();
  return (items: Item[], key: string): Item | null => {
    const index =
      indexes.get(items) ?? new Map(items.map((item) => [keyOf(item), item]));
    indexes.set(items, index);
    return index.get(key) ?? null;
  };
}
