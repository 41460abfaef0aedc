const SPLIT_GAP_M = 1000;
const CLOSED_GAP_M = 600;

/**
 * Finds the frontmost gap that splits `sortedCars` (front first, including the viewer) and returns
 * `{ gapM, behindCount }`, or null. While `wasSplit`, the gap has to close further to clear.
 */
export function detectSplit(sortedCars, wasSplit = false) {
  const maxGapM = wasSplit ? CLOSED_GAP_M : SPLIT_GAP_M;
  const recentIndexes = sortedCars.flatMap((car, index) => (car.isFaded ? [] : [index]));
  for (let rank = 1; rank < recentIndexes.length; rank++) {
    const frontIndex = recentIndexes[rank - 1];
    const backIndex = recentIndexes[rank];
    const gapM = sortedCars[frontIndex].progressM - sortedCars[backIndex].progressM;
    // A car without signal can be anywhere between the two, so each one bridges another gap.
    if (gapM > maxGapM * (backIndex - frontIndex)) {
      return { gapM, behindCount: recentIndexes.at(-1) - frontIndex };
    }
  }
  return null;
}
