/** At most `count` of `items`, evenly spread and in order. */
export function selectEvenly(items, count) {
  if (items.length <= count) return items;
  const step = items.length / count;
  return Array.from({ length: count }, (_, index) => items[Math.floor((index + 0.5) * step)]);
}
