import { updateAttendance } from '@cavalcade/backend/services/attendance';
import { findAttendee } from '@cavalcade/backend/services/driveAccess';
import { startDrive } from '@cavalcade/backend/services/driveLifecycle';
import { saveParticipantStates } from '@cavalcade/backend/services/liveDrives';
import { createRoute } from '@cavalcade/backend/services/routes';
import { decodeLine, getPointAt } from '@cavalcade/core/geometry/line';
import { addAttendees, changeAttendee, createSampleDrive } from '../../dev/seed/drives.js';
import { startSimulatedDriver } from '../../dev/simulatedDrivers/simulatedDriver.js';
import { advanceCar, startSimulatedDrive } from './simulatedDrive.js';

const HISTORY_MS = 4 * 60_000;
const VIEWER_PROGRESS_M = 4000;
export const FRONT_CARS = [
  { progressM: 4480, name: 'Mara', role: 'lead' },
  { progressM: 4170 },
  { progressM: 3900, name: 'Jo' },
];
export const CLOSE_GROUP = [
  ...FRONT_CARS,
  ...[3760, 3640, 3490, 3350, 3200, 3080].map((progressM) => ({ progressM })),
  { progressM: 2900, name: 'Ari', role: 'sweep' },
];

/** Stores what `car` did 4 minutes ago: it stood where it is now, or it left the drive. */
async function saveHistory(context, { drive, route, user }, car) {
  const { participantId } = await findAttendee(context, { userId: user.id }, drive.id);
  const updatedAtMs = Date.now() - HISTORY_MS;
  const point = getPointAt(decodeLine(route.geometry), car.progressM);
  const anchor = { ...point, timestampMs: updatedAtMs };
  const hasLeft = car.condition === 'left';
  const position = hasLeft ? null : { ...point, progressM: car.progressM, routeVersion: 1, anchor };
  await saveParticipantStates(context, drive.id, [
    { participantId, position, hasLeft, updatedAtMs },
  ]);
}

async function addCar(server, { drive, route, user }, car) {
  const { context, url } = server;
  await addAttendees(context, drive, [user]);
  if (car.role) await changeAttendee(context, drive, user, { offeredRole: car.role });
  const changes = { role: car.role ?? null, isNameVisible: Boolean(car.name) };
  await updateAttendance(context, { userId: user.id }, drive.id, changes);
  if (car.condition) await saveHistory(context, { drive, route, user }, car);
  return { url, token: user.token, driveId: drive.id, route, getProgressM: () => car.progressM };
}

/**
 * Starts a new drive with `cars`, each `{ progressM, name?, role?, condition? }`, where
 * `condition` is 'stopped', 'noSignal' or 'left'. `organizer` and `attendee` are free to view it.
 */
async function startSceneGroup({ server, seed }, cars) {
  const { context } = server;
  const organizer = await server.createUser({ displayName: 'Noor' });
  const attendee = await server.createUser();
  const route = await createRoute(context, { userId: organizer.id }, seed.routes.roundTrip);
  const drive = await createSampleDrive(context, { organizer, route });
  await addAttendees(context, drive, [attendee]);
  await startDrive(context, { userId: organizer.id }, drive.id);

  const driverOptions = [];
  for (const car of cars) {
    const user = await server.createUser({ displayName: car.name });
    const options = await addCar(server, { drive, route, user }, car);
    if (!car.condition || car.condition === 'stopped') driverOptions.push(options);
  }
  const drivers = await Promise.all(driverOptions.map(startSimulatedDriver));
  return { organizer, attendee, drive, route, drivers };
}

export async function startGroup(scene, cars) {
  const group = await startSceneGroup(scene, cars);
  scene.page.on('close', () => group.drivers.forEach((driver) => driver.stop()));
  return group;
}

export async function navigateInGroup(scene, cars, { viewer = 'organizer', ...options } = {}) {
  const group = await startGroup(scene, cars);
  const { drive, route } = group;
  await scene.app.launch(group[viewer]);
  await startSimulatedDrive(scene.page, { route, driveId: drive.id, isSharing: true, ...options });
  await advanceCar(scene.page, VIEWER_PROGRESS_M);
  await scene.page.getByRole('button', { name: /ahead|No one else/ }).waitFor();
  return group;
}
