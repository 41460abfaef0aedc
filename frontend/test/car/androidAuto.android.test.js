import { waitFor } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { setUpRealServer } from '../support/realServer';
import {
  expireAlert,
  findAlert,
  launchFromCar,
  pressButton,
  pressStart,
  waitForDirections,
} from './carControls';
import { getSession, setUpCarFixture } from './carSetup';
import { disconnectHeadUnit, headUnit } from './fakeHeadUnit';

jest.mock('react-native-nitro-modules', () => require('./fakeHeadUnit'));

const server = setUpRealServer();
const { fixture, driveAs } = setUpCarFixture(server);

test('shows a message on two lines', async () => {
  await launchFromCar({ server, user: fixture.attendee });

  await pressStart('Club run');

  expect(await waitForDirections()).toMatchObject({
    title: 'Finding you',
    text: 'Waiting for GPS',
  });
});

test('draws white glyphs by day from the bundled font', async () => {
  await driveAs(fixture.attendee, 1000);

  expect(headUnit.map.mapButtons[0].image).toMatchObject({
    fontName: 'material_community_icons',
    color: { lightColor: processColor('white') },
  });
});

test('does not share when the offer runs out on its default action', async () => {
  const { services } = await launchFromCar({ server, user: fixture.attendee });
  await pressStart('Club run');
  await findAlert('Share your location?');

  expireAlert();

  expect(getSession(services).isSharing).toBe(false);
});

test('removes the report buttons at End without an empty action strip', async () => {
  await driveAs(fixture.attendee, 1000);
  await pressButton('End');

  await pressButton('End drive');

  await waitFor(() => expect(headUnit.map.mapButtons).toEqual([]));
});

test('leaves the session as it was when a disconnection stops navigation', async () => {
  const services = await driveAs(fixture.attendee, 1000, { isSharing: true });
  const expected = getSession(services);

  disconnectHeadUnit();

  expect(getSession(services)).toEqual(expected);
});
