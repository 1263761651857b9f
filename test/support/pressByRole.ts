import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates } from './renderApp';

export async function pressByRole(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}
