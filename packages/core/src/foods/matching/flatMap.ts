/** As the array's own method, which is several times slower and took a fifth of a search's time. */
export function flatMap<Item, Each>(
  items: readonly Item[],
  listOf: (item: Item, at: number) => readonly Each[],
): Each[] {
  const all: Each[] = [];
  items.forEach((item, at) => {
    for (const each of listOf(item, at)) all.push(each);
  });
  return all;
}

export const flat = <Each>(lists: Each[][]): Each[] =>
  lists.length === 1 ? lists[0]! : flatMap(lists, list => list);
