import { jest } from '@jest/globals';
import { formatDateTime, formatTime, getLocalDate } from '../../src/text/dateTime.js';
import { formatDistance, formatDuration, formatTemperature } from '../../src/text/format.js';

test.each([
  [244, 'imperial', '800 ft'],
  [644, 'imperial', '0.4 mi'],
  [69_200, 'imperial', '43 mi'],
  [424, 'metric', '420 m'],
  [990, 'metric', '1 km'],
  [9960, 'metric', '10 km'],
])('formats %d m in %s units as %s', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});

test.each([
  [10, '1 min'],
  [3590, '1 h'],
  [4500, '1 h 15 min'],
])('formats %d s as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test('shows no sign on a temperature that rounds to zero', () => {
  expect(formatTemperature(-0.2, 'metric')).toBe('0°');
});

test('formats a time in the given zone', () => {
  expect(formatDateTime('2027-10-10T12:00:00Z', 'America/New_York')).toBe('Sun, Oct 10 · 8:00 AM');
});

test('takes the calendar date from the given zone', () => {
  expect(getLocalDate('2027-10-10T12:00:00Z', 'Pacific/Auckland')).toBe('2027-10-11');
});

describe('on a device that enters another time zone', () => {
  const { DateTimeFormat } = Intl;

  function setDeviceTimeZone(timeZone) {
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (locale, options) => new DateTimeFormat(locale, { ...options, timeZone }),
      );
  }

  afterEach(() => jest.restoreAllMocks());

  test('formats a time in the new zone', () => {
    setDeviceTimeZone('America/New_York');
    formatTime('2027-10-10T12:00:00Z');

    setDeviceTimeZone('America/Chicago');

    expect(formatTime('2027-10-10T12:00:00Z')).toBe('7:00 AM');
  });
});
