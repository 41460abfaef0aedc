import { joinDrive } from '@cavalcade/backend/test/support/drives';
import { EMPTY_FORECAST } from '@cavalcade/core/conditions/forecast';
import { getLocalDate } from '@cavalcade/core/text/dateTime';
import { createDraft } from '@cavalcade/core/test/support/drafts';
import { createSceneDrive, scrollToSection } from '../driveScenes.js';

const MONTH_MS = 30 * 24 * 3600 * 1000;

async function openDrive(scene, screenName, isSubscriber) {
  const { drive } = await createSceneDrive(scene);
  const user = await scene.server.createUser({ isSubscriber });
  await joinDrive(user, drive);
  await scene.app.launch(user);
  await scene.app.openScreen(screenName, { driveId: drive.id });
}

async function openConditions(scene, { isSubscriber = true } = {}) {
  await openDrive(scene, 'Conditions', isSubscriber);
  await scene.page.getByRole('heading', { name: 'Watch for' }).waitFor();
}

async function showSection(scene, name) {
  await openConditions(scene);
  await scene.app.waitUntilIdle();
  await scrollToSection(scene.page, name);
}

async function openDepartureSheet(scene) {
  await openConditions(scene);
  await scene.page.getByRole('button', { name: /^Leave \d/ }).click();
}

async function showWithForecastClient(scene, forecastClient) {
  const { integrations } = scene.server.context;
  const previousClient = integrations.forecastClient;
  integrations.forecastClient = forecastClient;
  await openConditions(scene);
  return () => Object.assign(integrations, { forecastClient: previousClient });
}

export default [
  { name: 'conditions', show: (scene) => openConditions(scene) },
  { name: 'conditions-wide', viewports: ['1440'], show: (scene) => openConditions(scene) },
  { name: 'conditions-flags', show: (scene) => showSection(scene, 'Watch for') },
  {
    name: 'conditions-flag-selected',
    async show(scene) {
      await showSection(scene, 'Watch for');
      await scene.page
        .getByText(/^(Miles|Km) .* · /)
        .first()
        .click();
    },
  },
  { name: 'conditions-popular-times', show: (scene) => showSection(scene, 'Popular times') },
  { name: 'conditions-signal', show: (scene) => showSection(scene, 'Phone signal') },
  { name: 'conditions-locked', show: (scene) => openConditions(scene, { isSubscriber: false }) },
  { name: 'conditions-departure', show: openDepartureSheet },
  {
    name: 'conditions-too-far-ahead',
    async show(scene) {
      await openDepartureSheet(scene);
      await scene.page.getByLabel('Date').fill(getLocalDate(Date.now() + MONTH_MS));
      await scene.app.pressControl('Show conditions');
    },
  },
  {
    name: 'conditions-not-configured',
    isSerial: true,
    show: (scene) => showWithForecastClient(scene, null),
  },
  {
    name: 'conditions-forecast-failed',
    isSerial: true,
    show: (scene) =>
      showWithForecastClient(scene, { getForecasts: () => Promise.reject(new Error('timeout')) }),
  },
  {
    name: 'conditions-forecast-empty',
    isSerial: true,
    show: (scene) =>
      showWithForecastClient(scene, { getForecasts: (points) => points.map(() => EMPTY_FORECAST) }),
  },
  {
    name: 'conditions-no-counts',
    async show({ app, page, server }) {
      const user = await server.createUser({ isSubscriber: true });
      const reply = await user.client
        .post('/routes')
        .send({ title: 'Lake Road', ...createDraft() });
      await app.launch(user);
      await app.openScreen('Conditions', { routeId: reply.body.id });
      await app.waitUntilIdle();
      await scrollToSection(page, 'Popular times');
    },
  },
  {
    name: 'conditions-loading',
    async show(scene) {
      await scene.app.stallRequests('/conditions');
      await openConditions(scene);
    },
  },
  {
    name: 'conditions-no-signal',
    async show(scene) {
      await scene.app.failRequests('/conditions');
      await openDrive(scene, 'Conditions', true);
    },
  },
  {
    name: 'conditions-drive-summary',
    async show(scene) {
      await openDrive(scene, 'DriveDetail', false);
      await scene.page.getByText('Download before you go').scrollIntoViewIfNeeded();
    },
  },
];
