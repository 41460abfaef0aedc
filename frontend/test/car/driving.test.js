import { createPoint } from '@cavalcade/core/test/support/drafts';
import { ManeuverType, TurnType } from '@iternio/react-native-auto-play';
import { screen, waitFor } from '@testing-library/react-native';
import { connectClient, createPosition, createReport } from '../../../backend/test/support/sockets';
import { selectGuidanceSummary } from '../../src/store/guidance';
import { dayColors, nightColors } from '../../src/theme/tokens';
import { createTestCar } from '../support/driving';
import { setUpRealServer } from '../support/realServer';
import {
  expireAlert,
  findAlert,
  getGlyph,
  launchFromCar,
  pressButton,
  pressRow,
  pressStart,
  renderCarMap,
  waitForDirections,
} from './carControls';
import { getSession, setUpCarFixture } from './carSetup';
import { cancelNavigation, connectHeadUnit, disconnectHeadUnit, headUnit } from './fakeHeadUnit';

jest.mock('react-native-nitro-modules', () => require('./fakeHeadUnit'));

const server = setUpRealServer();
const { fixture, driveAs } = setUpCarFixture(server);

function connectOrganizer() {
  return connectClient(server, fixture.organizer, fixture.drive);
}

describe('directions', () => {
  test('show the next maneuver', async () => {
    await driveAs(fixture.attendee, 3000);

    expect(headUnit.navigation.maneuvers).toMatchObject([
      {
        maneuverType: ManeuverType.Turn,
        turnType: TurnType.NormalRight,
        symbolImage: { glyph: getGlyph('arrow-right-top') },
        attributedInstructionVariants: [{ text: 'Lake Road' }],
        travelEstimates: { distanceRemaining: { value: 0.6, unit: 'miles' } },
      },
    ]);
  });

  test('count down to the destination', async () => {
    const services = await driveAs(fixture.attendee, 3000);

    await createTestCar(services).driveTo(3600);

    expect(headUnit.navigation.steps.at(-1).travelEstimates).toEqual({
      distanceRemaining: { value: 1.5, unit: 'miles' },
      timeRemaining: { seconds: expect.closeTo(120, -0.5), timezone: 'America/New_York' },
    });
  });

  test('point back to the route after a missed turn', async () => {
    const services = await driveAs(fixture.attendee, 3600);

    await createTestCar(services).missTurn();

    expect(headUnit.navigation.maneuvers).toMatchObject([
      { attributedInstructionVariants: [{ text: 'Back to the route' }] },
    ]);
  });

  test('end with the arrival', async () => {
    const services = await driveAs(fixture.attendee, 3600);

    await createTestCar(services).driveTo(6000);

    expect((await findAlert('You’ve arrived')).subtitle.text).toContain('Club run');
  });

  test('can undo a skipped stop', async () => {
    const services = await driveAs(fixture.attendee, 1000);
    await pressButton('dots-horizontal');
    await pressRow('Skip stop');

    (await findAlert('Skipped Overlook')).secondaryAction.onPress();

    expect(selectGuidanceSummary(services.store.getState()).nextStop.name).toBe('Overlook');
  });
});

describe('the map', () => {
  test.each([
    ['the counts', '1 ahead · 0 behind'],
    ['the marker of another car', 'Mara'],
    ['the remaining stops', 'Next: Overlook · 2 stops left'],
  ])('shows %s', async (_description, expectedText) => {
    await driveAs(fixture.attendee, 1000);
    renderCarMap();

    await (await connectOrganizer()).send('position', createPosition(1150));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['light', 'dark', nightColors],
    ['dark', 'light', dayColors],
  ])('follows the car from %s to %s', async (initialScheme, nextScheme, colors) => {
    await driveAs(fixture.attendee, 1000);
    renderCarMap(initialScheme);

    headUnit.map.onAppearanceDidChange(nextScheme);

    await waitFor(() => expect(screen.getByText(/^Next:/)).toHaveStyle({ color: colors.text }));
  });
});

