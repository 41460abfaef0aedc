import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the control called `name`, once it is on the screen and enabled. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Replaces the text of the field labelled `label`, once it is on the screen. */
export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
