export function fileUnder<Item>(
  groups: Map<string, Item[]>,
  key: string,
  item: Item,
) {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Files each item under every one of its keys. */
export function groupBy<Item>(
  items: Iterable<Item>,
  keysOf: (item: Item) => string[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of keysOf(item)) fileUnder(groups, key, item);
  }
  return groups;
}
