import { act, fireEvent, screen } from '@testing-library/react-native';

import { createConnectedPlanner } from '../../../dev/testing/connectedPlanner';
import { flushUpdates, renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/screenSteps';
import { createRemoteTime, createTestPlanner } from '../../../dev/testing/testPlanner';

test('a fresh install opens on Welcome', async () => {
  const app = await renderApp(await createTestPlanner());

  expect(app.getPathname()).toBe('/welcome');
});

test('with an account the app opens on the Dashboard', async () => {
  const app = await renderApp(await createConnectedPlanner());

  expect(app.getPathname()).toBe('/');
});

test('signing out returns to Welcome', async () => {
  const fixture = await createConnectedPlanner();
  const app = await renderApp(fixture);

  await act(() => fixture.planner.accounts.signOut());
  await flushUpdates();

  expect(app.getPathname()).toBe('/welcome');
});

test('a restored connection syncs at once', async () => {
  const fixture = await createConnectedPlanner();
  const app = await renderApp(fixture);
  act(() => app.setConnected(false));
  fixture.backend.addEvent(fixture.work.calendarId, {
    title: 'Dentist',
    time: createRemoteTime('15:00', '16:00'),
  });

  act(() => app.setConnected(true));

  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
});

test('a database that failed to open can be tried again', async () => {
  const fixture = await createTestPlanner();
  const openPlanner = jest
    .fn()
    .mockRejectedValueOnce(new Error('disk I/O error'))
    .mockResolvedValue(fixture.planner);
  const logSpy = jest.spyOn(console, 'warn').mockImplementation();
  await renderApp(fixture, { services: { openPlanner } });
  logSpy.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', { name: 'Connect Google account' })).toBeOnTheScreen();
});

describe('a database that cannot be read', () => {
  let logSpy: jest.SpyInstance;
  beforeEach(() => {
    logSpy = jest.spyOn(console, 'warn').mockImplementation();
  });
  afterEach(() => logSpy.mockRestore());

  /** Returns services whose `openPlanner` opens an empty planner only after `deleteDatabase`. */
  async function createDamagedServices() {
    const { planner: emptyPlanner } = await createTestPlanner();
    const openPlanner = jest.fn().mockRejectedValue(new Error('file is not a database'));
    const deleteDatabase = jest.fn(async () => void openPlanner.mockResolvedValue(emptyPlanner));
    return { openPlanner, deleteDatabase };
  }

  test('a confirmed reset leads to Welcome', async () => {
    const services = await createDamagedServices();
    await renderApp(await createTestPlanner(), { services });

    await pressControl('Reset local data');

    expect(screen.getByRole('button', { name: 'Connect Google account' })).toBeOnTheScreen();
  });

  test('a reset also replaces a database that opens but fails its queries', async () => {
    const fixture = await createConnectedPlanner();
    jest.spyOn(fixture.planner.settings, 'get').mockRejectedValue(new Error('malformed'));
    const services = await createDamagedServices();
    services.openPlanner.mockResolvedValue(fixture.planner);
    await renderApp(fixture, { services });

    await pressControl('Reset local data');

    expect(screen.getByRole('button', { name: 'Connect Google account' })).toBeOnTheScreen();
  });

  test('a cancelled reset deletes nothing', async () => {
    const services = { ...(await createDamagedServices()), confirm: async () => false };
    await renderApp(await createTestPlanner(), { services });

    await pressControl('Reset local data');

    expect(services.deleteDatabase).not.toHaveBeenCalled();
  });

  test('a failed reset says what to do next', async () => {
    const services = await createDamagedServices();
    services.deleteDatabase.mockRejectedValue(new Error('disk I/O error'));
    await renderApp(await createTestPlanner(), { services });

    await pressControl('Reset local data');

    expect(screen.getByText(/The reset didn’t work/)).toBeOnTheScreen();
  });
});

test('the app recovers from a render error through "Try again"', async () => {
  const DialogHost = jest.fn((): null => {
    throw new Error('render failure');
  });
  const logSpy = jest.spyOn(console, 'error').mockImplementation();
  await renderApp(await createTestPlanner(), { services: { DialogHost } });
  logSpy.mockRestore();
  DialogHost.mockImplementation(() => null);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', { name: 'Connect Google account' })).toBeOnTheScreen();
});
