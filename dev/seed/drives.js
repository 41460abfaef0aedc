import {
  acceptApprovalRequest,
  listApprovals,
  requestApproval,
} from '@cavalcade/backend/services/approvals';
import { joinDrive, updateAttendance } from '@cavalcade/backend/services/attendance';
import { updateAttendee } from '@cavalcade/backend/services/attendees';
import { findAttendee } from '@cavalcade/backend/services/driveAccess';
import { finishDrive, startDrive } from '@cavalcade/backend/services/driveLifecycle';
import { createDrive, getDrive } from '@cavalcade/backend/services/drives';
import { listVehicles } from '@cavalcade/backend/services/vehicles';
import { getDefaultMeetingPlace } from '@cavalcade/core/drive/meetingPlace';
import { fromLocalDateTime, getTimeZone } from '@cavalcade/core/drive/schedule';
import { driveInputSchema } from '@cavalcade/core/schemas/drive';
import { getLocalDate } from '@cavalcade/core/text/dateTime';
import { millisecondsInDay } from 'date-fns/constants';

const MAYBE_COUNT = 3;
const NOTES =
  'Arrive with a full tank. Radios on channel 7. We regroup at every stop, so there is no need to chase the car in front.';

function toActor(user) {
  return { userId: user.id };
}

/** 9:30 at the start of `route`, `dayCount` days from today. */
function getMorningStart(route, dayCount) {
  const timeZone = getTimeZone(route.stops[0]);
  return fromLocalDateTime(
    `${getLocalDate(Date.now() + dayCount * millisecondsInDay, timeZone)}T09:30`,
    timeZone,
  );
}

/** Creates a drive of `organizer` that is named after `route` and meets at its start. */
export function createSampleDrive(
  context,
  { organizer, route, startsAt = getMorningStart(route, 8), ...fields },
) {
  const input = driveInputSchema.parse({
    routeId: route.id,
    title: route.title,
    ...getDefaultMeetingPlace(route),
    startsAt: startsAt.toISOString(),
    notes: NOTES,
    ...fields,
  });
  return createDrive(context, toActor(organizer), input);
}

/** Joins `users` with their first vehicle. Every second one shows their name to the group. */
export async function addAttendees(context, drive, users, rsvp = 'going') {
  for (const [index, user] of users.entries()) {
    const { items: vehicles } = await listVehicles(context, toActor(user));
    const input = { rsvp, vehicleId: vehicles[0]?.id ?? null, isNameVisible: index % 2 === 1 };
    await joinDrive(context, toActor(user), drive.id, input);
  }
}

/** Applies the organizer's `change` to the attendee `user`. */
export async function changeAttendee(context, drive, user, change) {
  const attendee = await findAttendee(context, toActor(user), drive.id);
  const ids = { driveId: drive.id, attendeeId: attendee.id };
  await updateAttendee(context, { userId: drive.organizerId }, ids, change);
}

async function sendApprovalRequest(context, drive, { viewer, subject }) {
  const attendee = await findAttendee(context, toActor(subject), drive.id);
  await requestApproval(context, toActor(viewer), { driveId: drive.id, attendeeId: attendee.id });
}

async function approveViewer(context, drive, { viewer, subject }) {
  await sendApprovalRequest(context, drive, { viewer, subject });
  const { requests } = await listApprovals(context, toActor(subject));
  for (const request of requests.filter(({ name }) => name === viewer.displayName)) {
    await acceptApprovalRequest(context, toActor(subject), request.id);
  }
}

async function seedLiveDrive(context, { users: { organizer, driver }, members, routes }) {
  const startsAt = getMorningStart(routes.roundTrip, 0);
  const drive = await createSampleDrive(context, { organizer, route: routes.roundTrip, startsAt });
  const [sweep, friend, requester] = members;
  await addAttendees(context, drive, [driver, ...members]);
  await changeAttendee(context, drive, organizer, { offeredRole: 'lead' });
  await changeAttendee(context, drive, sweep, { offeredRole: 'sweep' });
  await updateAttendance(context, toActor(sweep), drive.id, { role: 'sweep' });
  await approveViewer(context, drive, { viewer: organizer, subject: driver });
  await approveViewer(context, drive, { viewer: driver, subject: friend });
  await sendApprovalRequest(context, drive, { viewer: requester, subject: driver });
  return startDrive(context, toActor(organizer), drive.id);
}

async function seedPlannedDrive(context, { users: { organizer, driver }, members, routes }) {
  const drive = await createSampleDrive(context, { organizer, route: routes.cruise });
  await addAttendees(context, drive, [driver, ...members.slice(MAYBE_COUNT)]);
  await addAttendees(context, drive, members.slice(0, MAYBE_COUNT), 'maybe');
  return getDrive(context, toActor(organizer), drive.id);
}

async function seedPastDrive(context, { users: { organizer, driver }, members, routes }) {
  const startsAt = getMorningStart(routes.loop, -6);
  const drive = await createSampleDrive(context, { organizer, route: routes.loop, startsAt });
  await addAttendees(context, drive, [driver, ...members.slice(members.length / 2)]);
  return finishDrive(context, toActor(organizer), drive.id, 'ended');
}

/** Gives the organizer a live, a planned and an ended drive, each with attendees. */
export async function seedDrives(context, seed) {
  return {
    live: await seedLiveDrive(context, seed),
    planned: await seedPlannedDrive(context, seed),
    past: await seedPastDrive(context, seed),
  };
}
