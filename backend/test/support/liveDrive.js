import { createDrive, joinDrive } from './drives.js';

/** A live drive of the organizer Mara, with the attendees Jo (`first`) and Ari (`second`). */
export async function createLiveDrive(server) {
  const organizer = await server.createUser({ displayName: 'Mara Quinn' });
  const first = await server.createUser({ displayName: 'Jo Lindqvist' });
  const second = await server.createUser({ displayName: 'Ari Okafor' });
  const drive = await createDrive(organizer);
  await joinDrive(first, drive);
  await joinDrive(second, drive);
  await organizer.client.post(`/drives/${drive.id}/start`).expect(200);
  return { drive, organizer, first, second };
}
