import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { createDraft } from '@cavalcade/core/test/support/drafts';
import { simulateDrive } from '@cavalcade/core/test/support/locations';
import { readLocationsFile, readRouteFile } from '../../src/importers/replayFiles.js';
import { createGpxFile, formatTrack } from '../support/gpxFiles.js';
import { setUpTemporaryFiles } from '../support/temporaryFiles.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/replay.js', import.meta.url));
const createFile = setUpTemporaryFiles();
const draft = createDraft();
const locations = simulateDrive(draft).map(({ lat, lon, timestampMs }) => ({
  lat,
  lon,
  timestampMs,
}));

function runReplay(...commandArguments) {
  return spawnSync(process.execPath, [SCRIPT_PATH, ...commandArguments], { encoding: 'utf8' });
}

test('prints one JSON event a line', async () => {
  const routePath = await createFile('route.json', JSON.stringify(draft));
  const locationsPath = await createFile('locations.json', JSON.stringify(locations));

  const { stdout } = runReplay(routePath, locationsPath);

  const types = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line).type);
  expect(types.join(' ')).toBe(
    'prompt prompt stopReached chime prompt chime prompt destinationSide stopReached arrived',
  );
});

test('fails with one line for a file that is not JSON', async () => {
  const routePath = await createFile('route.json', 'stops:\n  - Stowe\n');

  const result = runReplay(routePath, routePath);

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^.*route\.json: .*JSON\n$/),
  });
});

test('reads a route that has only stops with a geometry', async () => {
  const stops = draft.stops.map(({ lat, lon }) => ({ lat, lon }));
  const content = `\ufeff${JSON.stringify({ stops, geometry: draft.geometry })}`;

  const route = await readRouteFile(await createFile('route.json', content));

  expect(route.stops[1].progressM).toBeCloseTo(2000, -1);
});

test('reads the locations of a timed GPX track', async () => {
  const points = locations.map((location) => ({
    ...location,
    content: `<time>${new Date(location.timestampMs).toISOString()}</time>`,
  }));

  const actual = await readLocationsFile(
    await createFile('trace.gpx', createGpxFile(formatTrack([points]))),
  );

  expect(actual).toEqual(locations);
});

test('rejects an import that has no line', async () => {
  const filePath = await createFile('route.json', JSON.stringify({ ...draft, geometry: null }));

  await expect(readRouteFile(filePath)).rejects.toThrow('route.json: geometry');
});

test.each([
  ['an untimed track', createGpxFile(formatTrack([locations])), 'no track point has a <time>'],
  ['a location without a timestamp', '[{ "lat": 44, "lon": -72 }]', '0.timestampMs'],
  ['an object in place of an array', '{}', 'expected array'],
])('rejects %s', async (_name, content, expectedText) => {
  const filePath = await createFile('trace', content);

  await expect(readLocationsFile(filePath)).rejects.toThrow(expectedText);
});
