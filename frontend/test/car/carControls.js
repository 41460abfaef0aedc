import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { render, waitFor } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import { registerCarDisplay } from '../../src/car/registerCarDisplay';
import { startServices } from '../support/renderApp';
import { connectHeadUnit, dismissAlert, headUnit } from './fakeHeadUnit';

const CARPLAY_WINDOW = { width: 400, height: 240, scale: 2 };
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

/** Resolves to the first truthy result of `findValue`. */
export function waitForValue(findValue) {
  return waitFor(
    () => {
      const value = findValue();
      expect(value).toBeTruthy();
      return value;
    },
    { interval: 5 },
  );
}

/** Starts the app as a car does: it is connected already, and no phone screen is mounted. */
export async function launchFromCar(options) {
  connectHeadUnit();
  const app = await startServices(options);
  registerCarDisplay(app.services);
  return app;
}

/** Mounts the React root that the library registered for the car's map. */
export function renderCarMap(colorScheme = 'light') {
  const [, getComponent] = registerComponent.mock.lastCall;
  const CarRoot = getComponent();
  render(<CarRoot window={CARPLAY_WINDOW} colorScheme={colorScheme} />);
}

export function getGlyph(iconName) {
  return MaterialCommunityIcons.glyphMap[iconName];
}

export function listRows() {
  return headUnit.stack.at(-1).sections.flatMap((section) => section.items);
}

export function findRow(title) {
  return waitForValue(() => listRows().find((row) => row.title.text === title));
}

export async function pressRow(title) {
  (await findRow(title)).onPress();
}

/** Presses the button of the top template whose title or icon is `name`. */
export async function pressButton(name) {
  const button = await waitForValue(() => {
    const {
      actions = [],
      headerActions = [],
      mapButtons = [],
    } = headUnit.stack.at(-1) ?? headUnit.map;
    return [...actions, ...headerActions, ...mapButtons].find(({ title, image }) =>
      image ? image.glyph === getGlyph(name) : title === name,
    );
  });
  button.onPress();
}

export function findMessage() {
  return waitForValue(() => headUnit.stack.at(-1).message.text);
}

/** Chooses the row `title` and presses Start, at which the selector begins a session of its own. */
export async function pressStart(title) {
  await pressRow(title);
  const selector = await waitForValue(() => headUnit.selector);
  Object.assign(headUnit, { selector: null, navigation: {} });
  selector.onTripStarted();
}

export function waitForDirections() {
  return waitForValue(() => headUnit.navigation.maneuvers);
}

export function findAlert(title) {
  return waitForValue(() => headUnit.alert.title.text === title && headUnit.alert);
}

/** Lets the alert run out. Android Auto then presses its primary action. */
export function expireAlert() {
  if (Platform.OS === 'android') headUnit.alert.primaryAction.onPress();
  dismissAlert('timeout');
}
