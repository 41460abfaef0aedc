import { randomUUID } from 'node:crypto';
import { InputError } from '@cavalcade/core/errors';
import { decodePolyline, encodePolyline } from '@cavalcade/core/geometry/polyline';
import { createPoint } from '@cavalcade/core/test/support/drafts';
import fc from 'fast-check';
import ical from 'node-ical';
import { parseGpx } from '../../src/importers/gpx/parseGpx.js';
import { readGpxOutline } from '../../src/importers/gpx/readGpxOutline.js';
import { ENDPOINTS } from './accessTable.js';
import { createFixture, DRAFT, setUpEndpointServer } from './fixture.js';
import { createSampleRequest, sendRequest } from './sampleRequests.js';

const server = setUpEndpointServer();
let fixture;

beforeEach(async () => {
  fixture = await createFixture(server);
});

/** Sends the owner's sample request for `endpoint`, with `fields` in its body or else its query. */
function sendFields(endpoint, fields) {
  const request = createSampleRequest(endpoint, fixture);
  const part = request.body ? 'body' : 'query';
  return sendRequest(fixture, 'owner', { ...request, [part]: { ...request[part], ...fields } });
}

describe('seeded fuzzing', () => {
  const unexpectedValue = fc.constantFrom(
    ...[undefined, null, true, [], {}, [null]],
    ...[0, -1, 0.5, Number.MIN_VALUE, 90, -180, 2 ** 31, Number.MAX_VALUE],
    ...['', '\0', '\ud800', '__proto__', "'\\", 'a:* & !(', '????', 'x'.repeat(5000)],
    ...['2000-01-01T00:00:00+23:59', '2199-12-31T23:59:59Z', '2025-02-30T00:00:00Z'],
  );

  function listKeyPaths(value) {
    if (value === null || typeof value !== 'object' || Buffer.isBuffer(value)) return [];
    return Object.entries(value).flatMap(([key, item]) => [
      [key],
      ...listKeyPaths(item).map((keyPath) => [key, ...keyPath]),
    ]);
  }

  function replaceValue(parent, [key, ...keyPath], value) {
    const item = keyPath.length === 0 ? value : replaceValue(parent[key], keyPath, value);
    return Array.isArray(parent) ? parent.with(key, item) : { ...parent, [key]: item };
  }

  test('a request with one unexpected value never gets a server error', async () => {
    const requests = ENDPOINTS.map((endpoint) => createSampleRequest(endpoint, fixture));
    const damagedRequests = requests.flatMap((request) => {
      const keyPaths = [
        ...listKeyPaths(request.query).map((keyPath) => ['query', ...keyPath]),
        ...listKeyPaths(request.body && { body: request.body }),
      ];
      if (keyPaths.length === 0) return [];
      return fc
        .tuple(fc.constantFrom(...keyPaths), unexpectedValue)
        .map(([keyPath, value]) => replaceValue(request, keyPath, value));
    });

    const property = fc.asyncProperty(fc.oneof(...damagedRequests), async (request) => {
      expect((await sendRequest(fixture, 'owner', request)).status).toBeLessThan(500);
    });

    await fc.assert(property, { seed: 9, numRuns: 250 });
  });

  test('a damaged GPX file fails only with an input error', async () => {
    const { text: gpx } = await sendFields('GET /routes/:id/gpx');
    const tokens = gpx.split(/(<[^>]*>)/).flatMap((token) => token.split(/(?<=")(?=[-\d])/));
    const replacement = fc.oneof(fc.constantFrom(...tokens), unexpectedValue.map(String));

    const property = fc.property(fc.nat(tokens.length - 1), replacement, (index, token) => {
      try {
        return readGpxOutline(Buffer.from(tokens.with(index, token).join(''))).stops.length > 0;
      } catch (error) {
        return error instanceof InputError;
      }
    });

    fc.assert(property, { seed: 9, numRuns: 200 });
  });
});

describe('extreme values', () => {
  test.each(['GET /places/reverse', 'GET /events'])(
    '%s accepts coordinates that are almost zero',
    async (endpoint) => {
      const response = await sendFields(endpoint, { lat: Number.MIN_VALUE, lon: Number.MIN_VALUE });

      expect(response.status).toBe(200);
    },
  );

  test.each([
    ['a UTC offset of 16 hours', '2025-06-07T12:00:00+16:00'],
    ['300 decimals', `2025-06-07T12:00:00.${'9'.repeat(300)}Z`],
  ])('a time with %s is refused', async (_description, startedAt) => {
    expect((await sendFields('POST /recordings', { startedAt })).status).toBe(400);
  });

  test('deeply nested JSON is refused', async () => {
    const response = await sendRequest(fixture, 'owner', {
      ...createSampleRequest('PATCH /me', fixture),
      headers: { 'Content-Type': 'application/json', 'Idempotency-Key': randomUUID() },
      body: Buffer.from('['.repeat(50_000) + ']'.repeat(50_000)),
    });

    expect(response.status).toBe(400);
  });

  test('a zigzag of 10,000 points gets a cover that can be drawn', async () => {
    const points = Array.from({ length: 10_000 }, (_, index) =>
      createPoint(index / 10, (index % 2) * 100),
    );

    const { text } = await sendFields('POST /routes', { geometry: encodePolyline(points) });

    expect(decodePolyline(JSON.parse(text).coverGeometry)).toHaveLength(1002);
  });

  // Each "A?@?" moves a meter north and back.
  const createDenseGeometry = (pointCount) => DRAFT.geometry + 'A?@?'.repeat(pointCount / 2);
  const denseLeg = { ...DRAFT.legs[0], geometry: createDenseGeometry(400_000) };
  const manyStops = Array(500).fill(DRAFT.stops[0]);

  test.each([
    ['legs of 800,000 points', { legs: [denseLeg, denseLeg] }],
    [
      '500 stops to locate on 30,000 points',
      { stops: manyStops, geometry: createDenseGeometry(30_000) },
    ],
  ])('a route with %s is too long', async (_description, fields) => {
    const { text } = await sendFields('POST /routes', fields);

    expect(JSON.parse(text).error.code).toBe('routeTooLong');
  });
});

describe.each([
  ['markup', '"><script>alert(1)</script> ]]> &amp; {{ 7 * 7 }}'],
  ['quotes and backslashes', `Jo's "run"; a, b \\ \\\\ \\" $1 %s`],
  ['line breaks', 'First\nEND:VEVENT\nSet-Cookie: a=b'],
  ['emoji', 'Lunch 👨‍👩‍👧 🇳🇿'],
  ['right-to-left script', 'جبل حفيت 2 שלום'],
])('text with %s', (_description, text) => {
  beforeEach(async () => {
    const stops = DRAFT.stops.map((stop) => ({ ...stop, name: text, notes: text }));
    await sendFields('PUT /routes/:id', { title: text, stops });
    await sendFields('PATCH /drives/:id', { title: text, meetPlace: text, notes: text });
  });

  test('is stored unchanged in every other text field', async () => {
    const fields = [
      ['PATCH /me', 'displayName'],
      ['POST /routes', 'title'],
      ['POST /recordings', 'title'],
      ['POST /vehicles', 'make'],
      ['POST /vehicles', 'model'],
      ['PUT /roads/:id/review', 'text'],
    ];

    for (const [endpoint, name] of fields) {
      const response = await sendFields(endpoint, { [name]: text });

      expect(JSON.parse(response.text)).toMatchObject({ [name]: text });
    }
  });

  test('adds no element to the invitation page or the route sheet', async () => {
    const pageEndpoints = ['GET /d/:shareToken', 'GET /share/:shareToken/sheet'];

    const pages = await Promise.all(pageEndpoints.map((endpoint) => sendFields(endpoint)));

    const expectedPage = { status: 200, text: expect.not.stringContaining('<script') };
    expect(pages).toEqual([expectedPage, expectedPage]);
  });

  test('is read back from the GPX file', async () => {
    const response = await sendFields('GET /share/:shareToken/gpx');

    const [waypoint] = parseGpx(Buffer.from(response.text)).waypoints;
    expect(waypoint).toMatchObject({ name: text, description: text });
  });

  test('is read back from the calendar file', async () => {
    const response = await sendFields('GET /share/:shareToken/calendar');

    expect(ical.sync.parseICS(response.text)[fixture.drive.id]).toMatchObject({
      summary: text,
      location: text,
      description: expect.stringContaining(text),
    });
  });
});

test('the route sheet isolates a right-to-left name from the time that follows it', async () => {
  const stops = DRAFT.stops.map((stop) => ({ ...stop, name: 'جبل حفيت' }));
  await sendFields('PUT /routes/:id', { stops });

  const { text } = await sendFields('GET /share/:shareToken/sheet');

  expect(text).toContain('<bdi>جبل حفيت</bdi></strong> · 8:00 AM');
});

test.each([
  ['../"a"\r\nSet-Cookie: b', 'a Set-Cookie b.gpx'],
  ['Run \u202efdp\u0085', 'Run fdp.gpx'],
])('the title %j downloads as "%s"', async (title, expected) => {
  await sendFields('PATCH /drives/:id', { title });

  const { headers } = await server.client.get(`/share/${fixture.drive.shareToken}/gpx`);

  expect(headers['content-disposition']).toBe(`attachment; filename="${expected}"`);
});
