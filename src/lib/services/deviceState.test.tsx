import { waitFor } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';
import { createStore } from 'zustand/vanilla';

import { createConnectivityState, toDeviceState } from './deviceState';

jest.mock('expo-network');

test('a connection that came back in the background is noticed in the foreground', async () => {
  const foreground = createStore<boolean>(() => false);
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
  const connectivity = createConnectivityState(toDeviceState(foreground));
  await waitFor(() => expect(connectivity.get()).toBe(false));
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });

  foreground.setState(true);

  await waitFor(() => expect(connectivity.get()).toBe(true));
});