describe('reports', () => {
  test.each([
    ['police', 'police-badge-outline'],
    ['hazard', 'alert-outline'],
    ['person', 'walk'],
    ['animal', 'paw'],
  ])('one tap sends the report %s to a car behind', async (kind, iconName) => {
    await driveAs(fixture.attendee, 1000);
    const follower = await connectOrganizer();
    await follower.send('position', createPosition(500));

    await pressButton(iconName);

    expect(await follower.waitForEvent('report')).toMatchObject({
      kind,
      lat: expect.closeTo(createPoint(0, 1000).lat, 3),
    });
  });

  test('a second report within 30 s says that it was not sent', async () => {
    await driveAs(fixture.attendee, 1000);
    await pressButton('paw');

    await pressButton('walk');

    expect((await findAlert('Not sent')).subtitle.text).toMatch(/again in \d+ s/);
  });

  test('a warning from a car ahead appears with its distance', async () => {
    await driveAs(fixture.attendee, 1000);

    await (await connectOrganizer()).send('report', createReport(1150));

    expect((await findAlert('Hazard ahead')).subtitle.text).toBe('490 ft');
  });

  test('a warning that has run out does not return', async () => {
    const services = await driveAs(fixture.attendee, 1000);
    await (await connectOrganizer()).send('report', createReport(1150));
    await findAlert('Hazard ahead');

    expireAlert();
    await createTestCar(services).driveTo(1060);

    expect(headUnit.alert?.title.text).not.toBe('Hazard ahead');
  });
});

describe('sharing', () => {
  test("its button puts this car on the others' maps", async () => {
    await driveAs(fixture.attendee, 1000, { speedMps: 0 });
    const viewer = await connectOrganizer();

    await pressButton('access-point-off');

    expect((await viewer.waitForEvent('position')).rows).toHaveLength(1);
  });

  test.each([
    ['begins when its offer is accepted', (alert) => alert.secondaryAction.onPress(), true],
    ['stays off when its offer runs out', expireAlert, false],
  ])('%s', async (_behavior, answerOffer, expected) => {
    const { services } = await launchFromCar({ server, user: fixture.attendee });
    await pressStart('Club run');

    answerOffer(await findAlert('Share your location?'));

    expect(getSession(services).isSharing).toBe(expected);
  });
});

describe('End', () => {
  test('clears the display after a confirmation', async () => {
    await driveAs(fixture.attendee, 1000);
    await pressButton('End');

    await pressButton('End drive');

    await waitFor(() =>
      expect(headUnit).toMatchObject({ navigation: null, stack: [], map: { mapButtons: [] } }),
    );
  });

  test('lets the organizer end the drive for everyone', async () => {
    const { organizer, drive } = fixture;
    await driveAs(organizer, 1000);
    await pressButton('End');

    await pressRow('End for everyone');

    await waitFor(async () =>
      expect((await organizer.client.get(`/drives/${drive.id}`)).status).toBe('ended'),
    );
  });
});

describe('the connection', () => {
  test('leaves the session as it was when the car disconnects', async () => {
    const services = await driveAs(fixture.attendee, 1000, { isSharing: true });
    const expected = getSession(services);

    disconnectHeadUnit();

    expect(getSession(services)).toEqual(expected);
  });

  test('picks up the drive where the phone is when the car connects again', async () => {
    const services = await driveAs(fixture.attendee, 3000);
    disconnectHeadUnit();
    await createTestCar(services).driveTo(3500);

    connectHeadUnit();

    const [maneuver] = await waitForDirections();
    expect(maneuver.travelEstimates.distanceRemaining).toEqual({ value: 0.3, unit: 'miles' });
  });

  test('keeps sharing in silence while another app navigates', async () => {
    const services = await driveAs(fixture.attendee, 1000, { isSharing: true });

    cancelNavigation();
    await createTestCar(services).driveTo(1100);

    expect(getSession(services)).toMatchObject({ isSharing: true, isMuted: true });
  });

  test('takes the directions back on request', async () => {
    const services = await driveAs(fixture.attendee, 1000);
    cancelNavigation();

    await pressButton('Show directions');

    await waitForDirections();
    expect(getSession(services).isMuted).toBe(false);
  });
});
