import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createDraft } from '@cavalcade/core/test/support/drafts';
import { simulateDrive } from '@cavalcade/core/test/support/locations';
import { readLocationsFile, readRouteFile } from '../../src/importers/replayFiles.js';
import { createGpxFile, writeTrack } from '../support/gpxFiles.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/replay.js', import.meta.url));
const directory = mkdtempSync(join(tmpdir(), 'cavalcade-replay-'));
const draft = createDraft();
const locations = simulateDrive(draft).map(({ lat, lon, timestampMs }) => ({
  lat,
  lon,
  timestampMs,
}));

afterAll(() => rmSync(directory, { recursive: true }));

function writeInput(fileName, content) {
  const filePath = join(directory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

function runReplay(...commandArguments) {
  return spawnSync(process.execPath, [SCRIPT_PATH, ...commandArguments], { encoding: 'utf8' });
}

test('prints one JSON event a line', () => {
  const routePath = writeInput('route.json', JSON.stringify(draft));
  const locationsPath = writeInput('locations.json', JSON.stringify(locations));

  const { stdout } = runReplay(routePath, locationsPath);

  const types = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line).type);
  expect(types.join(' ')).toBe(
    'prompt prompt stopReached chime prompt chime prompt destinationSide stopReached arrived',
  );
});

test('fails with one line for a file that is not JSON', () => {
  const routePath = writeInput('route.json', 'stops:\n  - Stowe\n');

  const result = runReplay(routePath, routePath);

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^.*route\.json: .*JSON\n$/),
  });
});

test('reads a route that has only stops with a geometry', async () => {
  const stops = draft.stops.map(({ lat, lon }) => ({ lat, lon }));
  const content = `\ufeff${JSON.stringify({ stops, geometry: draft.geometry })}`;

  const route = await readRouteFile(writeInput('route.json', content));

  expect(route.stops[1].progressM).toBeCloseTo(2000, -1);
});

test('reads the locations of a timed GPX track', async () => {
  const points = locations.map((location) => ({
    ...location,
    content: `<time>${new Date(location.timestampMs).toISOString()}</time>`,
  }));

  const actual = await readLocationsFile(
    writeInput('trace.gpx', createGpxFile(writeTrack([points]))),
  );

  expect(actual).toEqual(locations);
});

test('rejects an import that has no line', async () => {
  const filePath = writeInput('route.json', JSON.stringify({ ...draft, geometry: null }));

  await expect(readRouteFile(filePath)).rejects.toThrow('route.json: geometry');
});

test.each([
  ['an untimed track', createGpxFile(writeTrack([locations])), 'no track point has a <time>'],
  ['a location without a timestamp', '[{ "lat": 44, "lon": -72 }]', '0.timestampMs'],
  ['an object in place of an array', '{}', 'expected array'],
])('rejects %s', async (_name, content, expectedText) => {
  await expect(readLocationsFile(writeInput('trace', content))).rejects.toThrow(expectedText);
});
