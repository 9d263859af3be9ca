import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control, presses it, and lets the validation that follows finish. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Waits for the input labelled `label`, and replaces its text. */
export async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
