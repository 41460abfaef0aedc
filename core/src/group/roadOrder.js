const OVERTAKE_MARGIN_M = 20;

function insertCar(sortedCars, car, marginM) {
  const index = sortedCars.findIndex((other) => car.progressM > other.progressM + marginM);
  sortedCars.splice(index === -1 ? sortedCars.length : index, 0, car);
}

/**
 * Sorts `cars` (`{ participantId, progressM }`) front first. A car that is not in `previousIds`,
 * the last result, is compared strictly. Reversing a known order takes 20 m, so that GPS noise
 * does not swap two adjacent cars.
 */
export function sortByProgress(cars, previousIds = []) {
  const unsortedCars = new Map(cars.map((car) => [car.participantId, car]));
  const sortedCars = [];
  for (const participantId of previousIds) {
    if (!unsortedCars.has(participantId)) continue;
    insertCar(sortedCars, unsortedCars.get(participantId), OVERTAKE_MARGIN_M);
    unsortedCars.delete(participantId);
  }
  for (const car of unsortedCars.values()) insertCar(sortedCars, car, 0);
  return sortedCars;
}

/** `{ aheadCount, behindCount }` of the entries of `cars` that have not faded. */
export function countAheadAndBehind(cars) {
  const recentCars = cars.filter((car) => !car.isFaded);
  const aheadCount = recentCars.filter((car) => car.isAhead).length;
  return { aheadCount, behindCount: recentCars.length - aheadCount };
}
