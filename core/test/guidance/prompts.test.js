import { replayLocations } from '../../src/guidance/replay.js';
import { GuidanceSession } from '../support/guidanceSession.js';
import { simulateDrive } from '../support/locations.js';
import { filterByType } from '../support/replay.js';
import { createRoute, createStraightRoute } from '../support/routes.js';
import { createSessionAt, createStopsRoute, createTurnRoute, expectNear } from './fixtures.js';

const route = createTurnRoute();
const townRoute = createRoute([
  [0, 0],
  [0, 2000, { turn: 'right' }],
  [100, 2000, { turn: 'left' }],
  [100, 2100, { turn: 'sharpRight' }],
  [2000, 1000],
]);
const earlyTurnRoute = createRoute([
  [0, 0],
  [0, 150, { turn: 'right' }],
  [1000, 150],
]);

function replayPrompts(drivenRoute, driveOptions, settings) {
  const effects = replayLocations(drivenRoute, simulateDrive(drivenRoute, driveOptions), settings);
  return filterByType(effects, 'prompt', 'maneuver');
}

function describePrompt({ stage, maneuver, thenManeuver }) {
  return [stage, maneuver.modifier, thenManeuver?.modifier].filter(Boolean).join(' ');
}

describe('turn prompts', () => {
  test('come twice for each turn', () => {
    const expected = ['advance right', 'imminent right', 'advance left', 'imminent left'];

    expect(replayPrompts(route).map(describePrompt)).toEqual(expected);
  });

  test.each([10, 30])('come about 7 s before the turn at %i m/s', (speedMps) => {
    const [, imminentPrompt] = replayPrompts(route, { speedMps });

    expectNear(imminentPrompt.distanceM / speedMps, 6.5, 0.6);
  });

  test('come 2 s earlier in headset mode', () => {
    const [speakerPrompt] = replayPrompts(route);
    const [headsetPrompt] = replayPrompts(route, {}, { isHeadsetMode: true });

    expect(speakerPrompt.timestampMs - headsetPrompt.timestampMs).toBe(2000);
  });

  test('merge two turns that are under 10 s apart', () => {
    const jogRoute = createRoute([
      [0, 0],
      [0, 2000, { turn: 'right' }],
      [150, 2000, { turn: 'left' }],
      [150, 4000],
    ]);

    const prompts = replayPrompts(jogRoute);

    expect(prompts.map(describePrompt)).toEqual(['advance right left', 'imminent right left']);
  });

  test('name the third of three close turns', () => {
    const prompts = replayPrompts(townRoute);

    expect(describePrompt(prompts.at(-1))).toBe('imminent left sharpRight');
  });

  test('are not repeated while the car waits at the junction', () => {
    const session = createSessionAt(route, 1980);

    const effects = session.parkAt([0, 1980], 90, 10);

    expect(filterByType(effects, 'prompt')).toEqual([]);
  });
});

describe('the turn chime', () => {
  test.each([1, 2, 5])('plays 3 s before each prompt with a fix every %i s', (intervalS) => {
    const effects = replayLocations(route, simulateDrive(route, { intervalS }));

    const expected = filterByType(effects, 'prompt', 'maneuver').map(
      (prompt) => prompt.timestampMs - 3000,
    );
    expect(filterByType(effects, 'chime').map((chime) => chime.timestampMs)).toEqual(expected);
    expect(expected).toHaveLength(4);
  });

  test.each([
    ['three close turns', townRoute, 3],
    ['a turn just after the start', earlyTurnRoute, 1],
  ])('plays 3 s before each prompt of %s', (_name, drivenRoute, promptCount) => {
    const effects = replayLocations(drivenRoute, simulateDrive(drivenRoute));

    const chimes = filterByType(effects, 'chime');
    const leadsMs = filterByType(effects, 'prompt', 'maneuver').map(
      (prompt, index) => prompt.timestampMs - chimes[index].timestampMs,
    );
    expect(leadsMs).toEqual(Array(promptCount).fill(3000));
  });

  test('acceptance check 11: it does not play once chimes are turned off', () => {
    const session = createSessionAt(route, 500);
    session.dispatchEvent('settingsChanged', { settings: { chimesOn: false } });

    const effects = session.driveRoute(500, 2500);

    expect(filterByType(effects, 'chime')).toEqual([]);
  });

  test('does not change the prompts when it is off', () => {
    expect(replayPrompts(route, {}, { chimesOn: false })).toEqual(replayPrompts(route));
  });
});

describe('a batch of fixes', () => {
  const locations = simulateDrive(route, { startM: 1000, endM: 1900, intervalS: 5 });

  test('is applied in timestamp order', () => {
    const effects = createSessionAt(route, 980).sendBatch(locations);

    const latitudes = filterByType(effects, 'location').map(({ location }) => location.lat);
    expect(latitudes).toEqual(locations.map((location) => location.lat));
  });

  test('gives only the current prompt', () => {
    const effects = createSessionAt(route, 980).sendBatch(locations);

    expect(filterByType(effects, 'prompt').map(describePrompt)).toEqual(['imminent right']);
  });

  test.each([0, 60, 120, 180])('of 10 s never hides a turn, with a phase of %i m', (phaseM) => {
    const session = createSessionAt(route, 980 + phaseM);

    for (let startM = 1000 + phaseM; startM < 2000; startM += 200) {
      session.sendBatch(simulateDrive(route, { startM, endM: startM + 180 }));
    }

    const prompt = session.getEffects('prompt', 'maneuver').at(-1);
    expect(prompt.stage).toBe('imminent');
    expect(prompt.distanceM).toBeGreaterThan(50);
  });

  test('plays no falling chime for a departure that is already over', () => {
    const detour = simulateDrive(route, { startM: 500, endM: 700, offsetM: 60 });
    const startMs = detour.at(-1).timestampMs + 1000;
    const batch = [...detour, ...simulateDrive(route, { startM: 720, endM: 900, startMs })];

    const effects = createSessionAt(route, 480).sendBatch(batch);

    const types = effects.map((effect) => effect.type).filter((type) => type !== 'location');
    expect(types).toEqual(['offRoute', 'onRoute']);
  });
});

test('the opening prompt names a turn that comes just after the start', () => {
  const [prompt] = createSessionAt(earlyTurnRoute, 20).getEffects('prompt', 'depart');

  expect(prompt.thenManeuver.modifier).toBe('right');
});

test('a stop is announced once before it is reached', () => {
  const session = createSessionAt(createStopsRoute(), 2900);

  expect(session.getEffects('prompt', 'stopAhead')).toMatchObject([{ stop: { name: 'Coffee' } }]);
});

test('each coverage gap is announced once before it begins', () => {
  const coverageGaps = [
    { startM: 3000, endM: 5000 },
    { startM: 8000, endM: 8500 },
  ];
  const session = new GuidanceSession(createStraightRoute({ lengthM: 10_000, coverageGaps }));

  session.driveRoute(0, 10_000);

  expect(session.getEffects('prompt', 'coverageGap')).toMatchObject([
    { lengthM: 2000, distanceM: expect.closeTo(1500, -2) },
    { lengthM: 500, distanceM: expect.closeTo(1500, -2) },
  ]);
});
