import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { simplifyPoints } from '@cavalcade/core/geometry/simplify';
import { assembleDraft } from '@cavalcade/core/route/assembleDraft';
import { createDraft, createLeg, createPoint } from '@cavalcade/core/test/support/drafts';
import QRCode from 'qrcode';
import { renderRouteGpx } from '../../src/exporters/routeGpx.js';
import { parseGpx } from '../../src/importers/gpx/parseGpx.js';
import { readGpxOutline } from '../../src/importers/gpx/readGpxOutline.js';
import { createDrive, joinAsGuest, renameStop } from '../support/drives.js';
import { postGpx, spreadPoints } from '../support/gpxFiles.js';
import { saveRoute } from '../support/routes.js';
import { importTestRegion, TEST_PLACES } from '../support/testRegion.js';
import { setUpTestServer } from '../support/testServer.js';

const MARKUP_TEXT = '<b>Tom & "Jo’s"</b>';
const LUNCH_DETAILS = { name: MARKUP_TEXT, purpose: 'food', dwellS: 2700, notes: 'Park behind' };
const server = setUpTestServer();
let user;
let ringRoute;

async function fetchText(client, path) {
  const { text } = await client.get(path).buffer().expect(200);
  return text;
}

beforeAll(async () => {
  await importTestRegion(server.context);
  user = await server.createUser();
  const { millbrook, fairview, lakeside } = TEST_PLACES;
  const stops = [millbrook, { ...fairview, ...LUNCH_DETAILS }, lakeside, millbrook];
  const { body } = await user.client.post('/directions').send({ mode: 'balanced', stops });
  ringRoute = await saveRoute(user, { ...body, title: 'Ring: lakes/hills' });
});

describe('GPX export', () => {
  async function exportThenImport(route) {
    const { body } = await postGpx(user, await fetchText(user.client, `/routes/${route.id}/gpx`));
    return body;
  }

  // A shaping point adds a vertex on a straight segment.
  function listCorners({ geometry }) {
    return simplifyPoints(decodePolyline(geometry), 1);
  }

  function createNorthRoute(legPointLists) {
    const stops = [legPointLists[0][0], ...legPointLists.map((points) => points.at(-1))];
    const legs = legPointLists.map((points) => createLeg(points));
    return { version: 1, ...assembleDraft({ mode: 'balanced', stops, legs }) };
  }

  const renderBytes = (route) => Buffer.from(renderRouteGpx(route, 'North'));
  const manyStopRoute = createNorthRoute(
    Array.from({ length: 59 }, (_, index) => [
      createPoint(0, index * 2000),
      createPoint(0, (index + 1) * 2000),
    ]),
  );
  const longRoute = createNorthRoute([
    spreadPoints([createPoint(0, 0), createPoint(0, 120_000)], 12_000),
  ]);

  test('imports as the same line', async () => {
    const draft = await exportThenImport(ringRoute);

    expect(listCorners(draft)).toEqual(listCorners(ringRoute));
  });

  test('imports with the details of its stops', async () => {
    const draft = await exportThenImport(ringRoute);

    expect(draft.stops).toContainEqual(expect.objectContaining(LUNCH_DETAILS));
  });

  test('is a download named after the route', async () => {
    const { headers } = await user.client.get(`/routes/${ringRoute.id}/gpx`);

    expect(headers['content-disposition']).toBe('attachment; filename="Ring lakes hills.gpx"');
  });

  test('has a shaping point between each pair of turns', () => {
    const [{ points }] = parseGpx(renderBytes({ version: 1, ...createDraft() })).routes;

    expect(points.map((point) => point.name ?? point.type)).toEqual([
      'Village Green',
      'shaping',
      'Overlook',
      'shaping',
      'shaping',
      'Lakeside',
    ]);
  });

  test("stays within Garmin's 25 via points in 50 route points", () => {
    const [{ points }] = parseGpx(renderBytes(manyStopRoute)).routes;

    expect([points.filter((point) => point.isViaPoint).length, points.length]).toEqual([25, 50]);
  });

  test('keeps the stops beyond that limit as waypoints', () => {
    const { stops } = readGpxOutline(renderBytes(manyStopRoute));

    expect(stops.filter((stop) => !stop.isShapingPoint)).toHaveLength(60);
  });

  test("splits a line that exceeds Garmin's 10,000 track points", () => {
    const { tracks } = parseGpx(renderBytes(longRoute));

    expect(tracks.map((track) => track.segments[0].length)).toEqual([10_000, 2001]);
  });

  test('imports a split line in one piece', () => {
    expect(readGpxOutline(renderBytes(longRoute)).geometry).toBe(longRoute.geometry);
  });
});

describe('the route sheet of a drive', () => {
  let drive;

  async function fetchSheetWords(query = '') {
    const html = await fetchText(server.client, `/share/${drive.shareToken}/sheet${query}`);
    return html.replace(/(<[^>]*>|\s)+/g, ' ');
  }

  beforeEach(async () => {
    const draft = createDraft();
    draft.stops[1].dwellS = 1800;
    const route = await saveRoute(user, draft);
    drive = await createDrive(user, { routeId: route.id, startsAt: '2099-06-07T12:00:00Z' });
  });

  test.each([
    ['?units=metric', '4.0 km 2 km Turn right onto Lake Road'],
    ['', '2.5 mi 1.2 mi Turn right onto Lake Road'],
  ])('with the query "%s" lists the turn as %s', async (query, expected) => {
    expect(await fetchSheetWords(query)).toContain(expected);
  });

  test("has a timetable in the meeting place's time zone", async () => {
    expect(await fetchSheetWords()).toContain('Overlook 1.2 mi 8:01 AM 8:31 AM');
  });

  test('names the latest route version', async () => {
    await renameStop(user, drive, 'Summit');

    expect(await fetchSheetWords()).toContain('Route version 2');
  });

  test('has the QR code of the share link', async () => {
    const html = await fetchText(server.client, `/share/${drive.shareToken}/sheet`);

    expect(html).toContain(await QRCode.toString(drive.shareUrl, { type: 'svg', margin: 0 }));
  });
});

test("the route sheet shows a user's markup as text", async () => {
  const html = await fetchText(user.client, `/routes/${ringRoute.id}/sheet`);

  expect(html).toContain('&lt;b&gt;Tom &amp; &quot;Jo’s&quot;&lt;/b&gt;');
});

describe.each(['gpx', 'sheet'])('access to the %s of a route', (name) => {
  test('is open to a guest who attends a drive on it', async () => {
    const guest = await joinAsGuest(server, await createDrive(user, { routeId: ringRoute.id }));

    await guest.client.get(`/routes/${ringRoute.id}/${name}`).expect(200);
  });

  test('is closed to a stranger', async () => {
    const stranger = await server.createUser();

    await stranger.client.get(`/routes/${ringRoute.id}/${name}`).expect(404);
  });

  test('ends with the cancellation of the drive', async () => {
    const drive = await createDrive(user);
    await user.client.post(`/drives/${drive.id}/cancel`).expect(200);

    await server.client.get(`/share/${drive.shareToken}/${name}`).expect(410);
  });
});
