import { createDraft } from '@cavalcade/core/test/support/drafts';
import { simulateDrive } from '@cavalcade/core/test/support/locations';
import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl } from '../support/controls';
import { createTestCar } from '../support/driving';
import { setUpRealServer } from '../support/realServer';
import { renderApp } from '../support/renderApp';

const server = setUpRealServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

async function recordDrive({ isOnline }) {
  const { services } = await renderApp({ server, user, isOnline, screenName: 'Record' });
  await pressControl('Start recording');
  await screen.findByText('Waiting for GPS');
  await createTestCar(services).emitBatch(simulateDrive(createDraft()));
  await pressControl('Finish and save');
  await pressControl('See your recording');
}

test('shows a recording that is still waiting for signal', async () => {
  await recordDrive({ isOnline: false });

  expect(await screen.findByText('Waiting to send')).toBeVisible();
});

test('shows a name that was changed without signal', async () => {
  await recordDrive({ isOnline: false });
  await pressControl('More options');
  await pressControl('Rename');

  await fillField('Name', 'Ridge run');
  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'Ridge run' })).toBeVisible();
});

test('deletes a recording after a confirmation', async () => {
  await recordDrive({ isOnline: true });
  await screen.findByRole('button', { name: 'Save as route' });

  await pressControl('More options');
  await pressControl('Delete recording');
  await pressControl('Delete');

  await waitFor(async () => expect((await user.client.get('/recordings')).items).toEqual([]));
});
