import { randomUUID } from 'node:crypto';
import { ORIGIN } from '@cavalcade/core/test/support/drafts';
import { createGpxFile, formatTrack } from '../support/gpxFiles.js';
import { createEmailAddress } from '../support/signIn.js';
import { createPosition, createReport } from '../support/sockets.js';
import { TEST_PLACES } from '../support/testRegion.js';
import { MIATA } from '../support/vehicles.js';
import { DRAFT, DRIVE_INPUT, PHOTO_BYTES, RECORDING_INPUT } from './fixture.js';

const { millbrook, fairview, missedTurn } = TEST_PLACES;
const { geometry, stops, legs } = DRAFT;
const ROUTE_INPUT = { title: 'Hill Road', mode: 'balanced', stops, legs };
const PAGE_QUERY = { limit: 10, cursor: '' };
const PLAY_NOTIFICATION = {
  packageName: 'app.cavalcade.mobile',
  subscriptionNotification: { purchaseToken: 'forged' },
};

const QUERIES = {
  'GET /places': { q: 'Millbrook', ...ORIGIN, limit: 5 },
  'GET /places/reverse': ORIGIN,
  'GET /roads': { ...PAGE_QUERY, ...ORIGIN, q: 'Valley', bounds: '-73,44,-72,45', minLengthM: 0 },
  'GET /roads/:id/reviews': PAGE_QUERY,
  'GET /events': {
    ...PAGE_QUERY,
    ...ORIGIN,
    q: 'Meet',
    sort: 'distance',
    radiusM: 50_000,
    from: RECORDING_INPUT.startedAt,
  },
  'GET /routes': { ...PAGE_QUERY, q: '' },
  'GET /routes/:id': { version: 1 },
  'GET /routes/:id/sheet': { units: 'metric' },
  'GET /drives': { ...PAGE_QUERY, period: 'upcoming' },
  'GET /recordings': PAGE_QUERY,
  'GET /me/reviews': PAGE_QUERY,
  'POST /import/gpx': { part: 0, fileName: 'lake.gpx' },
};

function createBodies({ route, drive, recording }) {
  const trip = { routeId: route.id, departsAt: DRIVE_INPUT.startsAt };
  return {
    'POST /share/:shareToken/join': { rsvp: 'going', vehicleId: null, isNameVisible: false },
    'POST /auth/guest': { shareToken: drive.shareToken },
    'POST /auth/email/request': { email: createEmailAddress() },
    'POST /auth/email/verify': { email: createEmailAddress(), code: '123456' },
    'POST /auth/platform': { provider: 'apple', identityToken: 'forged', nonce: randomUUID() },
    'POST /billing/receipts': { store: 'google', receipt: 'forged' },
    'POST /billing/notifications/apple': { signedPayload: 'forged' },
    'POST /billing/notifications/google': {
      message: { data: btoa(JSON.stringify(PLAY_NOTIFICATION)) },
    },
    'POST /directions': { mode: 'scenic', stops, legs: [legs[0], null], allowUnpaved: false },
    'POST /directions/loop': { start: millbrook, targetDistanceM: 25_000, seed: 1 },
    'POST /directions/describe': { text: 'From Millbrook to Fairview', origin: ORIGIN },
    'POST /directions/rejoin': {
      location: missedTurn,
      headingDeg: 0,
      targetGeometry: geometry,
      targetStartM: 0,
    },
    'POST /import/gpx': createGpxFile(formatTrack([stops])),
    'POST /import/link': { url: `geo:${fairview.lat},${fairview.lon}` },
    'POST /import/recording': { recordingId: recording.id },
    'POST /roads/:id/draft': { origin: ORIGIN },
    'POST /routes': { title: 'Hill Road', stops, geometry, durationS: 600 },
    'PUT /routes/:id': { ...ROUTE_INPUT, version: route.version },
    'POST /routes/:id/reports': createReport(1000, { ageS: 0 }),
    'POST /conditions/weather': trip,
    'POST /conditions/flags': trip,
    'POST /conditions/popular-times': { routeId: route.id },
    'POST /approval-requests': { driveId: drive.id, attendeeId: drive.attendance.id },
    'POST /drives': { ...DRIVE_INPUT, routeId: route.id },
    'PATCH /drives/:id': { ...DRIVE_INPUT, isClosed: true },
    'PATCH /drives/:id/attendees/:attendeeId': { offeredRole: 'sweep' },
    'PATCH /drives/:id/attendance': { rsvp: 'maybe', role: null },
    'PUT /drives/:id/reminder': { leadS: 3600 },
    'POST /recordings': RECORDING_INPUT,
    'PATCH /recordings/:id': { title: 'Morning drive' },
    'POST /vehicles': MIATA,
    'PUT /vehicles/:id': MIATA,
    'POST /vehicles/:id/photos': PHOTO_BYTES,
    'PUT /offline-packs': {
      items: [{ routeId: route.id, routeVersion: 1, bytes: 1000, status: 'ready' }],
    },
    'PUT /events/:id/reminder': { leadS: 3600 },
    'POST /roads/driven': { geometry },
    'PUT /roads/:id/review': { stars: 5, text: 'Smooth and empty' },
    'PATCH /me': { displayName: 'Mara', timeZone: 'America/Denver', chimesOn: false },
  };
}

