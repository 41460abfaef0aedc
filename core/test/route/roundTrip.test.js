import { returnToStart } from '../../src/route/editing.js';
import { getDistinctStops, getStopNumber } from '../../src/route/roundTrip.js';
import { createDraft } from '../support/drafts.js';

test('counts the start of a round trip once', () => {
  const { stops } = returnToStart(createDraft());

  expect(getDistinctStops(stops)).toEqual(stops.slice(0, 3));
});

test('counts the finish of a one-way route', () => {
  const { stops } = createDraft();

  expect(getDistinctStops(stops)).toEqual(stops);
});

test('gives the finish of a round trip the number of its start', () => {
  const { stops } = returnToStart(createDraft());

  expect(stops.map((stop) => getStopNumber(stops, stop.id))).toEqual([1, 2, 3, 1]);
});
