import { ORIGIN } from '@cavalcade/core/test/support/drafts';
import { saveRoute } from './routes.js';
import { createClient } from './testServer.js';

/** The ISO time `minuteCount` minutes from now. */
export function getTimeInMinutes(minuteCount) {
  return new Date(Date.now() + minuteCount * 60_000).toISOString();
}

/** A planned drive that starts in 30 minutes, on a new route unless `overrides` has a `routeId`. */
export async function createDrive(organizer, overrides = {}) {
  const input = {
    routeId: overrides.routeId ?? (await saveRoute(organizer)).id,
    title: 'Sunday Lake Run',
    meetPlace: 'Village Green',
    meetLat: ORIGIN.lat,
    meetLon: ORIGIN.lon,
    startsAt: getTimeInMinutes(30),
    ...overrides,
  };
  const { body } = await organizer.client.post('/drives').send(input).expect(201);
  return body;
}

/** Joins `user` to `drive` and returns the attendance. */
export async function joinDrive(user, drive, input = {}) {
  const path = `/share/${drive.shareToken}/join`;
  const { body } = await user.client.post(path).send(input).expect(200);
  return body;
}

export async function joinAsGuest(server, drive, input) {
  const { shareToken } = drive;
  const { body } = await server.client.post('/auth/guest').send({ shareToken }).expect(200);
  const guest = { ...body, client: createClient(server.url, body.token) };
  return { ...guest, attendance: await joinDrive(guest, drive, input) };
}

/** `drive` as `user` sees it now. */
export async function fetchDrive(user, drive) {
  const { body } = await user.client.get(`/drives/${drive.id}`).expect(200);
  return body;
}

/** Makes `subject` accept a request of `viewer`. Both must attend `drive`. */
export async function approveViewer(drive, { viewer, subject }) {
  const { attendance } = await fetchDrive(subject, drive);
  const request = { driveId: drive.id, attendeeId: attendance.id };
  await viewer.client.post('/approval-requests').send(request).expect(204);
  const { body } = await subject.client.get('/approvals').expect(200);
  await subject.client.post(`/approval-requests/${body.requests[0].id}/accept`).expect(204);
}

/** Makes `organizer` apply `change`, `{ offeredRole }` or `{ isRemoved }`, to `attendee`. */
export async function updateAttendee(drive, { organizer, attendee }, change) {
  const { attendance } = await fetchDrive(attendee, drive);
  const path = `/drives/${drive.id}/attendees/${attendance.id}`;
  await organizer.client.patch(path).send(change).expect(204);
}

/** Makes `organizer` offer `role` and `attendee` accept it. */
export async function assignRole(drive, { organizer, attendee, role }) {
  await updateAttendee(drive, { organizer, attendee }, { offeredRole: role });
  await attendee.client.patch(`/drives/${drive.id}/attendance`).send({ role }).expect(200);
}

/** Saves a new version of the drive's route in which the second stop is called `name`. */
export async function renameStop(organizer, drive, name) {
  const path = `/routes/${drive.routeId}`;
  const { body: route } = await organizer.client.get(path).expect(200);
  route.stops[1].name = name;
  await organizer.client.put(path).send(route).expect(200);
}
