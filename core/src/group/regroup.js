const ARRIVAL_DISTANCE_M = 200;
const DEPARTURE_DISTANCE_M = 500;

/** Whether `participant` receives group alerts and may call a regroup. */
export function isGroupLeader(participant) {
  return participant.isOrganizer || participant.role === 'lead' || participant.role === 'sweep';
}

/** Whether a car at `progressM` has driven on from `stop`. */
export function hasDepartedStop(progressM, stop) {
  return progressM > stop.progressM + DEPARTURE_DISTANCE_M;
}

/** The first of `stops` after the start that the front car, at `frontProgressM`, has not passed. */
export function findRegroupStop(stops, frontProgressM) {
  const minProgressM = frontProgressM - ARRIVAL_DISTANCE_M;
  return stops.find((stop) => stop.kind !== 'start' && stop.progressM >= minProgressM) ?? null;
}

/** How many of `cars` have reached `stop`. A car without signal counts where it was last seen. */
export function countArrivedCars(cars, stop) {
  return cars.filter((car) => car.progressM >= stop.progressM - ARRIVAL_DISTANCE_M).length;
}
