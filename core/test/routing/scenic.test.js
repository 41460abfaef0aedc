import { encodePolyline } from '../../src/geometry/polyline.js';
import { buildGraphFromAscii } from '../support/asciiGraph.js';
import { listRoadNames, planThrough } from '../support/directions.js';

const MAP = `
  S----A-----------------------------------------------------B----T

       a    d e    h i    l m    p q    t u                  v
        b c     f g    j k    n o    r s
`;

function planScenic({ windingTags, ...options } = {}) {
  const ways = {
    SABT: { name: 'Main Road', maxspeed: '55' },
    AabcdefghijklmnopqrstuvB: { name: 'Gap Road', ...windingTags },
  };
  const network = buildGraphFromAscii(MAP, { ways, gridSizeM: 30 });
  return planThrough(network, 'ST', { mode: 'scenic', ...options });
}

test.each([
  ['balanced', false],
  ['scenic', true],
  ['loop', true],
])('the mode %s takes the winding road: %s', (mode, expected) => {
  expect(listRoadNames(planScenic({ mode })).includes('Gap Road')).toBe(expected);
});

test('counts the bends of a road as curve distance', () => {
  expect(planScenic().curveDistanceM).toBeGreaterThan(500);
});

test('counts no curve distance for a turn at a junction', () => {
  const map = `
    A-B-C
      D
  `;
  const network = buildGraphFromAscii(map, { ways: { ABD: {}, BC: {} }, gridSizeM: 30 });

  expect(planThrough(network, 'AD').curveDistanceM).toBe(0);
});

test.each([
  ['takes over one and a half times as long', { windingTags: { maxspeed: '20' } }],
  ['is unpaved', { windingTags: { surface: 'compacted' } }],
  ['is private', { windingTags: { access: 'private' } }],
])('leaves out a winding road that %s', (_reason, options) => {
  expect(listRoadNames(planScenic(options))).toEqual(['Main Road']);
});

test('prefers a well-rated road', () => {
  const map = `
    S--A--------------------B--T
          C--------------D
  `;
  const ways = { SABT: { name: 'Main Road' }, ACDB: { name: 'Shore Road' } };
  const network = buildGraphFromAscii(map, { ways, gridSizeM: 500 });
  const geometry = encodePolyline([...'ACDB'].map((name) => network.points[name]));

  const draft = planThrough(network, 'ST', {
    mode: 'scenic',
    ratedRoads: [{ geometry, ratingAvg: 5 }],
  });

  expect(listRoadNames(draft)).toContain('Shore Road');
});
