import { secondsInWeek } from 'date-fns/constants';
import { DEFAULT_LEAD_S, getRemindAt } from '../../src/reminder/reminderTime.js';

// The clocks of New York go forward at 2 AM on this day.
const EVENT = { startsAt: '2027-03-14T09:00-04:00', timeZone: 'America/New_York' };

test.each([
  ['2027-03-01T00:00Z', DEFAULT_LEAD_S, '2027-03-13T13:00:00.000Z'],
  ['2027-03-13T12:59Z', DEFAULT_LEAD_S, '2027-03-13T13:00:00.000Z'],
  ['2027-03-13T13:00Z', DEFAULT_LEAD_S, '2027-03-14T12:00:00.000Z'],
  ['2027-03-14T12:00Z', DEFAULT_LEAD_S, null],
  ['2027-03-01T00:00Z', secondsInWeek, '2027-03-07T13:00:00.000Z'],
  ['2027-03-10T00:00Z', secondsInWeek, '2027-03-13T13:00:00.000Z'],
])('at %s, a lead of %i s gives %s', (now, leadS, expected) => {
  expect(getRemindAt(EVENT, leadS, Date.parse(now))).toBe(expected);
});

test('counts back from 9 AM for an all-day event', () => {
  const event = { ...EVENT, startsAt: '2027-06-05T00:00-04:00', isAllDay: true };

  expect(getRemindAt(event, DEFAULT_LEAD_S, 0)).toBe('2027-06-04T13:00:00.000Z');
});
