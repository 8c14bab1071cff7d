import { act } from '@testing-library/react-native';

import { useHasLaunched } from '@/lib/launch';

import { createConnectedPlanner } from '../../../../dev/testing/connectedPlanner';
import { renderApp } from '../../../../dev/testing/renderApp';

beforeEach(() => useHasLaunched.setState(false));

async function launchApp({ isReadBlocked }: { isReadBlocked: boolean }) {
  const fixture = await createConnectedPlanner();
  const { items, sync } = fixture.planner;
  if (isReadBlocked) jest.spyOn(items, 'listInRange').mockReturnValue(new Promise(() => {}));
  const startSync = jest.spyOn(sync, 'start');
  await renderApp(fixture);
  return startSync;
}

test('sync starts once the first screen has read its data', async () => {
  const startSync = await launchApp({ isReadBlocked: false });

  expect(startSync).toHaveBeenCalledTimes(1);
});

test('sync waits while the first screen is reading', async () => {
  const startSync = await launchApp({ isReadBlocked: true });

  expect(startSync).not.toHaveBeenCalled();
});

test('a read that never ends delays sync by 2 seconds', async () => {
  const startSync = await launchApp({ isReadBlocked: true });

  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(startSync).toHaveBeenCalledTimes(1);
});
