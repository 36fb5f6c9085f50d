export function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export type NonEmptyArray<Item> = [Item, ...Item[]];

// Node 20, which runs the tests, has no Map.groupBy.
export function groupBy<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): Map<Key, NonEmptyArray<Item>> {
  const groups = new Map<Key, NonEmptyArray<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Compares by code unit, which orders ISO dates and is much faster than localeCompare on Hermes. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Replaces the record that has the same id, or appends `record` when there is none. */
export function upsertById<Item extends { id: string }>(records: Item[], record: Item): Item[] {
  const exists = records.some(({ id }) => id === record.id);
  return exists ? records.map((other) => (other.id === record.id ? record : other)) : [...records, record];
}

/** Caches `compute` for as long as its argument, which must be immutable, stays in memory. */
export function memoizeByReference<Input extends object, Output extends object>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>();
  return (input) => {
    const output = cache.get(input) ?? compute(input);
    cache.set(input, output);
    return output;
  };
}
