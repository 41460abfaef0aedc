import { createPoint } from '@cavalcade/core/test/support/drafts';
import { createExtract } from '../../src/importers/osm/extract.js';
import { importRegion } from '../../src/importers/osm/importRegion.js';

// Coordinates are metres east and north of Millbrook.
//
//        +--+ Orchard Lane
//        |  |
//        +--+---- Ridge Road ---- Fairview
//        |                           |
//   Valley Road                  Lake Road
//        |                           +.... Quarry Road (gravel)
//    Millbrook                       |
//        |                           |
//        +~~~~~~ Notch Road ~~~~~ Lakeside      -- Island Road

const NOTCH_ROAD_LENGTH_M = 6000;
const NOTCH_POINT_SPACING_M = 25;
const NOTCH_WAVELENGTH_M = 500;
const NOTCH_AMPLITUDE_M = 70;

function createPlace(name, eastM, northM) {
  return { name, ...createPoint(eastM, northM) };
}

export const TEST_REGION_NAME = 'test-valley';

export const TEST_PLACES = {
  millbrook: createPlace('Millbrook', 0, 0),
  fairview: createPlace('Fairview', 6000, 4000),
  lakeside: createPlace('Lakeside', 6000, -2000),
  missedTurn: createPlace('Missed turn', 0, 4400),
  quarry: createPlace('Quarry', 8000, 1000),
  island: createPlace('Island', 11_000, -2000),
  outside: createPlace('Far Away', 200_000, 0),
};

function listNotchCoordinates() {
  const coordinates = [];
  for (let eastM = 0; eastM <= NOTCH_ROAD_LENGTH_M; eastM += NOTCH_POINT_SPACING_M) {
    const waveM = NOTCH_AMPLITUDE_M * (1 - Math.cos((2 * Math.PI * eastM) / NOTCH_WAVELENGTH_M));
    coordinates.push(`${eastM},${Math.round(-2000 - waveM)}`);
  }
  return coordinates.join(' ');
}

const ROADS = [
  {
    tags: { highway: 'primary', name: 'Valley Road', ref: 'VT 12', maxspeed: '50 mph' },
    coordinates: '0,-3000 0,-2000 0,0 0,2000 0,4000 0,5000 0,6000',
  },
  {
    tags: { highway: 'secondary', name: 'Ridge Road' },
    coordinates: '0,4000 1000,4000 3500,4000 6000,4000 7000,4000',
  },
  {
    tags: { highway: 'tertiary', name: 'Orchard Lane' },
    coordinates: '0,5000 1000,5000 1000,4000',
  },
  {
    tags: { highway: 'secondary', name: 'Lake Road' },
    coordinates: '6000,4000 6000,1000 6000,-2000 6000,-3000',
  },
  { tags: { highway: 'secondary', name: 'Notch Road' }, coordinates: listNotchCoordinates() },
  {
    tags: { highway: 'unclassified', name: 'Quarry Road', surface: 'gravel' },
    coordinates: '6000,1000 8000,1000',
  },
  {
    tags: { highway: 'unclassified', name: 'Island Road' },
    coordinates: '10500,-2000 11500,-2000',
  },
];

/** An extract of about 12 km with three towns on a ring of roads. */
export function createTestExtract() {
  const nodesByCoordinate = new Map();
  function getNodeId(coordinate) {
    if (!nodesByCoordinate.has(coordinate)) {
      const point = createPoint(...coordinate.split(',').map(Number));
      nodesByCoordinate.set(coordinate, { type: 'node', id: nodesByCoordinate.size + 1, ...point });
    }
    return nodesByCoordinate.get(coordinate).id;
  }

  const ways = ROADS.map(({ tags, coordinates }, index) => ({
    type: 'way',
    id: index + 1,
    refs: coordinates.split(' ').map(getNodeId),
    tags,
  }));
  const { millbrook, fairview, lakeside } = TEST_PLACES;
  const towns = [millbrook, fairview, lakeside].map(({ name, lat, lon }, index) => ({
    type: 'node',
    id: nodesByCoordinate.size + index + 1,
    lat,
    lon,
    tags: { place: 'town', name },
  }));
  return createExtract([...nodesByCoordinate.values(), ...towns, ...ways]);
}

export function importTestRegion(context) {
  return importRegion(context, { name: TEST_REGION_NAME, extract: createTestExtract() });
}
