import { createSceneDrive, scrollToSection } from '../driveScenes.js';

async function openDrive(app, user, drive, screenName = 'DriveDetail') {
  await app.launch(user);
  await app.openScreen(screenName, { driveId: drive.id });
}

async function openNewDriveForm({ app, seed }) {
  await app.launch(seed.users.organizer);
  await app.openScreen('DriveForm', { routeId: seed.routes.roundTrip.id });
}

async function searchMeetingPlace(scene) {
  await openNewDriveForm(scene);
  await scene.app.pressControl('Meet somewhere else');
  await scene.page.getByLabel('Search for a place or address').fill(scene.seed.towns[1].name);
}

const listScenes = [
  { name: 'drives', show: ({ app, seed }) => app.launch(seed.users.organizer) },
  {
    name: 'drives-wide',
    viewports: ['1440'],
    show: ({ app, seed }) => app.launch(seed.users.organizer),
  },
  { name: 'drives-attending', show: ({ app, seed }) => app.launch(seed.users.driver) },
  { name: 'drives-empty', show: ({ app, seed }) => app.launch(seed.users.newcomer) },
  {
    name: 'drives-past',
    async show({ app, seed }) {
      await app.launch(seed.users.organizer);
      await app.pressControl('Past', 'radio');
    },
  },
  {
    name: 'drives-past-empty',
    async show({ app, seed }) {
      await app.launch(seed.users.newcomer);
      await app.pressControl('Past', 'radio');
    },
  },
  {
    name: 'drives-loading',
    async show({ app, seed }) {
      await app.stallRequests('/drives');
      await app.launch(seed.users.organizer);
    },
  },
  {
    name: 'drives-failed',
    async show({ app, seed }) {
      await app.failRequests();
      await app.launch(seed.users.organizer);
    },
  },
  {
    name: 'drives-unsent',
    async show(scene) {
      await openNewDriveForm(scene);
      await scene.app.waitUntilIdle();
      await scene.app.failRequests();
      await scene.app.pressControl('Create drive');
    },
  },
];

const detailScenes = [
  {
    name: 'drive-detail',
    show: ({ app, seed }) => openDrive(app, seed.users.driver, seed.drives.planned),
  },
  {
    name: 'drive-detail-live',
    show: ({ app, seed }) => openDrive(app, seed.users.organizer, seed.drives.live),
  },
  {
    name: 'drive-detail-ended',
    show: ({ app, seed }) => openDrive(app, seed.users.organizer, seed.drives.past),
  },
  {
    name: 'drive-detail-loading',
    async show({ app, seed }) {
      await app.stallRequests('/drives');
      await openDrive(app, seed.users.driver, seed.drives.planned);
    },
  },
  {
    name: 'drive-detail-no-signal',
    async show({ app, seed }) {
      await app.failRequests('/routes');
      await openDrive(app, seed.users.driver, seed.drives.planned);
    },
  },
  {
    name: 'drive-detail-wide',
    viewports: ['1440'],
    show: ({ app, seed }) => openDrive(app, seed.users.organizer, seed.drives.live),
  },
  {
    name: 'drive-detail-timetable',
    async show({ app, page, seed }) {
      await openDrive(app, seed.users.driver, seed.drives.live);
      await app.waitUntilIdle();
      await scrollToSection(page, 'Meeting place');
    },
  },
  {
    name: 'drive-detail-attendance',
    async show({ app, page, seed }) {
      await openDrive(app, seed.users.driver, seed.drives.planned);
      await app.waitUntilIdle();
      await scrollToSection(page, 'Attendees');
    },
  },
  {
    name: 'drive-detail-menu',
    async show({ app, seed }) {
      await openDrive(app, seed.users.organizer, seed.drives.planned);
      await app.pressControl('More options');
    },
  },
  {
    name: 'drive-detail-role-offer',
    async show(scene) {
      const { attendee, drive } = await createSceneDrive(scene, {
        attendeeChange: { offeredRole: 'sweep' },
      });
      await openDrive(scene.app, attendee, drive);
    },
  },
  {
    name: 'drive-detail-cancelled',
    async show(scene) {
      const { organizer, drive } = await createSceneDrive(scene, { status: 'cancelled' });
      await openDrive(scene.app, organizer, drive);
    },
  },
];

const formScenes = [
  { name: 'drive-form', show: openNewDriveForm },
  { name: 'drive-form-search', show: searchMeetingPlace },
  {
    name: 'drive-form-routes',
    async show({ app, seed }) {
      await app.launch(seed.users.organizer);
      await app.openScreen('DriveForm');
    },
  },
  {
    name: 'drive-form-no-routes',
    async show({ app, seed }) {
      await app.launch(seed.users.newcomer);
      await app.openScreen('DriveForm');
    },
  },
  {
    name: 'drive-form-distant-place',
    async show(scene) {
      await searchMeetingPlace(scene);
      await scene.app.pressControl(scene.seed.towns[1].name);
      await scrollToSection(scene.page, 'Meeting place');
    },
  },
  {
    name: 'drive-form-past-date',
    async show(scene) {
      await openNewDriveForm(scene);
      await scene.page.getByLabel('Date', { exact: true }).fill('2020-05-02');
      await scene.app.pressControl('Create drive');
    },
  },
];

const peopleScenes = [
  {
    name: 'attendees',
    show: ({ app, seed }) => openDrive(app, seed.users.driver, seed.drives.planned, 'Attendees'),
  },
  {
    name: 'attendees-menu',
    async show({ app, seed }) {
      await openDrive(app, seed.users.organizer, seed.drives.live, 'Attendees');
      await app.pressControl('Ari, Going');
    },
  },
  {
    name: 'attendees-closed',
    async show(scene) {
      const { organizer, drive } = await createSceneDrive(scene, {
        attendeeChange: { isRemoved: true },
      });
      await openDrive(scene.app, organizer, drive, 'Attendees');
    },
  },
  {
    name: 'attendee-removed',
    async show(scene) {
      const { attendee, drive } = await createSceneDrive(scene, {
        attendeeChange: { isRemoved: true },
      });
      await openDrive(scene.app, attendee, drive);
    },
  },
  {
    name: 'drive-invite',
    show: ({ app, seed }) =>
      openDrive(app, seed.users.organizer, seed.drives.planned, 'DriveInvite'),
  },
  {
    name: 'privacy',
    async show({ app, seed }) {
      await app.launch(seed.users.driver);
      await app.openScreen('Privacy');
    },
  },
  {
    name: 'privacy-empty',
    async show({ app, seed }) {
      await app.launch(seed.users.newcomer);
      await app.openScreen('Privacy');
    },
  },
];

export default [...listScenes, ...detailScenes, ...formScenes, ...peopleScenes];
