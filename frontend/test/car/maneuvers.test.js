import { MANEUVER_MODIFIERS, MANEUVER_TYPES } from '@cavalcade/core/schemas/route';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import {
  ForkType,
  ManeuverType,
  OffRampType,
  TrafficSide,
  TurnType,
} from '@iternio/react-native-auto-play';
import { convertSteps } from '../../src/car/autoPlay/maneuvers';
import { getStepIcon } from '../../src/car/view/stepIcons';

jest.mock('react-native-nitro-modules', () => require('./fakeHeadUnit'));

function createStep(overrides) {
  const estimate = { distance: { value: 500, unit: 'm' }, durationS: 25 };
  return { icon: 'arrow-up', text: 'Lake Road', color: 'navy', estimate, ...overrides };
}

test('every maneuver has an icon in the font', () => {
  const iconNames = MANEUVER_TYPES.flatMap((type) =>
    MANEUVER_MODIFIERS.map((modifier) => getStepIcon({ maneuver: { type, modifier } })),
  );

  expect(iconNames.filter((name) => !MaterialCommunityIcons.glyphMap[name])).toEqual([]);
});

test.each([
  [-10, 'arrow-up'],
  [80, 'arrow-right'],
  [-50, 'arrow-top-left'],
  [180, 'arrow-down'],
  [-180, 'arrow-down'],
])('a target at %d degrees gets the icon %s', (rotationDeg, expected) => {
  expect(getStepIcon({ icon: 'arrow-up', rotationDeg })).toBe(expected);
});

test.each([
  [{ type: 'turn', modifier: 'sharpLeft' }, { turnType: TurnType.SharpLeft }],
  [{ type: 'uTurn', modifier: 'straight' }, { turnType: TurnType.UTurnLeft }],
  [{ type: 'fork', modifier: 'slightRight' }, { forkType: ForkType.Right }],
  [{ type: 'fork', modifier: 'straight' }, { maneuverType: ManeuverType.Straight }],
  [{ type: 'offRamp', modifier: 'left' }, { offRampType: OffRampType.SlightLeft }],
  [
    { type: 'roundabout', modifier: 'left', exitNumber: 2, isClockwise: true },
    { maneuverType: ManeuverType.Roundabout, exitNumber: 2, trafficSide: TrafficSide.Left },
  ],
])('classifies %j for the instrument cluster', (maneuver, expected) => {
  expect(convertSteps([createStep({ maneuver })])).toMatchObject([expected]);
});

test('a maneuver keeps its id while its distance changes', () => {
  const estimate = { distance: { value: 90, unit: 'm' }, durationS: 4 };

  const [near] = convertSteps([createStep({ estimate })]);

  expect(near.id).toBe(convertSteps([createStep()])[0].id);
});

test('a maneuver gets a new id when another joins it', () => {
  const [first] = convertSteps([createStep(), createStep({ text: 'Mill Lane' })]);

  expect(first.id).not.toBe(convertSteps([createStep()])[0].id);
});
