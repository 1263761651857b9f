import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates } from './renderApp';

/** Both presses arrive before the next render, as on a busy phone. */
export async function pressTwice(name) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushUpdates();
}
