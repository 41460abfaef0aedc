import { createPoint } from '@cavalcade/core/test/support/drafts';
import { importRegion } from '../../src/importers/osm/importRegion.js';
import { createMapExtract, createWindingLine } from './mapExtract.js';

// Coordinates are meters east and north of Millbrook.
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

/** About 12 km with three towns on a ring of roads, as the features of `createMapExtract`. */
const FEATURES = [
  [
    '0,-3000 0,-2000 0,0 0,2000 0,4000 0,5000 0,6000',
    { highway: 'primary', name: 'Valley Road', ref: 'VT 12', maxspeed: '50 mph' },
  ],
  ['0,4000 1000,4000 3500,4000 6000,4000 7000,4000', { highway: 'secondary', name: 'Ridge Road' }],
  ['0,5000 1000,5000 1000,4000', { highway: 'tertiary', name: 'Orchard Lane' }],
  ['6000,4000 6000,1000 6000,-2000 6000,-3000', { highway: 'secondary', name: 'Lake Road' }],
  [createWindingLine(0, 6000, -2000, -70), { highway: 'secondary', name: 'Notch Road' }],
  ['6000,1000 8000,1000', { highway: 'unclassified', name: 'Quarry Road', surface: 'gravel' }],
  ['10500,-2000 11500,-2000', { highway: 'unclassified', name: 'Island Road' }],
  ['0,0', { place: 'town', name: 'Millbrook' }],
  ['6000,4000', { place: 'town', name: 'Fairview' }],
  ['6000,-2000', { place: 'town', name: 'Lakeside' }],
];

export function importTestRegion(context, extraFeatures = []) {
  const extract = createMapExtract([...FEATURES, ...extraFeatures]);
  return importRegion(context, { name: TEST_REGION_NAME, extract });
}
