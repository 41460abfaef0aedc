// A week is an array of 168 hourly values from Monday 00:00. Null means that nothing was counted.

import { getMean } from '../sums.js';

export const HOURS_PER_DAY = 24;
const DAYS_PER_WEEK = 7;
export const HOURS_PER_WEEK = DAYS_PER_WEEK * HOURS_PER_DAY;
/** The hours in which people drive for pleasure. `endHour` is exclusive. */
export const DAYTIME = { startHour: 6, endHour: 21 };
const WINDOW_HOUR_COUNT = 3;

function averageWeeks(weeks) {
  return Array.from({ length: HOURS_PER_WEEK }, (_, index) => {
    const values = weeks.map((week) => week[index]).filter((value) => value !== null);
    return values.length > 0 ? getMean(values) : null;
  });
}

function scaleToPeak(week) {
  const peak = Math.max(...week) || 1;
  return week.map((value) => (value === null ? null : value / peak));
}

/**
 * Traffic by weekday (Monday first) and hour, from 0 to 1 at the busiest. `weeksByStation` holds a
 * list of weeks for each station. Stations weigh the same, so a freeway does not hide a back road.
 */
export function buildHeatmap(weeksByStation) {
  const stationWeeks = weeksByStation.map((weeks) => scaleToPeak(averageWeeks(weeks)));
  const week = scaleToPeak(averageWeeks(stationWeeks));
  return Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) =>
    week.slice(weekdayIndex * HOURS_PER_DAY, (weekdayIndex + 1) * HOURS_PER_DAY),
  );
}

/** The fully counted daytime `{ weekdayIndex, startHour, endHour }` of `heatmap` with least traffic, or null. */
export function findQuietestWindow(heatmap) {
  let quietestWindow = null;
  let lowestLevel = Infinity;
  heatmap.forEach((levels, weekdayIndex) => {
    const lastStartHour = DAYTIME.endHour - WINDOW_HOUR_COUNT;
    for (let startHour = DAYTIME.startHour; startHour <= lastStartHour; startHour++) {
      const endHour = startHour + WINDOW_HOUR_COUNT;
      const windowLevels = levels.slice(startHour, endHour);
      if (windowLevels.includes(null) || getMean(windowLevels) >= lowestLevel) continue;
      lowestLevel = getMean(windowLevels);
      quietestWindow = { weekdayIndex, startHour, endHour };
    }
  });
  return quietestWindow;
}
