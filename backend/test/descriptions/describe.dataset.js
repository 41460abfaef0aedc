import { getBounds, getBoundsCenter } from '@cavalcade/core/geometry/bounds';
import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { getAnnouncedStops } from '@cavalcade/core/route/stops';
import { importRealRegion, VERMONT } from '../support/realRegions.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let user;

beforeAll(async () => {
  await importRealRegion(server.context, VERMONT);
  user = await server.createUser({ isSubscriber: true });
});

async function planDrive(text) {
  return (await user.client.post('/directions/describe').send({ text })).body;
}

describe('"two hours of twisty roads north of Stowe, coffee halfway, no dirt"', () => {
  let draft;

  beforeAll(async () => {
    draft = await planDrive('two hours of twisty roads north of Stowe, coffee halfway, no dirt');
  });

  test('is a loop from Stowe with one coffee stop', () => {
    expect(getAnnouncedStops(draft.stops)).toMatchObject([
      { name: 'Stowe' },
      { purpose: 'coffee' },
      { name: 'Stowe' },
    ]);
  });

  test('takes two hours within 10%', () => {
    expect(Math.abs(draft.durationS / 7200 - 1)).toBeLessThan(0.1);
  });

  test('lies north of Stowe', () => {
    const center = getBoundsCenter(getBounds(decodePolyline(draft.geometry)));

    expect(center.lat).toBeGreaterThan(draft.stops[0].lat + 0.05);
  });

  test('stops for coffee in its middle third', () => {
    const { progressM } = draft.stops.find((stop) => stop.purpose === 'coffee');

    expect(Math.abs(progressM / draft.distanceM - 0.5)).toBeLessThan(1 / 6);
  });

  test('has no unpaved road', () => {
    expect(draft.spans.filter((span) => span.isUnpaved)).toEqual([]);
  });
});

test.each([
  ['100k loop from Montpelier no highways or tolls', 'distanceM', 100_000],
  ['im in stowe and want an hour and a half of back roads', 'durationS', 5400],
  ['3 hour loop from Stowe via Morrisville', 'durationS', 10_800],
  ['Stowe to Hardwick the long way, about 2 hours', 'durationS', 7200],
  ['one way 60 miles north from Waterbury', 'distanceM', 96_561],
])('fits "%s" to its length within 10%%', async (text, field, expected) => {
  const draft = await planDrive(text);

  expect(Math.abs(draft[field] / expected - 1)).toBeLessThan(0.1);
});

test('finds lower-case names that contain keywords', async () => {
  const draft = await planDrive(
    'leaving from east montpelier ending up in st johnsbury by way of cabot',
  );

  expect(draft.stops.map((stop) => stop.name)).toEqual([
    'East Montpelier',
    'Cabot',
    'Saint Johnsbury',
  ]);
});

test('does not take a distant city for a local street', async () => {
  const { error } = await planDrive('Stowe to Boston');

  expect(error.details).toEqual({ name: 'Boston' });
});
