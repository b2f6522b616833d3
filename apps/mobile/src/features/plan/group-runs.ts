interface Run<Item, Key> {
  key: Key;
  first: Item;
  items: Item[];
}

/** Splits `items` wherever the key changes. */
export function groupRuns<Item, Key>(
  items: Item[],
  getKey: (item: Item, index: number) => Key,
): Run<Item, Key>[] {
  const runs: Run<Item, Key>[] = [];
  for (const [index, item] of items.entries()) {
    const key = getKey(item, index);
    const lastRun = runs.at(-1);
    if (lastRun && lastRun.key === key) lastRun.items.push(item);
    else runs.push({ key, first: item, items: [item] });
  }
  return runs;
}
