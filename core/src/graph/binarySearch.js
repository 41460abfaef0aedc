/** First index from `startIndex` to `endIndex` at which the ascending `values` reach `value`. */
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
