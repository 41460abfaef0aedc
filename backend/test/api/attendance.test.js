import {
  approveViewer,
  assignRole,
  createDrive,
  joinAsGuest,
  joinDrive,
} from '../support/drives.js';
import { setUpTestServer } from '../support/testServer.js';
import { createVehicle } from '../support/vehicles.js';

const server = setUpTestServer();
let organizer;
let viewer;
let subject;
let subjectAttendance;
let drive;

beforeEach(async () => {
  organizer = await server.createUser({ displayName: 'Mara Quill' });
  viewer = await server.createUser({ displayName: 'Ari Stone' });
  subject = await server.createUser({ displayName: 'Jo Larkin' });
  drive = await createDrive(organizer);
  await joinDrive(viewer, drive);
  subjectAttendance = await joinDrive(subject, drive);
});

function requestAttendees(user) {
  return user.client.get(`/drives/${drive.id}/attendees`);
}

async function fetchSubjectEntry(user) {
  const { body } = await requestAttendees(user).expect(200);
  return body.items.find((item) => item.id === subjectAttendance.id);
}

async function fetchApprovals(user) {
  const { body } = await user.client.get('/approvals').expect(200);
  return body;
}

function updateAttendance(user, changes) {
  return user.client.patch(`/drives/${drive.id}/attendance`).send(changes);
}

function updateSubject(user, change) {
  return user.client.patch(`/drives/${drive.id}/attendees/${subjectAttendance.id}`).send(change);
}

async function createVehicleId(user) {
  return (await createVehicle(user)).id;
}

describe('the attendee list', () => {
  test('shows every name to the organizer', async () => {
    await joinAsGuest(server, drive, { guestName: 'Sam' });

    const { body } = await requestAttendees(organizer);

    const labels = body.items.map((item) => item.label);
    expect(labels).toEqual(['Mara Quill', 'Ari Stone', 'Jo Larkin', 'Sam']);
  });

  test('labels an unknown attendee "Driver"', async () => {
    const { body } = await requestAttendees(viewer);

    expect(body.items.map((item) => item.label)).toEqual(['Mara Quill', 'Ari Stone', 'Driver']);
  });

  test('names an attendee who shows their name to the group', async () => {
    const vehicleId = await createVehicleId(subject);
    await updateAttendance(subject, { isNameVisible: true, vehicleId });

    const entry = await fetchSubjectEntry(viewer);

    expect(entry).toMatchObject({ label: 'Jo Larkin', vehicle: { model: 'Miata' } });
  });

  test('lets an attendee hide their name after the drive has ended', async () => {
    await updateAttendance(subject, { isNameVisible: true });
    await organizer.client.post(`/drives/${drive.id}/end`);

    await updateAttendance(subject, { isNameVisible: false });

    expect(await fetchSubjectEntry(viewer)).toMatchObject({ label: 'Driver' });
  });

  test('does not give the organizer a participant id', async () => {
    const response = await requestAttendees(organizer);

    expect(response.text).not.toContain(subjectAttendance.participantId);
  });

  test('drops an attendee who leaves', async () => {
    await subject.client.delete(`/drives/${drive.id}/attendance`).expect(204);

    expect(await fetchSubjectEntry(organizer)).toBeUndefined();
  });
});

test.each(['/drives', '/drives/:id', '/drives/:id/attendees', '/share/:token', '/approvals'])(
  'the raw reply of %s holds nothing hidden from the viewer',
  async (pattern) => {
    await updateAttendance(subject, { vehicleId: await createVehicleId(subject) });
    const hiddenValues = [
      ...[subject.id, subject.email, subject.displayName, subjectAttendance.participantId],
      ...['Miata', organizer.id, organizer.email],
    ];

    const path = pattern.replace(':id', drive.id).replace(':token', drive.shareToken);
    const response = await viewer.client.get(path).expect(200);

    expect(hiddenValues.filter((value) => response.text.includes(value))).toEqual([]);
  },
);

test("an RSVP cannot name another account's vehicle", async () => {
  await updateAttendance(viewer, { vehicleId: await createVehicleId(subject) }).expect(404);
});

