import ical from 'node-ical';
import sharp from 'sharp';
import { createDrive, renameStop } from '../support/drives.js';
import { PUBLIC_URL, setUpTestServer } from '../support/testServer.js';

const APP_STORE_URL = 'https://apps.example.test/cavalcade';
const FINGERPRINT = Array(32).fill('AB').join(':');
const STARTS_AT = '2099-10-11T12:00:00.000Z';

const server = setUpTestServer({
  settings: { APPLE_TEAM_ID: 'TEAM123456', ANDROID_CERT_FINGERPRINTS: FINGERPRINT, APP_STORE_URL },
});
let organizer;
let drive;

beforeEach(async () => {
  organizer = await server.createUser({ displayName: 'Mara Quill' });
  drive = await createDrive(organizer, { startsAt: STARTS_AT });
});

async function fetchPage(status = 200) {
  const response = await server.client.get(`/d/${drive.shareToken}`).expect(status);
  return response.text;
}

function updateDrive(changes) {
  return organizer.client.patch(`/drives/${drive.id}`).send(changes).expect(200);
}

describe('the invitation page', () => {
  test('gives the time at the meeting place', async () => {
    expect(await fetchPage()).toContain('Meet at 8:00 AM Eastern Daylight Time');
  });

  test('describes the drive to chat apps in local units', async () => {
    expect(await fetchPage()).toContain('content="Sun, Oct 11 · 8:00 AM · Village Green · 3.7 mi"');
  });

  test('names a preview picture of the declared size', async () => {
    const [, pictureUrl] = /"og:image" content="([^"]+)"/.exec(await fetchPage());

    const response = await server.client.get(pictureUrl.replace(PUBLIC_URL, ''));

    expect(await sharp(response.body).metadata()).toMatchObject({ width: 1200, height: 630 });
  });

  test.each(['cavalcade://d/', '/app/d/'])('links to %s with the token', async (prefix) => {
    expect(await fetchPage()).toContain(`href="${prefix}${drive.shareToken}"`);
  });

  test('links to a configured store', async () => {
    expect(await fetchPage()).toContain(`href="${APP_STORE_URL}"`);
  });

  test('omits a store that is not configured', async () => {
    expect(await fetchPage()).not.toContain('Google Play');
  });

  test("omits the organizer's name", async () => {
    expect(await fetchPage()).not.toContain(organizer.displayName);
  });

  test("keeps markup in the organizer's text inert", async () => {
    const text = '"><script>alert(1)</script>';
    await updateDrive({ title: text, meetPlace: text, notes: text });
    await renameStop(organizer, drive, text);

    expect(await fetchPage()).not.toContain('<script');
  });

  test.each([
    ['end', 200, 'This drive has ended'],
    ['cancel', 410, 'This drive is cancelled'],
  ])('after /%s answers %d with "%s"', async (action, status, expected) => {
    await organizer.client.post(`/drives/${drive.id}/${action}`);

    expect(await fetchPage(status)).toContain(expected);
  });

  test.each(['AAAAAAAAAAAAAAAA', '%E0%A4%A'])('explains the invalid token %s', async (token) => {
    const response = await server.client.get(`/d/${token}`);

    expect(response.text).toContain('<h1>This link doesn’t work</h1>');
  });
});

describe('the calendar file', () => {
  async function fetchEvents() {
    const response = await server.client.get(`/share/${drive.shareToken}/calendar`).expect(200);
    return Object.values(ical.sync.parseICS(response.text)).filter(({ type }) => type === 'VEVENT');
  }

  test('lasts from the meeting time to the last stop', async () => {
    const [event] = await fetchEvents();

    const period = [event.start.toISOString(), event.end.toISOString()];
    expect(period).toEqual([STARTS_AT, '2099-10-11T12:05:00.000Z']);
  });

  test('keeps calendar syntax in a title as text', async () => {
    const title = 'Café; run, 2\nEND:VEVENT\nBEGIN:VEVENT';
    await updateDrive({ title });

    expect((await fetchEvents()).map((event) => event.summary)).toEqual([title]);
  });
});

test('associates share links with the iOS app', async () => {
  const response = await server.client.get('/.well-known/apple-app-site-association');

  expect(response.body.applinks.details).toEqual([
    { appIDs: [`TEAM123456.${server.context.config.iosBundleId}`], components: [{ '/': '/d/*' }] },
  ]);
});

test('associates share links with the Android app', async () => {
  const response = await server.client.get('/.well-known/assetlinks.json');

  expect(response.body).toMatchObject([{ target: { sha256_cert_fingerprints: [FINGERPRINT] } }]);
});
