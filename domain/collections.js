export const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

/** Returns the first item with the highest score, or undefined for an empty array. */
export function findMaxBy(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Equivalent to Map.groupBy, which Node 20 lacks. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

export const replaceById = (items, id, updateItem) => items.map((item) => (item.id === id ? updateItem(item) : item));

/** Caches `compute` by the identity of its argument, which must be immutable. */
export function memoizeByIdentity(compute) {
  const cache = new WeakMap();
  return (input) => {
    if (!cache.has(input)) cache.set(input, compute(input));
    return cache.get(input);
  };
}
