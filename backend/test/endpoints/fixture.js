import { createDraft, ORIGIN } from '@cavalcade/core/test/support/drafts';
import {
  acceptApprovalRequest,
  listApprovals,
  requestApproval,
} from '../../src/services/approvals.js';
import { joinDrive } from '../../src/services/attendance.js';
import { createDrive } from '../../src/services/drives.js';
import { createGuestSession } from '../../src/services/guests.js';
import { createRecording } from '../../src/services/recordings.js';
import { saveReview } from '../../src/services/reviews.js';
import { createRoute } from '../../src/services/routes.js';
import { addPhoto } from '../../src/services/vehiclePhotos.js';
import { createVehicle } from '../../src/services/vehicles.js';
import { createEvent } from '../support/events.js';
import { insertCuratedRoad } from '../support/roads.js';
import { addSampleTraffic } from '../support/sampleConditions.js';
import { createStubLinkFetcher } from '../support/stubLinkFetcher.js';
import { importTestRegion } from '../support/testRegion.js';
import { setUpTestServer } from '../support/testServer.js';
import { insertTestUser } from '../support/testUsers.js';
import { createImage, MIATA } from '../support/vehicles.js';
import { setUpVendorServer } from '../support/vendors/vendorServer.js';

/** Part of every text of the fixture that a stranger must not see, even with the share link. */
export const PRIVATE_TEXT = 'Zephyrine';
export const DRAFT = createDraft();
export const PHOTO_BYTES = await createImage().jpeg().toBuffer();

export const DRIVE_INPUT = {
  title: 'Sunday Lake Run',
  meetPlace: 'Village Green',
  meetLat: ORIGIN.lat,
  meetLon: ORIGIN.lon,
  startsAt: '2099-06-07T12:00:00Z',
  notes: 'Bring a full tank',
};

export const RECORDING_INPUT = {
  title: 'Evening drive',
  track: DRAFT.geometry,
  startedAt: '2025-06-07T12:00:00Z',
  endedAt: '2025-06-07T13:00:00Z',
  movingDurationS: 1800,
  timeZone: 'America/New_York',
  isSimulated: false,
};

/** A test server on which every endpoint can succeed. None of its integrations leaves loopback. */
export function setUpEndpointServer() {
  const vendors = setUpVendorServer();
  const server = setUpTestServer({
    integrations: { ...vendors.integrations, linkFetcher: createStubLinkFetcher() },
  });
  beforeAll(async () => {
    await importTestRegion(server.context);
    await addSampleTraffic(server.context, ORIGIN);
    server.roadId = await insertCuratedRoad(server.context);
    server.reviewId = (await createReview(server.context, server.roadId)).id;
    server.eventId = (await createEvent(server.context)).id;
  });
  return server;
}

async function createActor(context, options) {
  const user = await insertTestUser(context, options);
  return { ...user, userId: user.id };
}

async function createReview(context, roadId) {
  return saveReview(context, await createActor(context), roadId, { stars: 4, text: 'Repaved' });
}

function saveRoute(context, owner, title) {
  return createRoute(context, owner, { ...DRAFT, title, source: 'manual' });
}

async function createPrivateRecords(context, owner) {
  const { id: vehicleId } = await createVehicle(context, owner, { ...MIATA, model: PRIVATE_TEXT });
  return {
    vehicle: await addPhoto(context, owner, vehicleId, { jpeg: PHOTO_BYTES }),
    recording: await createRecording(context, owner, { ...RECORDING_INPUT, title: PRIVATE_TEXT }),
    privateRoute: await saveRoute(context, owner, PRIVATE_TEXT),
  };
}

async function joinWithApprovalRequest(context, owner, drive) {
  const viewer = await createActor(context, { displayName: PRIVATE_TEXT });
  const attendance = await joinDrive(context, viewer, drive.id, { rsvp: 'going' });
  await requestApproval(context, viewer, { driveId: drive.id, attendeeId: drive.attendance.id });
  const [request] = (await listApprovals(context, owner)).requests;
  return { ...viewer, attendance, approvalRequestId: request.id };
}

/** An approval between `owner` and an attendee who has none of the roles under test. */
async function createApproval(context, owner, drive) {
  const { approvalRequestId } = await joinWithApprovalRequest(context, owner, drive);
  await acceptApprovalRequest(context, owner, approvalRequestId);
  return (await listApprovals(context, owner)).viewers[0];
}

/** A caller for each of `ROLES`, and one record of each kind that belongs to the owner. */
export async function createFixture({ context, url, roadId, reviewId, eventId }) {
  const owner = await createActor(context, { displayName: PRIVATE_TEXT, isSubscriber: true });
  const route = await saveRoute(context, owner, 'Lake Road');
  const drive = await createDrive(context, owner, { ...DRIVE_INPUT, routeId: route.id });
  const guest = await createGuestSession(context, null, drive);
  await joinDrive(context, guest, drive.id, { rsvp: 'going', guestName: PRIVATE_TEXT });
  return {
    url,
    roadId,
    reviewId,
    eventId,
    route,
    drive,
    approval: await createApproval(context, owner, drive),
    ...(await createPrivateRecords(context, owner)),
    owner,
    attendee: await joinWithApprovalRequest(context, owner, drive),
    guest,
    stranger: await createActor(context, { isSubscriber: true }),
    signedOut: { token: 'token-of-an-ended-session' },
  };
}
