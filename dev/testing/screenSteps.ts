import { act, fireEvent, screen } from '@testing-library/react-native';
import { type Href, router } from 'expo-router';

import { flushUpdates } from './renderApp';

/** Presses the control with that role and name, and lets its work finish. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Opens `route` on top of the current screen, so that going back has somewhere to go. */
export async function pushRoute(route: Href): Promise<void> {
  act(() => router.push(route));
  await flushUpdates();
}

/** Dispatches the action that Android back dispatches. */
export async function navigateBack(): Promise<void> {
  act(() => router.back());
  await flushUpdates();
}
