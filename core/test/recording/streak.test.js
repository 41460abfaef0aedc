import { computeStreak } from '../../src/recording/streak.js';

test.each([
  ['is 0 without drives', [], 0],
  ['counts consecutive days up to today', ['2027-03-01', '2027-02-28', '2027-02-27'], 3],
  ['holds until the end of today', ['2027-02-28', '2027-02-27'], 2],
  ['is 0 once a whole day is missed', ['2027-02-27', '2027-02-26'], 0],
  ['restarts after a missed day', ['2027-03-01', '2027-02-27', '2027-02-26'], 1],
  ['counts a drive dated tomorrow in another zone', ['2027-03-02', '2027-03-01'], 2],
  ['ignores a drive dated far in the future', ['2031-01-01', '2027-03-01'], 1],
])('the streak %s', (_name, driveDates, expected) => {
  expect(computeStreak(driveDates, '2027-03-01').streakDays).toBe(expected);
});
