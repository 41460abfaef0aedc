import {
  createGpxFile,
  spreadPoints,
  formatTrack,
  formatWaypoints,
} from '@cavalcade/backend/test/support/gpxFiles';
import { encodePolyline } from '@cavalcade/core/geometry/polyline';
import { MAX_GPX_BYTES } from '@cavalcade/core/schemas/import';
import { createDraft, createPoint } from '@cavalcade/core/test/support/drafts';
import { screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { selectPlannerDraft } from '../../src/store/planner';
import { fillField, pressControl } from '../support/controls';
import { getMapLines } from '../support/mapsMock';
import { setUpRealServer } from '../support/realServer';
import { renderApp } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const VALLEY_POINTS = spreadPoints([createPoint(0, 0), createPoint(0, 4000)], 40);
const RIDGE_POINTS = spreadPoints([createPoint(0, 4000), createPoint(6000, 4000)], 60);
const VALLEY_TRACK = formatTrack([VALLEY_POINTS], 'Valley day');
const server = setUpRealServer({ hasRegion: true });
let user;

beforeAll(async () => {
  user = await server.createUser();
});

function writeCacheFile(name, text) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  return file.uri;
}

function openImportScreen(params) {
  return renderApp({ server, user, screenName: 'Import', params });
}

async function chooseFile(content, size = content.length) {
  const asset = { name: 'tour.gpx', size, uri: writeCacheFile('tour.gpx', String(content)) };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  await pressControl('Choose a GPX file');
}

describe('importing a file', () => {
  test('opens its roads in the planner', async () => {
    const { services } = await openImportScreen();

    await chooseFile(createGpxFile(VALLEY_TRACK));
    await pressControl('Open in planner');

    await screen.findByRole('button', { name: 'Save route' });
    expect(selectPlannerDraft(services.store.getState())).toMatchObject({
      distanceM: 4000,
      legs: [{ isFixed: true }],
    });
  });

  test('marks a stretch without a road on the map', async () => {
    const fieldPoints = spreadPoints([createPoint(0, 4000), createPoint(-1600, 4000)], 20);
    await openImportScreen();

    await chooseFile(createGpxFile(formatTrack([VALLEY_POINTS, fieldPoints])));

    await screen.findByText('1 mi kept as drawn');
    expect(getMapLines().filter((line) => line.isDashed)).toHaveLength(1);
  });

  test('names a waypoint that was left out', async () => {
    await openImportScreen();

    await chooseFile(
      createGpxFile(
        formatWaypoints([{ ...createPoint(9000, 0), name: 'Far Hotel' }]),
        VALLEY_TRACK,
      ),
    );

    expect(await screen.findByText(/Far Hotel\sIt isn’t on this route/)).toBeOnTheScreen();
  });

  test('shows the day that the user chooses', async () => {
    await openImportScreen();
    await chooseFile(createGpxFile(VALLEY_TRACK, formatTrack([RIDGE_POINTS], 'Ridge day')));

    await pressControl('Whole trip');
    await pressControl('Ridge day');

    expect(await screen.findByRole('heading', { name: 'Ridge day' })).toBeOnTheScreen();
  });

  test('says that a file is cut off', async () => {
    await openImportScreen();

    await chooseFile(createGpxFile(VALLEY_TRACK).subarray(0, 500));

    expect(await screen.findByText(/This file is cut off/)).toBeOnTheScreen();
  });

  test('refuses a file over 10 MB by its size alone', async () => {
    await openImportScreen();

    await chooseFile('', MAX_GPX_BYTES + 1);

    expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  });

  test('retries the same file once the signal is back', async () => {
    const { network } = await openImportScreen();
    network.isOnline = false;
    await chooseFile(createGpxFile(VALLEY_TRACK));
    await screen.findByText(/can’t be reached/);

    network.isOnline = true;
    await pressControl('Retry');

    expect(await screen.findByRole('heading', { name: 'Valley day' })).toBeOnTheScreen();
  });
});

describe('importing a link', () => {
  test.each(['Roads were recalculated', '2 stops were found by their names'])(
    'says "%s"',
    async (text) => {
      getStringAsync.mockResolvedValue(
        'Sunday: https://www.google.com/maps/dir/Millbrook/Fairview',
      );
      await openImportScreen();

      await pressControl('Paste link');

      expect(await screen.findByText(text)).toBeOnTheScreen();
    },
  );

  test('keeps the text of a link that could not be read', async () => {
    await openImportScreen();

    await fillField('Link', 'https://club.example/sunday');
    await pressControl('Read link');

    await screen.findByText("This link couldn't be read");
    expect(screen.getByLabelText('Link')).toHaveDisplayValue('https://club.example/sunday');
  });
});

test('Save as route previews a recording on its roads', async () => {
  const recording = await user.client.post('/recordings', {
    track: encodePolyline(RIDGE_POINTS),
    startedAt: '2026-10-10T12:00:00Z',
    endedAt: '2026-10-10T12:10:00Z',
  });

  await openImportScreen({ recordingId: recording.id });

  expect(await screen.findByText('Same roads, with turn-by-turn')).toBeOnTheScreen();
});

describe('exporting a route', () => {
  async function shareFromMenu(label) {
    const route = await user.client.post('/routes', { title: 'Lakes', ...createDraft() });
    await renderApp({ server, user, screenName: 'RouteDetail', params: { routeId: route.id } });
    shareAsync.mockClear();
    await pressControl('More options');
    await pressControl(label);
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const file = new File(shareAsync.mock.calls[0][0]);
    return { name: file.name, text: await file.text() };
  }

  test('shares its GPX file', async () => {
    const file = await shareFromMenu('Export GPX');

    expect(file).toEqual({
      name: 'Lakes.gpx',
      text: expect.stringContaining('<name>Overlook</name>'),
    });
  });

  test('shares its route sheet as a PDF', async () => {
    printToFileAsync.mockImplementation(async ({ html }) => ({
      uri: writeCacheFile('print.pdf', html),
    }));

    const file = await shareFromMenu('Route sheet');

    expect(file).toEqual({
      name: 'Lakes.pdf',
      text: expect.stringContaining('Turn right onto Lake Road'),
    });
  });
});
