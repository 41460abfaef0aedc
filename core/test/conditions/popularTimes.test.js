import {
  buildHeatmap,
  findQuietestWindow,
  HOURS_PER_WEEK,
} from '../../src/conditions/popularTimes.js';

/** A week of `volume` vehicles an hour, except at the hours of the week in `overrides`. */
function createWeek(volume, overrides) {
  return Object.assign(Array(HOURS_PER_WEEK).fill(volume), overrides);
}

test('a busy station weighs no more than a quiet one', () => {
  const [monday] = buildHeatmap([[createWeek(5000, { 8: 0 })], [createWeek(50, { 9: 0 })]]);

  expect(monday.slice(7, 10)).toEqual([1, 0.5, 0.5]);
});

test('an hour that one month lacks takes the value of the other months', () => {
  const [monday] = buildHeatmap([[createWeek(100, { 8: null }), createWeek(100)]]);

  expect(monday[8]).toBe(1);
});

test.each([
  ['the night', { 1: 0, 2: 0, 3: 0 }],
  ['uncounted hours', { 9: null, 10: null, 11: null }],
])('the quietest window ignores %s', (_description, overrides) => {
  const heatmap = buildHeatmap([[createWeek(100, { ...overrides, 34: 50, 35: 50, 36: 50 })]]);

  expect(findQuietestWindow(heatmap)).toEqual({ weekdayIndex: 1, startHour: 10, endHour: 13 });
});

test('a week without counts has no quietest window', () => {
  expect(findQuietestWindow(buildHeatmap([[createWeek(null)]]))).toBeNull();
});
