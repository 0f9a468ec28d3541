/** Null when `denominator` is zero. */
export function calculateRate(numerator: number, denominator: number): number | null {
  return denominator === 0 ? null : numerator / denominator;
}

/** Rounds to two decimals, which removes the floating-point error of adding hours or dollars. */
export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return Math.round(items.reduce((sum, item) => sum + getValue(item), 0) * 100) / 100;
}

export function countBy<Item>(items: readonly Item[], isCounted: (item: Item) => boolean): number {
  return items.filter(isCounted).length;
}

export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
