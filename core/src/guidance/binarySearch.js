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
