import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceState } from './types';

/** A store notifies only when its value changes, which drops the system's repeated events. */
export function toDeviceState(store: StoreApi<boolean>): DeviceState {
  return { get: store.getState, subscribe: store.subscribe };
}

export function createForegroundState(): DeviceState {
  // iOS is `inactive` under a system dialog or the app switcher, where the app is still visible.
  const store = createStore(() => AppState.currentState !== 'background');
  AppState.addEventListener('change', (status) => store.setState(status !== 'background'));
  return toDeviceState(store);
}

export function createConnectivityState(foreground: DeviceState): DeviceState {
  const store = createStore<boolean>(() => true);

  // `isInternetReachable` is not used: a server on the local network works without the internet.
  function updateState({ isConnected }: NetworkState): void {
    store.setState(isConnected !== false);
  }

  addNetworkStateListener(updateState);
  void getNetworkStateAsync().then(updateState);
  // A suspended app can miss the event for a connection that came back.
  foreground.subscribe((isForeground) => {
    if (isForeground) void getNetworkStateAsync().then(updateState);
  });
  return toDeviceState(store);
}
