import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { showToast } from '@/lib/toast';

import { createConnectedPlanner } from '../../dev/testing/connectedPlanner';
import { renderApp } from '../../dev/testing/renderApp';
import { pressControl } from '../../dev/testing/screenSteps';

test('a toast stays above the keyboard', async () => {
  await renderApp(await createConnectedPlanner(), { route: '/search' });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

  act(() => showToast({ message: 'Task completed' }));

  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: 388 });
});

test('opening a sheet dismisses an earlier toast', async () => {
  await renderApp(await createConnectedPlanner(), { route: '/groups' });
  act(() => showToast({ message: 'Launch deleted' }));

  await pressControl('New group');

  expect(screen.queryByText('Launch deleted')).not.toBeOnTheScreen();
});
