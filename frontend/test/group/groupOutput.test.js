import { screen } from '@testing-library/react-native';
import { selectGroupView } from '../../src/store/live';
import { startFakeSocketServer } from '../support/fakeSocketServer';
import {
  emitFix,
  listSpeech,
  setUpDeviceClock,
  startDriving,
  waitForState,
} from '../support/groupDriving';
import {
  createParticipant,
  createPositionEvent,
  createPresenceEvent,
  createReportEvent,
  createSnapshotScript,
} from '../support/liveEvents';
import { getMapMarkers, getNativeProps, listRenderedPolylines } from '../support/mapsMock';
import { openScreen, renderApp, startServices } from '../support/renderApp';
import { drive, flushEvents, loseSignal, route, user } from './liveFixture';

const clock = setUpDeviceClock();
let server;
let services;

beforeEach(async () => {
  server = await startFakeSocketServer(createSnapshotScript());
});
afterEach(() => server.close());

function startDrive(options) {
  return startDriving(services, { route, drive, northM: 500, ...options });
}

describe('speech', () => {
  beforeEach(async () => {
    ({ services } = await startServices({ server, user }));
  });

  test('a report is silent until the car approaches it', async () => {
    server.script = createSnapshotScript({ events: [createReportEvent('police', 1500)] });

    await startDrive();

    expect(listSpeech(services, 'hazard')).toEqual([]);
  });

  test('two reports of one incident are spoken once on approach', async () => {
    const events = [createReportEvent('police', 1500), createReportEvent('police', 1540)];
    server.script = createSnapshotScript({ events });
    await startDrive({ northM: 900 });

    for (const northM of [1100, 1300]) {
      clock.advanceBy(10_000);
      emitFix(services, northM);
    }

    expect(listSpeech(services, 'hazard')).toEqual([expect.stringMatching(/^Police reported in/)]);
  });

  const splitEvent = () => createPositionEvent('jo', 300);
  const stoppedEvent = () => createPositionEvent('jo', 900, { isStopped: true });
  const fadedEvent = () => createPositionEvent('jo', 900, { isStopped: true, ageS: 240 });
  const leftEvent = () => createPresenceEvent([createParticipant('unknown', { hasLeft: true })]);

  test.each([
    ['lead', 'a split', splitEvent, ['The group has split. 1 car is falling behind.']],
    [null, 'a split', splitEvent, []],
    ['sweep', 'a stopped car', stoppedEvent, ['Jo has stopped, half a mile behind.']],
    ['sweep', 'a car without signal', fadedEvent, []],
    ['sweep', 'a car that leaves', leftEvent, ['A car has left the drive.']],
  ])('what the role %s hears of %s', async (role, _name, createEvent, expected) => {
    server.script = createSnapshotScript({ self: { role } });
    await startDrive({ northM: 1700 });

    server.replayEvents([createEvent(), createEvent()]);

    await flushEvents(services);
    expect(listSpeech(services, 'group')).toEqual(expected);
  });

  test('a regroup is announced to everyone', async () => {
    await startDrive();

    server.replayEvents([['drive:updated', { status: 'live', regroupStopId: route.stops[1].id }]]);

    await waitForState(services, (state) => selectGroupView(state).regroup);
    expect(listSpeech(services, 'group')).toEqual(['Regroup at Overlook.']);
  });
});

describe('on screen', () => {
  beforeEach(async () => {
    ({ services } = await renderApp({ server, user }));
    const events = [
      createPositionEvent('unknown', 300, { ageS: 240 }),
      createPositionEvent('jo', 1500),
    ];
    server.script = createSnapshotScript({ events });
    await startDrive({ northM: 1000 });
    await screen.findByText('1 ahead · 0 behind');
  });

  test('a car without signal is dimmed on the map', () => {
    expect(getMapMarkers().find(({ id }) => id === 'car:unknown').opacity).toBeLessThan(1);
  });

  test('a position does not render the route line again', async () => {
    const linePropsBefore = getNativeProps('polyline');

    server.replayEvents([createPositionEvent('unknown', 900)]);

    await screen.findByText('1 ahead · 1 behind');
    expect(linePropsBefore).not.toEqual([]);
    expect(listRenderedPolylines(linePropsBefore)).toEqual([]);
  });

  test('the Group screen lists the cars in road order', async () => {
    await openScreen('Group', { driveId: drive.id });

    const names = await screen.findAllByText(/^(Jo|You|Driver)$/);

    expect(names.map((name) => name.props.children)).toEqual(['Jo', 'You', 'Driver']);
  });

  test('the Group screen keeps "last seen" while this phone has no signal', async () => {
    await loseSignal(server, services);

    await openScreen('Group', { driveId: drive.id });

    expect(await screen.findByText('Last seen 4 min ago')).toBeOnTheScreen();
  });
});
