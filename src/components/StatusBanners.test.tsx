import { act, screen } from '@testing-library/react-native';

import type { SyncStatus } from '@/lib/sync/status';

import { createConnectedPlanner } from '../../dev/testing/connectedPlanner';
import { renderApp } from '../../dev/testing/renderApp';

async function renderAfterOutage({ isSyncing }: Pick<SyncStatus, 'isSyncing'>) {
  const fixture = await createConnectedPlanner();
  await renderApp(fixture);
  const failures = { [fixture.work.id]: 'unreachable' } as const;
  act(() => fixture.planner.sync.status.setState({ failures, isSyncing }));
}

test('the sync that ends an outage shows no warning while it runs', async () => {
  await renderAfterOutage({ isSyncing: true });

  expect(screen.queryByText(/didn’t finish syncing/)).toBeNull();
});

test('an account that stayed unreachable shows a warning', async () => {
  await renderAfterOutage({ isSyncing: false });

  expect(screen.getByText(/didn’t finish syncing/)).toBeOnTheScreen();
});
