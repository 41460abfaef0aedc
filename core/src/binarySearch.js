/** Index of the first of `items` that satisfies the monotonic `predicate`, or `items.length`. */
export function findFirstIndex(items, predicate) {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (predicate(items[middleIndex])) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

/**
 * First index from `startIndex` to `endIndex` at which the ascending `values` reach `value`. It runs
 * for every node of an import, so it avoids the callback of `findFirstIndex`.
 */
export function findLowerBound(values, value, startIndex = 0, endIndex = values.length) {
  let lowIndex = startIndex;
  let highIndex = endIndex;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (values[middleIndex] < value) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
