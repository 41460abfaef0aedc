import { encodePolyline } from '@cavalcade/core/geometry/polyline';
import { replayLocations } from '@cavalcade/core/guidance/replay';
import { createDraftFromLine } from '@cavalcade/core/route/lineDraft';
import { filterByType } from '@cavalcade/core/test/support/replay';
import { readLocationsFile } from '../../src/importers/replayFiles.js';
import { getDatasetPath } from '../support/datasets.js';

const TRACE_NAMES = ['macgps-210km', 'nl-1hz', 'uk-garmin-xt', 'visnjan-car'];

describe.each(TRACE_NAMES)('the recording %s, followed as its own route', (name) => {
  let effects;

  beforeAll(async () => {
    const locations = await readLocationsFile(getDatasetPath(`gpx/trace-${name}.gpx`));
    const stops = [locations[0], locations.at(-1)];
    const route = createDraftFromLine({ stops, geometry: encodePolyline(locations) });
    effects = replayLocations(route, locations);
  });

  test.each(['offRoute', 'wrongDirection'])('has no %s', (type) => {
    expect(filterByType(effects, type)).toEqual([]);
  });

  test('arrives', () => {
    expect(filterByType(effects, 'arrived')).toHaveLength(1);
  });
});
