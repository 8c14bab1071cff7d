import { fireEvent, screen } from '@testing-library/react-native';

import type { ConsentResult } from '@/lib/services';

import { flushUpdates, renderApp } from '../../../dev/testing/renderApp';
import { createTestPlanner, type TestPlanner } from '../../../dev/testing/testPlanner';

const GRANTED: ConsentResult = {
  status: 'granted',
  code: 'work@example.com',
  codeVerifier: 'verifier',
};

async function createFreshInstall(): Promise<TestPlanner> {
  const fixture = await createTestPlanner();
  fixture.backend.addAccount('work@example.com');
  return fixture;
}

/** Presses the connect button and returns the route that the app is on afterwards. */
async function connectAccount(fixture: TestPlanner, consent: ConsentResult): Promise<string> {
  const app = await renderApp(fixture, { services: { requestGoogleConsent: async () => consent } });
  fireEvent.press(screen.getByRole('button', { name: 'Connect Google account' }));
  await flushUpdates();
  return app.getPathname();
}

test('granted consent leads to the Dashboard', async () => {
  const actual = await connectAccount(await createFreshInstall(), GRANTED);

  expect(actual).toBe('/');
});

test('refused consent says that access is needed and offers a retry', async () => {
  await connectAccount(await createFreshInstall(), { status: 'refused' });

  expect(screen.getByText('Access needed to show your calendar and tasks')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

test('closing the browser is not an error', async () => {
  await connectAccount(await createFreshInstall(), { status: 'cancelled' });

  expect(screen.getByRole('button', { name: 'Connect Google account' })).toBeEnabled();
});

test('an unreachable server is reported', async () => {
  const fixture = await createFreshInstall();
  fixture.backend.switches.hasNetworkError = true;

  await connectAccount(fixture, GRANTED);

  expect(
    screen.getByText('Daybraid can’t be reached. Check your connection and try again.'),
  ).toBeOnTheScreen();
});

test('Welcome shows the first sync until its first page arrives', async () => {
  const fixture = await createFreshInstall();
  fixture.backend.overrideOnce('POST /sync', () => new Promise(() => undefined));

  const actual = await connectAccount(fixture, GRANTED);

  expect(actual).toBe('/welcome');
  expect(screen.getByRole('progressbar', { name: 'Syncing Work' })).toBeOnTheScreen();
});
