import { finishDrive } from '@cavalcade/backend/services/driveLifecycle';
import { createRoute } from '@cavalcade/backend/services/routes';
import { addAttendees, changeAttendee, createSampleDrive } from '../../dev/seed/drives.js';

const LONG_TEXTS = {
  title: 'Green Mountain Sports Car Club Annual Foliage Tour',
  meetPlace: 'Overflow lot behind the old creamery on Depot Street',
};

function addLongNames(route) {
  const stops = route.stops.map((stop) => ({
    ...stop,
    name: `${stop.name} beside the covered bridge on the old turnpike`,
    notes: 'Park nose out along the fence, and leave the farm gate clear.',
  }));
  return { ...route, title: LONG_TEXTS.title, stops };
}

/**
 * A drive with long names, for scenes that must not change the seeded drives. It can have a final
 * `status`, or an `attendeeChange` that the organizer made to its one attendee.
 */
export async function createSceneDrive({ server, seed }, { status, attendeeChange } = {}) {
  const { context } = server;
  const organizer = await server.createUser({ displayName: 'Marguerite Featherstonehaugh' });
  const attendee = await server.createUser({ displayName: 'Maximilian Oyelaran-Whitcombe' });
  const actor = { userId: organizer.id };
  const route = await createRoute(context, actor, addLongNames(seed.routes.roundTrip));
  const drive = await createSampleDrive(context, { organizer, route, ...LONG_TEXTS });
  await addAttendees(context, drive, [attendee]);
  if (attendeeChange) await changeAttendee(context, drive, attendee, attendeeChange);
  if (status) await finishDrive(context, actor, drive.id, status);
  return { organizer, attendee, drive, route };
}

/** Scrolls the section titled `name` to the top of the screen. */
export function scrollToSection(page, name) {
  const heading = page.getByRole('heading', { name }).last();
  return heading.evaluate((element) => {
    element.style.scrollMarginTop = '72px';
    element.scrollIntoView();
  });
}
