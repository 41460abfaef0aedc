import { createPoint } from '@cavalcade/core/test/support/drafts';
import { screen } from '@testing-library/react-native';
import i18n from '../../src/i18n/i18n';
import { selectPlanner } from '../../src/store/planner';
import { fillField, pressControl } from '../support/controls';
import { createFakeLocation } from '../support/fakeLocation';
import { setUpRealServer } from '../support/realServer';
import { renderApp } from '../support/renderApp';
import { createStallingFetch } from '../support/stalledRequests';

const TEXT = 'Millbrook to Fairview, no tolls, with the Miata club';

const server = setUpRealServer({ hasRegion: true });

async function openDescribeScreen({ usedPlanCount = 0, deviceServices } = {}) {
  const user = await server.createUser();
  for (let count = 0; count < usedPlanCount; count++) {
    await user.client.post('/directions/describe', { text: TEXT });
  }
  return renderApp({ server, user, screenName: 'DescribeDrive', deviceServices });
}

async function submitText(text) {
  await fillField('Your drive', text);
  await pressControl('Plan my drive');
}

test('acceptance check 7: the third plan of a free day opens the paywall', async () => {
  await openDescribeScreen({ usedPlanCount: 2 });

  await submitText(TEXT);

  expect(await screen.findByText(i18n.t('billing.reasons.aiPlans'))).toBeOnTheScreen();
});

test('keeps the text behind the paywall', async () => {
  await openDescribeScreen({ usedPlanCount: 2 });
  await submitText(TEXT);

  await pressControl('Close');

  expect(await screen.findByDisplayValue(TEXT)).toBeOnTheScreen();
});

test('explains the planned drive', async () => {
  await openDescribeScreen();

  await submitText(`${TEXT}, via Atlantis`);

  expect(await screen.findByText('1 of 2 free descriptions left today')).toBeOnTheScreen();
  expect(screen.getByText('No tolls')).toBeOnTheScreen();
  expect(screen.getByText('“with the Miata club”')).toBeOnTheScreen();
  expect(screen.getByText(/couldn’t find “Atlantis”/)).toBeOnTheScreen();
});

test('opens a drive from the current location in the planner', async () => {
  const location = createFakeLocation({ permission: 'undetermined', location: createPoint(0, 0) });
  const { services } = await openDescribeScreen({ deviceServices: { location } });
  await submitText('to Lakeside');

  await pressControl('Open in planner');

  await screen.findByRole('button', { name: 'Save route', disabled: false });
  const { plan } = selectPlanner(services.store.getState());
  expect(plan).toMatchObject({ title: 'Millbrook to Lakeside', source: 'ai' });
});

test('offers to correct a place name', async () => {
  await openDescribeScreen();
  await submitText('Millbrook to Fairv');

  await pressControl('Use it');

  expect(await screen.findByDisplayValue('Millbrook to Fairview')).toBeOnTheScreen();
});

test('returns to the text when a slow plan is cancelled', async () => {
  await openDescribeScreen({ deviceServices: { fetch: createStallingFetch('/describe') } });
  await submitText(TEXT);

  await pressControl('Cancel');

  expect(await screen.findByDisplayValue(TEXT)).toBeOnTheScreen();
});
