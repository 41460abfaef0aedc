import { getDefaultMeetingPlace } from '@cavalcade/core/drive/meetingPlace';
import { createDraft } from '@cavalcade/core/test/support/drafts';

/** Creates a drive that meets at the start of `route`, unless `fields` say otherwise. */
export function postDrive(organizer, route, fields) {
  const defaults = { routeId: route.id, title: route.title, ...getDefaultMeetingPlace(route) };
  return organizer.client.post('/drives', { ...defaults, ...fields });
}

/** Creates the organizer Mara with one saved route. */
export async function createOrganizer(server) {
  const organizer = await server.createUser({ displayName: 'Mara' });
  const route = await organizer.client.post('/routes', { title: 'Lake Run', ...createDraft() });
  return { organizer, route };
}

/** Creates a planned drive of Mara's that Jo has joined. */
export async function createSharedDrive(server) {
  const { organizer, route } = await createOrganizer(server);
  const drive = await postDrive(organizer, route, { startsAt: '2099-10-11T12:00:00Z' });
  const attendee = await server.createUser({ displayName: 'Jo' });
  const attendance = await attendee.client.post(`/share/${drive.shareToken}/join`, {});
  return { organizer, attendee, attendance, route, drive };
}
