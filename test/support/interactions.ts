import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates } from './renderApp';

/** Presses the control with this accessible name, and waits for what that starts. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}
