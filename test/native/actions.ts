import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

export function getTab(name) {
  return screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name });
}

/** Presses the last match: a dialog's button follows the screen's button of the same name. */
export async function pressButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

export function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
