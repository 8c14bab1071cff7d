import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './renderApp';

/** Presses the control with that role and name, and lets its work finish. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}
