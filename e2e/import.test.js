import { readFile } from 'node:fs/promises';
import { createGpxFile, spreadPoints, formatTrack } from '@cavalcade/backend/test/support/gpxFiles';
import { createDraft, createPoint } from '@cavalcade/core/test/support/drafts';
import { chooseFile, dispatchFileDrag } from './support/files.js';
import { setUpWebPlanner } from './support/webPlanner.js';

const TRACK_POINTS = spreadPoints(
  [createPoint(0, 0), createPoint(0, 4000), createPoint(6000, 4000)],
  100,
);
const GPX_FILE = {
  name: 'ridge.gpx',
  text: String(createGpxFile(formatTrack([TRACK_POINTS], 'Ridge run'))),
};
const { server, openPage } = setUpWebPlanner();

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openPlanTab(user) {
  const page = await openPage({ user });
  await page.getByRole('tab', { name: 'Plan' }).click();
  return page;
}

async function openImportScreen(user) {
  const page = await openPlanTab(user ?? (await server.createUser()));
  await pressButton(page, 'Import');
  await page.getByText('drop it anywhere').waitFor();
  return page;
}

async function openRouteMenu() {
  const user = await server.createUser();
  await user.client.post('/routes').send({ title: 'Lakes', ...createDraft() });
  const page = await openPlanTab(user);
  await page.getByRole('button', { name: 'Lakes' }).click();
  await pressButton(page, 'More options');
  return page;
}

test('a dropped GPX file is saved as a route on its roads', async () => {
  const user = await server.createUser();
  const page = await openImportScreen(user);

  await dispatchFileDrag(page, 'drop', GPX_FILE);
  await pressButton(page, 'Open in planner');
  await pressButton(page, 'Save route');
  await Promise.all([page.waitForResponse('**/routes'), pressButton(page, 'Save')]);

  const { body } = await user.client.get('/routes');
  expect(body.items).toMatchObject([
    { title: 'Ridge run', source: 'gpx', distanceM: expect.closeTo(10_000, -2) },
  ]);
});

test('a chosen file that is not GPX gets a message naming the cause', async () => {
  const page = await openImportScreen();

  await chooseFile(page, 'Choose a GPX file', { name: 'ridge.kml', text: '<kml></kml>' });

  expect(await page.getByText('isn’t a GPX file').textContent()).toContain(
    'Export the route as GPX',
  );
});

test('a typed link is previewed after Enter', async () => {
  const page = await openImportScreen();
  const field = page.getByRole('textbox', { name: 'Link' });

  await field.fill('maps.apple.com/?saddr=Millbrook&daddr=Fairview');
  await field.press('Enter');

  expect(await page.getByRole('heading', { name: 'Millbrook' }).textContent()).toBe(
    'Millbrook to Fairview',
  );
});

test('Export GPX downloads the route', async () => {
  const page = await openRouteMenu();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export GPX'),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain('<name>Overlook</name>');
});

test('Route sheet loads the directions for printing', async () => {
  const page = await openRouteMenu();

  await pressButton(page, 'Route sheet');

  expect(await page.frameLocator('iframe').locator('body').textContent()).toContain(
    'Turn right onto Lake Road',
  );
});
