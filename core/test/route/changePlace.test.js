import { changePlace } from '../../src/route/changePlace.js';
import { getAnnouncedStops } from '../../src/route/stops.js';
import { createDraft, createLeg, createPoint } from '../support/drafts.js';

const DINER = { name: 'Diner', ...createPoint(100, 25_000) };

/** Four stops, 10 km apart on a road that runs north. */
function createPlan({ isFixed }) {
  const stops = ['Start', 'Lunch', 'Fuel', 'Finish'].map((name, index) => ({
    id: name,
    name,
    dwellS: name === 'Lunch' ? 3600 : 0,
    ...createPoint(0, index * 10_000),
  }));
  const legs = stops.slice(1).map((stop, index) => createLeg([stops[index], stop], { isFixed }));
  return createDraft({ stops, legs });
}

function getNames(plan) {
  return getAnnouncedStops(plan.stops).map((stop) => stop.name);
}

test('keeps the order of the stops on planned roads', () => {
  const plan = changePlace(createPlan({ isFixed: false }), 'Lunch', DINER);

  expect(getNames(plan)).toEqual(['Start', 'Diner', 'Fuel', 'Finish']);
});

test('puts the stop where imported roads pass its new place', () => {
  const plan = changePlace(createPlan({ isFixed: true }), 'Lunch', DINER);

  expect(getNames(plan)).toEqual(['Start', 'Fuel', 'Diner', 'Finish']);
});

test('moves a stop along imported roads a second time', () => {
  const editedPlan = changePlace(createPlan({ isFixed: true }), 'Lunch', DINER);
  const { id } = editedPlan.stops.find(({ name }) => name === 'Diner');

  const plan = changePlace(editedPlan, id, { name: 'Pub', ...createPoint(100, 4000) });

  expect(getNames(plan)).toEqual(['Start', 'Pub', 'Fuel', 'Finish']);
});

test.each([false, true])('keeps the duration of the stop with isFixed %s', (isFixed) => {
  const plan = changePlace(createPlan({ isFixed }), 'Lunch', DINER);

  expect(plan.stops).toContainEqual(expect.objectContaining({ ...DINER, dwellS: 3600 }));
});
