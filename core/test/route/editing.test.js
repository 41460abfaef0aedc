import fc from 'fast-check';
import { decodeLine } from '../../src/geometry/line.js';
import { assembleDraft } from '../../src/route/assembleDraft.js';
import {
  addShapingPoint,
  appendDraft,
  appendStop,
  changeRouting,
  insertStop,
  moveStop,
  removeStop,
  reorderStops,
  returnToStart,
  reversePlan,
  updateStop,
} from '../../src/route/editing.js';
import { createDraft, createLeg, createPoint } from '../support/drafts.js';

/** Stops A to D, 10 km apart on a road that runs north. */
function createPlan({ isFixed = false } = {}) {
  const stops = [...'ABCD'].map((name, index) => ({
    id: name,
    name,
    ...createPoint(0, index * 10_000),
  }));
  const legs = stops.slice(1).map((stop, index) => createLeg([stops[index], stop], { isFixed }));
  return createDraft({ stops, legs });
}

const getNames = (plan) =>
  plan.stops.map((stop) => (stop.isShapingPoint ? '.' : stop.name)).join('');
const getKeptLegs = (plan) => plan.legs.map(Boolean);

function getKeptLengthKm(plan) {
  const lengthsM = plan.legs.filter(Boolean).map((leg) => decodeLine(leg.geometry).lengthM);
  return Math.round(lengthsM.reduce((sum, lengthM) => sum + lengthM, 0) / 1000);
}

test('renames the finish of a round trip with its start', () => {
  const plan = updateStop(returnToStart(createPlan()), 'A', { name: 'Z' });

  expect(getNames(plan)).toBe('ZBCDZ');
});

test('moves the finish of a round trip with its start', () => {
  const point = createPoint(5000, 0);

  const plan = moveStop(returnToStart(createPlan()), 'A', point);

  expect(plan.stops.at(-1)).toMatchObject(point);
});

test.each([
  ['its start is removed', (plan) => removeStop(plan, 'A'), 'BCDB'],
  ['its start is moved later', (plan) => reorderStops(plan, 0, 1), 'BACDB'],
  ['its last stop is moved first', (plan) => reorderStops(plan, 3, 0), 'DABCD'],
  ['two other stops are swapped', (plan) => reorderStops(plan, 1, 2), 'ACBDA'],
  ['every other stop is removed', (plan) => [...'BCD'].reduce(removeStop, plan), 'A'],
  ['all but its last stop are removed', (plan) => [...'ABC'].reduce(removeStop, plan), 'D'],
])('leaves no former finish in a round trip when %s', (_name, editPlan, expected) => {
  expect(getNames(editPlan(returnToStart(createPlan())))).toBe(expected);
});

test('keeps the notes of the start when a round trip is reversed', () => {
  const plan = updateStop(returnToStart(createPlan()), 'A', { notes: 'Park behind the inn' });

  expect(reversePlan(plan).stops[0].notes).toBe('Park behind the inn');
});

test('keeps every leg when a stop is appended', () => {
  expect(getKeptLegs(appendStop(createPlan(), createPoint(500, 40_000)))).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test('clears only the legs beside a moved stop', () => {
  expect(getKeptLegs(moveStop(createPlan(), 'B', createPoint(500, 10_000)))).toEqual([
    false,
    false,
    true,
  ]);
});

test('keeps every leg when a stop is renamed', () => {
  expect(getKeptLegs(updateStop(createPlan(), 'B', { name: 'Lunch' }))).toEqual([true, true, true]);
});

test('inserts a stop into the nearest leg', () => {
  expect(getNames(insertStop(createPlan(), { name: 'X', ...createPoint(900, 14_000) }))).toBe(
    'ABXCD',
  );
});

test.each([
  ['moved', (plan) => moveStop(plan, 'B', createPoint(500, 10_000))],
  ['removed', (plan) => removeStop(plan, 'B')],
  ['inserted', (plan) => insertStop(plan, createPoint(500, 15_000))],
])('keeps imported roads more than 2 km from a stop that is %s', (_name, editPlan) => {
  expect(getKeptLengthKm(editPlan(createPlan({ isFixed: true })))).toBe(26);
});

test('removes the shaping points that led to a removed finish', () => {
  const plan = addShapingPoint(createPlan(), createPoint(0, 25_000));

  expect(getNames(removeStop(plan, 'D'))).toBe('ABC');
});

test('keeps a shaping point only between stops that stay consecutive', () => {
  const plan = [5000, 25_000]
    .map((northM) => createPoint(0, northM))
    .reduce(addShapingPoint, createPlan());

  expect(getNames(reorderStops(plan, 3, 2))).toBe('A.BDC');
});

test('reverses the order of the stops', () => {
  expect(getNames(reversePlan(createPlan()))).toBe('DCBA');
});

test('keeps imported legs when the mode changes', () => {
  expect(getKeptLegs(changeRouting(createPlan({ isFixed: true }), { mode: 'scenic' }))).toEqual([
    true,
    true,
    true,
  ]);
});

test('adds a road before the finish of a round trip', () => {
  const plan = appendDraft(returnToStart(createPlan()), createDraft());

  expect(plan.stops.slice(-2).map((stop) => stop.name)).toEqual(['Lakeside', 'A']);
});

test('leaves the turn in place wherever a shaping point is added', () => {
  const draft = createDraft();
  const property = fc.property(fc.nat(2500), fc.nat(4500), (eastM, northM) => {
    const actual = assembleDraft(addShapingPoint(draft, createPoint(eastM, northM)));

    expect(actual.maneuvers[1].progressM).toBeCloseTo(draft.maneuvers[1].progressM, 0);
  });

  fc.assert(property, { seed: 1 });
});
