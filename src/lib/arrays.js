/** Returns a Map from each key to its items. Keys and items keep their order of appearance. */
export function groupBy(items, getKey) {
  const itemsByKey = new Map();
  items.forEach(item => {
    const key = getKey(item);
    const group = itemsByKey.get(key);
    if (group) {
      group.push(item);
    } else {
      itemsByKey.set(key, [item]);
    }
  });
  return itemsByKey;
}

export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Compares items by identity and in order. */
export function areArraysEqual(firstItems, secondItems) {
  return (
    firstItems.length === secondItems.length &&
    firstItems.every((item, index) => item === secondItems[index])
  );
}
