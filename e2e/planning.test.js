import { setUpWebPlanner } from './support/webPlanner.js';

const { server, openPage } = setUpWebPlanner();

function pressControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).click();
}

/** Opens the planner as a new user and adds the towns `townNames` by search. */
async function planThrough(townNames) {
  const user = await server.createUser();
  const page = await openPage({ user });
  await pressControl(page, 'Plan', 'tab');
  await pressControl(page, 'New route');
  for (const townName of townNames) {
    await page.getByLabel('Search or tap the map').fill(townName);
    await pressControl(page, townName);
  }
  await page.getByRole('button', { name: 'Save route', disabled: false }).waitFor();
  return { page, user };
}

async function saveRoute({ page, user }) {
  await pressControl(page, 'Save route');
  await page.getByLabel('Route name').press('Enter');
  await page.getByText('Drive it now').waitFor();
  const list = await user.client.get('/routes');
  return (await user.client.get(`/routes/${list.body.items[0].id}`)).body;
}

const getStopNames = (route) => route.stops.map((stop) => stop.name);

test('signs in with an emailed code', async () => {
  const { email } = await server.createUser();
  const page = await openPage();
  await pressControl(page, 'Continue with email');
  await page.getByRole('textbox').fill(email);
  await page.keyboard.press('Enter');
  const codeField = page.getByRole('textbox', { name: /code/i });
  await codeField.waitFor();

  await codeField.fill(server.inbox.findLatestCode(email));

  expect(await page.getByRole('heading', { name: 'Your drives' }).textContent()).toBe(
    'Your drives',
  );
});

test('saves a searched route to the account', async () => {
  const planner = await planThrough(['Millbrook', 'Fairview', 'Lakeside']);

  expect(getStopNames(await saveRoute(planner))).toEqual(['Millbrook', 'Fairview', 'Lakeside']);
});

test('adds a stop with a click on the map', async () => {
  const planner = await planThrough(['Millbrook', 'Fairview']);
  const fairviewPin = planner.page.locator('.maplibregl-marker', { hasText: '2' });
  await fairviewPin.hover();
  const pin = await fairviewPin.boundingBox();

  // Lake Road runs south from Fairview.
  await planner.page.mouse.click(pin.x + pin.width / 2, pin.y + 150);
  await planner.page
    .getByRole('button', { name: /^Edit / })
    .nth(2)
    .waitFor();

  expect((await saveRoute(planner)).stops).toHaveLength(3);
});

test('reorders stops with the mouse', async () => {
  const planner = await planThrough(['Millbrook', 'Fairview']);
  const { mouse } = planner.page;
  const handle = await planner.page.getByTestId('stop-handle-0').boundingBox();

  await mouse.move(handle.x + 20, handle.y + 20);
  await mouse.down();
  await mouse.move(handle.x + 20, handle.y + 20 + handle.height, { steps: 8 });
  await mouse.up();

  expect(getStopNames(await saveRoute(planner))).toEqual(['Fairview', 'Millbrook']);
});

test('undoes the last edit with the keyboard', async () => {
  const planner = await planThrough(['Millbrook', 'Fairview', 'Lakeside']);

  await planner.page.keyboard.press('ControlOrMeta+z');

  expect(getStopNames(await saveRoute(planner))).toEqual(['Millbrook', 'Fairview']);
});
