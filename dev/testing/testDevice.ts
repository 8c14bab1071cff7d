import { RefreshControl } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { createEmitter } from '@/lib/concurrency/emitter';
import type { Services } from '@/lib/services';
import { toDeviceState } from '@/lib/services/deviceState';

import { createFakeSocket } from './fakeSocket';
import type { TestPlanner } from './testPlanner';

export type TestDevice = {
  /** Its functions are Jest mocks. Dialogs confirm, and pickers and consent are cancelled. */
  services: Services;
  setForeground(isForeground: boolean): void;
  setConnected(isConnected: boolean): void;
  tapNotification(route: string): void;
};

export function createTestDevice(
  { planner, clock }: TestPlanner,
  overrides: Partial<Services> = {},
): TestDevice {
  const foreground = createStore<boolean>(() => true);
  const connectivity = createStore<boolean>(() => true);
  const taps = createEmitter<string>();

  const services: Services = {
    openPlanner: async () => planner,
    deleteDatabase: jest.fn().mockResolvedValue(undefined),
    openSocket: jest.fn(createFakeSocket),
    clock,
    getLocale: () => ({ languageTag: 'en-US', uses24HourClock: true, weekStart: 1 }),
    foreground: toDeviceState(foreground),
    connectivity: toDeviceState(connectivity),
    requestGoogleConsent: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    confirm: jest.fn().mockResolvedValue(true),
    dateTimePicker: {
      pickDate: jest.fn().mockResolvedValue(null),
      pickTime: jest.fn().mockResolvedValue(null),
    },
    DialogHost: () => null,
    RefreshControl,
    openUrl: jest.fn().mockResolvedValue(undefined),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
    notifications: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      replaceSchedule: jest.fn().mockResolvedValue(undefined),
      cancelAll: jest.fn().mockResolvedValue(undefined),
      subscribeToTaps: taps.subscribe,
    },
    pickFile: jest.fn().mockResolvedValue(null),
    ...overrides,
  };

  return {
    services,
    setForeground: foreground.setState,
    setConnected: connectivity.setState,
    tapNotification: taps.emit,
  };
}
