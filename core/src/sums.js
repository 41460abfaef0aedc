/** The total of `getValue(item)` over `items`, or of the items themselves without `getValue`. */
export function sumValues(items, getValue = (item) => item) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** The arithmetic mean of `values`, which must not be empty. */
export function getMean(values) {
  return sumValues(values) / values.length;
}
