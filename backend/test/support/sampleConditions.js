import { HOURS_PER_DAY, HOURS_PER_WEEK } from '@cavalcade/core/conditions/popularTimes';
import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { markCircle } from '../../src/coverage/coverageGrid.js';
import { mergeCoverageTiles } from '../../src/db/coverage.js';
import { upsertStations, upsertVolumes } from '../../src/db/traffic.js';

const SOURCE = 'Sample data';
const SPACING_DEG = 0.01;
const SIGNAL_RADIUS_M = 900;
const SATURDAY_INDEX = 5;

/** Stores coverage for all of `bounds`, except within `holeRadiusM` of `holeCenter`. */
export function addSampleCoverage({ database }, { bounds, holeCenter, holeRadiusM }) {
  const tiles = new Map();
  for (let lat = bounds.south; lat <= bounds.north; lat += SPACING_DEG) {
    for (let lon = bounds.west; lon <= bounds.east; lon += SPACING_DEG) {
      const isOutsideHole = getDistanceM({ lat, lon }, holeCenter) > holeRadiusM + SIGNAL_RADIUS_M;
      if (isOutsideHole) markCircle(tiles, { lat, lon }, SIGNAL_RADIUS_M);
    }
  }
  return mergeCoverageTiles(database, SOURCE, tiles);
}

/** Two commuter peaks on weekdays, and one at midday on weekends that comes later on Sunday. */
function getSampleVolume(weekHour) {
  const weekdayIndex = Math.floor(weekHour / HOURS_PER_DAY);
  const getPeak = (peakHour, widthHours) =>
    Math.exp(-((((weekHour % HOURS_PER_DAY) - peakHour) / widthHours) ** 2));
  if (weekdayIndex === SATURDAY_INDEX) return 600 * getPeak(13, 6);
  if (weekdayIndex > SATURDAY_INDEX) return 560 * getPeak(13.5, 5.5);
  return 280 * getPeak(13, 8) + 260 * getPeak(8, 1.6) + 300 * getPeak(17, 1.8);
}

/** Stores a count station with one month of traffic at `point`. */
export async function addSampleTraffic({ database }, { lat, lon }) {
  const id = `sample:${lat},${lon}`;
  const volumes = Array.from({ length: HOURS_PER_WEEK }, (_, weekHour) =>
    getSampleVolume(weekHour),
  );
  await upsertStations(database, SOURCE, [{ id, lat, lon }]);
  await upsertVolumes(database, [{ stationId: id, year: 2025, month: 9, volumes }]);
}