function createPath(pattern, method, fixture) {
  const { route, privateRoute, drive, vehicle, attendee } = fixture;
  // The route of a planned drive cannot be deleted.
  const routeId = method === 'DELETE' ? privateRoute.id : route.id;
  return pattern
    .replace('/routes/:id', `/routes/${routeId}`)
    .replace('/drives/:id', `/drives/${drive.id}`)
    .replace('/recordings/:id', `/recordings/${fixture.recording.id}`)
    .replace('/vehicles/:id', `/vehicles/${vehicle.id}`)
    .replace(/\/photos\/:\w+/, `/photos/${vehicle.photoIds[0]}`)
    .replace('/approvals/:id', `/approvals/${fixture.approval.id}`)
    .replace('/approval-requests/:id', `/approval-requests/${attendee.approvalRequestId}`)
    .replace('/roads/:id', `/roads/${fixture.roadId}`)
    .replace('/reviews/:id', `/reviews/${fixture.reviewId}`)
    .replace('/events/:id', `/events/${fixture.eventId}`)
    .replace(':attendeeId', attendee.attendance.id)
    .replace(':shareToken', drive.shareToken)
    .replace(':z/:x/:y', '10/305/370');
}

/** A well-formed `{ method, path, query, body }` for `endpoint`, on the records of `fixture`. */
export function createSampleRequest(endpoint, fixture) {
  const [method, pattern] = endpoint.split(' ');
  const path = createPath(pattern, method, fixture);
  return { method, path, query: QUERIES[endpoint], body: createBodies(fixture)[endpoint] };
}

export function createSamplePayload(eventName) {
  const payloads = {
    position: createPosition(1000),
    report: createReport(1000, { ageS: 0 }),
    regroup: { stopId: stops[1].id },
  };
  return payloads[eventName];
}

/** Sends `request` as the caller `fixture[role]` and resolves to `{ status, text }`. */
export async function sendRequest(fixture, role, { method, path, query, body, headers }) {
  const isFile = Buffer.isBuffer(body);
  const response = await fetch(`${fixture.url}${path}?${new URLSearchParams(query)}`, {
    method,
    redirect: 'manual',
    headers: {
      Authorization: `Bearer ${fixture[role].token}`,
      'Content-Type': isFile ? 'application/octet-stream' : 'application/json',
      ...headers,
    },
    body: isFile ? body : JSON.stringify(body),
  });
  return { status: response.status, text: await response.text() };
}
