import { jest } from '@jest/globals';
import {
  fromLocalDateTime,
  getDaysUntilStart,
  getNextWeeklyOccurrence,
  toLocalDateTime,
} from '../../src/drive/schedule.js';

describe.each([
  ['2027-10-10T08:00', 'America/New_York', '2027-10-10T12:00:00.000Z'],
  ['2027-03-14T03:30', 'America/New_York', '2027-03-14T07:30:00.000Z'],
  ['2027-11-07T05:00', 'America/New_York', '2027-11-07T10:00:00.000Z'],
  ['2027-10-02T20:00', 'Australia/Adelaide', '2027-10-02T10:30:00.000Z'],
  ['2027-01-01T00:15', 'Pacific/Auckland', '2026-12-31T11:15:00.000Z'],
  ['2027-06-01T12:05', 'Asia/Dubai', '2027-06-01T08:05:00.000Z'],
])('%s in %s', (localDateTime, timeZone, instant) => {
  test(`is the instant ${instant}`, () => {
    expect(fromLocalDateTime(localDateTime, timeZone).toISOString()).toBe(instant);
  });

  test('is recovered from its instant', () => {
    expect(toLocalDateTime(instant, timeZone)).toBe(localDateTime);
  });
});

describe('on a device that formats in 24-hour time', () => {
  afterEach(() => jest.restoreAllMocks());

  test('an afternoon stays in the afternoon', () => {
    const { DateTimeFormat } = Intl;
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h23' }),
      );

    expect(toLocalDateTime('2027-10-10T12:30:00Z', 'Europe/Berlin')).toBe('2027-10-10T14:30');
  });
});

test.each([
  ['2027-10-01T12:00', '2027-10-17T08:00'],
  ['2027-10-17T07:00', '2027-10-17T08:00'],
  ['2027-11-07T09:00', '2027-11-14T08:00'],
])('at %s a Sunday drive repeats on %s', (localNow, expected) => {
  expect(getNextWeeklyOccurrence('2027-10-10T08:00', localNow)).toBe(expected);
});

test('counts days by the calendar of the meeting place', () => {
  const drive = { startsAt: '2027-10-10T12:00:00Z', timeZone: 'America/New_York' };

  expect(getDaysUntilStart(drive, Date.parse('2027-10-10T02:00:00Z'))).toBe(1);
});