describe('a role', () => {
  test('does not apply while it is only offered', async () => {
    await updateSubject(organizer, { offeredRole: 'sweep' });

    expect(await fetchSubjectEntry(organizer)).toMatchObject({ role: null, offeredRole: 'sweep' });
  });

  test('applies once it is accepted', async () => {
    await assignRole(drive, { organizer, attendee: subject, role: 'sweep' });

    expect(await fetchSubjectEntry(viewer)).toMatchObject({ role: 'sweep' });
  });

  test('cannot be taken without an offer', async () => {
    await updateAttendance(subject, { role: 'lead' }).expect(409);
  });

  test('leaves its previous holder', async () => {
    await assignRole(drive, { organizer, attendee: subject, role: 'lead' });

    await assignRole(drive, { organizer, attendee: viewer, role: 'lead' });

    expect(await fetchSubjectEntry(viewer)).toMatchObject({ role: null });
  });

  test('ends when its holder is no longer going', async () => {
    await assignRole(drive, { organizer, attendee: subject, role: 'sweep' });

    const response = await updateAttendance(subject, { rsvp: 'no' });

    expect(response.body.role).toBeNull();
  });
});

describe('removal', () => {
  const reopenDrive = () => organizer.client.patch(`/drives/${drive.id}`).send({ isClosed: false });

  beforeEach(() => updateSubject(organizer, { isRemoved: true }).expect(204));

  test.each(['', '/attendees'])('takes away access to /drives/:id%s', async (suffix) => {
    await subject.client.get(`/drives/${drive.id}${suffix}`).expect(403);
  });

  test('closes the drive to a new guest', async () => {
    const response = await server.client.post('/auth/guest').send({ shareToken: drive.shareToken });

    expect(response.body.error.code).toBe('driveClosed');
  });

  test('lets other attendees change their RSVP through the link', async () => {
    expect(await joinDrive(viewer, drive, { rsvp: 'maybe' })).toMatchObject({ rsvp: 'maybe' });
  });

  test('admits a new guest after reopening', async () => {
    await reopenDrive();

    expect((await joinAsGuest(server, drive)).attendance.rsvp).toBe('going');
  });

  test('still applies to that attendee after reopening', async () => {
    await reopenDrive();

    const response = await subject.client.post(`/share/${drive.shareToken}/join`);

    expect(response.body.error.code).toBe('attendeeRemoved');
  });

  test('can be undone by the organizer', async () => {
    await updateSubject(organizer, { isRemoved: false });

    await subject.client.get(`/drives/${drive.id}`).expect(200);
  });

  test('cannot be undone by another attendee', async () => {
    await updateSubject(viewer, { isRemoved: false }).expect(403);
  });
});

describe('an approval', () => {
  async function sendApprovalRequest() {
    const input = { driveId: drive.id, participantId: subjectAttendance.participantId };
    await viewer.client.post('/approval-requests').send(input).expect(204);
    const { requests } = await fetchApprovals(subject);
    return requests[0];
  }

  test('reveals nothing while it is only requested', async () => {
    await sendApprovalRequest();

    expect(await fetchSubjectEntry(viewer)).toMatchObject({ label: 'Driver' });
  });

  test('cannot be accepted by the viewer', async () => {
    const request = await sendApprovalRequest();

    await viewer.client.post(`/approval-requests/${request.id}/accept`).expect(404);
  });

  test('names the subject to the viewer once accepted', async () => {
    await approveViewer(drive, { viewer, subject });

    expect(await fetchSubjectEntry(viewer)).toMatchObject({ label: 'Jo Larkin' });
  });

  test('does not name the subject to anyone else', async () => {
    await approveViewer(drive, { viewer, subject });

    const guest = await joinAsGuest(server, drive);

    expect(await fetchSubjectEntry(guest)).toMatchObject({ label: 'Driver' });
  });

  test('cannot be requested again on the drive where it was declined', async () => {
    const request = await sendApprovalRequest();
    await subject.client.post(`/approval-requests/${request.id}/decline`).expect(204);

    expect(await sendApprovalRequest()).toBeUndefined();
  });

  test.each(['viewer', 'subject'])('can be revoked by the %s', async (side) => {
    await approveViewer(drive, { viewer, subject });
    const { viewers } = await fetchApprovals(subject);

    await { viewer, subject }[side].client.delete(`/approvals/${viewers[0].id}`).expect(204);

    expect(await fetchSubjectEntry(viewer)).toMatchObject({ label: 'Driver' });
  });
});
