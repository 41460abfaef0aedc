import { HOURS_PER_DAY, HOURS_PER_WEEK } from '@cavalcade/core/conditions/popularTimes';
import { groupItems } from '@cavalcade/core/groupItems';
import { sumValues } from '@cavalcade/core/sums';

// A series is one month of one station's counts for one direction, lane and part of the hour.

const COMBINED_DIRECTIONS = [0, 9];
const COMBINED_LANE = 0;

export function getSeriesKey({ stationId, year, month, direction, lane, timeIncrement }) {
  return [stationId, year, month, direction, lane, timeIncrement].join('|');
}

export function createSeries({ stationId, year, month, direction, lane, timeIncrement }) {
  return {
    stationId,
    year,
    month,
    direction,
    lane,
    timeIncrement,
    days: new Set(),
    totals: new Uint32Array(HOURS_PER_WEEK),
    sampleCounts: new Uint8Array(HOURS_PER_WEEK),
  };
}

export function addDailyCounts(series, { day, weekdayIndex, counts }) {
  series.days.add(day);
  counts.forEach((count, hour) => {
    if (count === null) return;
    series.totals[weekdayIndex * HOURS_PER_DAY + hour] += count;
    series.sampleCounts[weekdayIndex * HOURS_PER_DAY + hour] += 1;
  });
}

/** In each group of `seriesList`, keeps the series that are totals, or all if there is none. */
function preferTotals(seriesList, getGroupKey, isTotal) {
  return [...groupItems(seriesList, getGroupKey).values()].flatMap((group) =>
    group.some(isTotal) ? group.filter(isTotal) : group,
  );
}

/** A station may report a total beside its parts. Adding both would count each vehicle twice. */
function removeOverlaps(seriesList) {
  const hourlySeries = preferTotals(
    seriesList,
    ({ direction, lane }) => `${direction}|${lane}`,
    ({ timeIncrement }) => timeIncrement === '',
  );
  const laneSeries = preferTotals(
    hourlySeries,
    ({ direction }) => direction,
    ({ lane }) => lane === COMBINED_LANE,
  );
  return preferTotals(
    laneSeries,
    ({ stationId }) => stationId,
    ({ direction }) => COMBINED_DIRECTIONS.includes(direction),
  );
}

/** An hour that one lane lacks is unknown: the sum of the other lanes would read as a quiet road. */
function sumMeanVolumes(seriesList) {
  return Array.from({ length: HOURS_PER_WEEK }, (_, index) => {
    if (seriesList.some((series) => series.sampleCounts[index] === 0)) return null;
    return sumValues(seriesList, (series) => series.totals[index] / series.sampleCounts[index]);
  });
}

/** `{ stationId, year, month, volumes }` for each station and month in `seriesList`. */
export function combineSeries(seriesList) {
  const groups = groupItems(seriesList, ({ stationId, year, month }) =>
    [stationId, year, month].join('|'),
  );
  return [...groups.values()].map((group) => {
    const [{ stationId, year, month }] = group;
    return { stationId, year, month, volumes: sumMeanVolumes(removeOverlaps(group)) };
  });
}
