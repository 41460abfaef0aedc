import fc from 'fast-check';
import { readLink } from '../../src/importers/links/readLink.js';
import { createStubLinkFetcher } from '../support/stubLinkFetcher.js';

const START = { lat: 44.5, lon: -72.7 };
const MIDDLE = { lat: 44.55, lon: -72.75 };
const FINISH = { lat: 44.6, lon: -72.8 };
const DIRECTIONS_URL = 'https://www.google.com/maps/dir/44.5,-72.7/44.6,-72.8';
const SHORT_URL = 'https://maps.app.goo.gl/Abc123';

function readText(text, stubOptions) {
  return readLink(createStubLinkFetcher(stubOptions), text);
}

function encodeGeocode({ lat, lon }) {
  const bytes = Buffer.from([0x15, 0, 0, 0, 0, 0x1d, 0, 0, 0, 0]);
  bytes.writeInt32LE(lat * 1e6, 1);
  bytes.writeInt32LE(lon * 1e6, 6);
  return bytes.toString('base64url');
}

test.each([
  `${DIRECTIONS_URL}/@44.1,-72.1,11z`,
  'https://www.google.co.uk/maps/dir/A/B/data=!4m9!4m8!1m3!2m2!1d-72.7!2d44.5!1m3!2m2!1d-72.8!2d44.6',
  'https://www.google.com/maps/dir/44.5,-72.7/B/data=!4m7!4m6!1m0!1m4!1m3!8m2!3d44.6!4d-72.8',
  'https://www.google.com/maps/dir/?api=1&destination=44.6,-72.8&origin=44.5,-72.7',
  'https://www.google.com/maps/dir/Current+Location/44.5,+-72.7/44.6,+-72.8',
  `https://maps.google.com/?saddr=A&daddr=B&geocode=${[START, FINISH].map(encodeGeocode).join(';')}`,
  'https://maps.apple.com/?saddr=44.5,-72.7&daddr=44.6,-72.8',
  'https://maps.apple.com/directions?source=44.5,-72.7&destination=44.6,-72.8',
  'https://www.waze.com/live-map/directions?to=ll.44.6,-72.8&from=ll.44.5,-72.7',
  'https://www.bing.com/maps?rtp=pos.44.5_-72.7_A~pos.44.6_-72.8',
  'https://www.openstreetmap.org/directions?route=44.5,-72.7;44.6,-72.8',
  'https://graphhopper.com/maps/?point=44.5,-72.7_A&point=44.6,-72.8',
  'https://kurviger.de/?point=44.5,-72.7&point=44.6,-72.8',
  'https://brouter.de/brouter-web/#map=9/44/-72&lonlats=-72.7,44.5|-72.8,44.6',
  `See https://club.example/ for Sunday (${DIRECTIONS_URL}).`,
  `<${DIRECTIONS_URL}>`,
  DIRECTIONS_URL.replace('https://', ''),
  DIRECTIONS_URL.replace('/dir', '/\u200bdir'),
  `https://consent.google.com/ml?continue=${encodeURIComponent(DIRECTIONS_URL)}`,
  `https://l.facebook.com/l.php?u=${encodeURIComponent(DIRECTIONS_URL)}`,
])('reads both stops of %s', async (text) => {
  expect((await readText(text)).stops).toMatchObject([START, FINISH]);
});

test.each([
  'https://www.google.com/maps/place/Mill+Caf%C3%A9/@44.508,-72.7,15z/data=!4m4!3m3!8m2!3d44.5!4d-72.7',
  'https://maps.apple.com/place?coordinate=44.5,-72.7&name=Mill%20Café',
  'https://waze.com/ul?ll=44.5,-72.7&q=Mill+Café',
  'geo:0,0?q=44.5,-72.7(Mill+Café)',
])('reads the named pin of %s', async (text) => {
  expect((await readText(text)).stops).toEqual([{ name: 'Mill Café', ...START }]);
});

test('reads a point dragged in Google Maps as a shaping point', async () => {
  const { stops } = await readText(
    `${DIRECTIONS_URL}/data=!4m7!4m6!1m4!3m3!1m2!1d-72.75!2d44.55!1m0`,
  );

  expect(stops).toEqual([START, { ...MIDDLE, isShapingPoint: true }, FINISH]);
});

