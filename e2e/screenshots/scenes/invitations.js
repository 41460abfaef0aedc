import { createSceneDrive, scrollToSection } from '../driveScenes.js';

const UNKNOWN_DRIVE = { shareToken: 'AAAAAAAAAAAAAAAA' };

function openLinkInApp({ app }, drive, user) {
  return app.launch(user, `/d/${drive.shareToken}`);
}

function openLinkInBrowser({ page, server }, drive) {
  return page.goto(`${server.url}/d/${drive.shareToken}`);
}

const appScenes = [
  { name: 'join', show: (scene) => openLinkInApp(scene, scene.seed.drives.planned) },
  {
    name: 'join-signed-in',
    show: (scene) => openLinkInApp(scene, scene.seed.drives.live, scene.seed.users.newcomer),
  },
  { name: 'join-invalid', show: (scene) => openLinkInApp(scene, UNKNOWN_DRIVE) },
  { name: 'join-ended', show: (scene) => openLinkInApp(scene, scene.seed.drives.past) },
  {
    name: 'join-cancelled',
    async show(scene) {
      const { drive } = await createSceneDrive(scene, { status: 'cancelled' });
      await openLinkInApp(scene, drive);
    },
  },
  {
    name: 'join-closed',
    async show(scene) {
      const { drive } = await createSceneDrive(scene, { attendeeChange: { isRemoved: true } });
      await openLinkInApp(scene, drive);
    },
  },
  {
    name: 'join-paste',
    async show({ app, page }) {
      await app.launch();
      await app.openScreen('JoinDrive');
      await page.getByLabel('Drive link').fill('See you on Sunday');
      await app.pressControl('Find the drive');
    },
  },
  {
    name: 'join-guest-drives',
    async show(scene) {
      const { drive } = await createSceneDrive(scene);
      await openLinkInApp(scene, drive);
      await scene.app.pressControl('Join');
      await scene.page.getByRole('button', { name: 'Start drive' }).waitFor();
      await scene.app.pressControl('Back');
    },
  },
];

const pageScenes = [
  {
    name: 'invitation',
    viewports: ['320', '430', '1440'],
    show: (scene) => openLinkInBrowser(scene, scene.seed.drives.live),
  },
  { name: 'invitation-ended', show: (scene) => openLinkInBrowser(scene, scene.seed.drives.past) },
  { name: 'invitation-invalid', show: (scene) => openLinkInBrowser(scene, UNKNOWN_DRIVE) },
  {
    name: 'invitation-timetable',
    async show(scene) {
      await openLinkInBrowser(scene, scene.seed.drives.live);
      await scrollToSection(scene.page, 'Timetable');
    },
  },
  {
    name: 'invitation-cancelled',
    async show(scene) {
      const { drive } = await createSceneDrive(scene, { status: 'cancelled' });
      await openLinkInBrowser(scene, drive);
    },
  },
];

export default [...appScenes, ...pageScenes];