test.each([
  `${DIRECTIONS_URL}/data=!4m3!4m2!2m1!1b1`,
  'https://maps.apple.com/directions?destination=44.6,-72.8&avoid=highways',
])('keeps the choice to avoid motorways in %s', async (text) => {
  const { options } = await readText(text);

  expect(options).toEqual({ avoidMotorways: true, avoidTolls: false, avoidFerries: false });
});

test.each([
  ['Meet at nine', 'unsupported'],
  ['https://google.com.club.example/maps/dir/A/B', 'unsupported'],
  ['https://maps.app.goo.gl@club.example/Abc', 'unsupported'],
  ['https://www.google.com/maps/@44.5,-72.7,12z', 'noStops'],
  ['https://www.google.com/maps/dir/144.5,-72.7/44.6,-72.8', 'invalidStop'],
  ['https://www.waze.com/live-map/directions?to=ll.44.6,-72.8&from=place.w1', 'invalidStop'],
  [SHORT_URL, 'notFound'],
])('rejects %s as %s', async (text, reason) => {
  await expect(readText(text)).rejects.toMatchObject({
    code: 'linkUnreadable',
    details: { reason },
  });
});

test('fails only with the link error on a damaged link', async () => {
  const prefixes = [
    `${DIRECTIONS_URL}/data=!4m`,
    'https://maps.google.com/?daddr=',
    'geo:',
    'https://bing.com/maps?rtp=',
    'https://',
  ];
  const property = fc.asyncProperty(
    fc.constantFrom(...prefixes),
    fc.string(),
    async (prefix, suffix) => {
      const [{ reason }] = await Promise.allSettled([readText(prefix + suffix)]);
      return reason === undefined || reason.code === 'linkUnreadable';
    },
  );

  await fc.assert(property, { seed: 5, numRuns: 500 });
});

describe('a short link', () => {
  test('is followed to its stops', async () => {
    const link = await readText(SHORT_URL, { redirects: { [SHORT_URL]: DIRECTIONS_URL } });

    expect(link.stops).toEqual([START, FINISH]);
  });

  test('is requested over HTTPS on the default port', async () => {
    const linkFetcher = createStubLinkFetcher({ redirects: { [SHORT_URL]: DIRECTIONS_URL } });

    await readLink(linkFetcher, 'http://user@maps.app.goo.gl:8080/Abc123');

    expect(linkFetcher.requests).toEqual([SHORT_URL]);
  });

  test('is not followed to another host', async () => {
    const linkFetcher = createStubLinkFetcher({
      redirects: { [SHORT_URL]: 'https://club.example/' },
    });

    await Promise.allSettled([readLink(linkFetcher, SHORT_URL)]);

    expect(linkFetcher.requests).toEqual([SHORT_URL]);
  });

  test('is rejected when it redirects to itself', async () => {
    const reading = readText(SHORT_URL, { redirects: { [SHORT_URL]: SHORT_URL } });

    await expect(reading).rejects.toThrow("This link couldn't be read");
  });
});

describe('a Ride with GPS link', () => {
  const route = {
    name: 'Gap ride',
    track_points: [{ x: -72.7, y: 44.5 }, { e: 310 }, { x: -72.8, y: 44.6 }],
  };

  test.each([{ route }, { trip: route }, route])(
    'gives the located track points of body %#',
    async (record) => {
      const link = await readText('https://ridewithgps.com/routes/42', { record });

      expect(link).toEqual({ title: 'Gap ride', points: [START, FINISH], waypoints: [] });
    },
  );

  test('forwards its privacy code', async () => {
    const linkFetcher = createStubLinkFetcher({ record: route });

    await readLink(linkFetcher, 'https://ridewithgps.com/trips/42?privacy_code=abc');

    expect(linkFetcher.requests).toEqual([{ collection: 'trips', id: '42', privacyCode: 'abc' }]);
  });

  test('is rejected when the reply has no track', async () => {
    const reading = readText('https://ridewithgps.com/routes/42', { record: { error: 'Gone' } });

    await expect(reading).rejects.toThrow("This link couldn't be read");
  });
});
