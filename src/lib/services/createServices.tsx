import Constants from 'expo-constants';
import { openSettings, openURL } from 'expo-linking';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import { Platform, RefreshControl } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { SecureStorage } from '@/lib/api/session';

import { showConfirmAlert } from './confirm';
import { createDialog } from './createDialog';
import { createConnectivityState, createForegroundState } from './deviceState';
import { pickFile } from './filePicker';
import { requestGoogleConsent } from './googleConsent';
import { getDeviceLocale, getDeviceTimezone } from './locale';
import { createNotifications } from './notifications';
import { openAndroidPicker } from './picker/androidPicker';
import { createDateTimePicker, type PickerRequest } from './picker/dateTimePicker';
import { IosPickerInput } from './picker/IosPickerInput';
import { PickerSheet } from './picker/PickerSheet';
import { createPlannerOpener } from './plannerOpener';
import type { Services } from './types';

function readApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string' || apiUrl === '') {
    throw new Error('extra.apiUrl is missing from the app config: set API_URL when building');
  }
  return apiUrl.replace(/\/$/, '');
}

const deviceSecureStorage: SecureStorage = {
  getItem: getItemAsync,
  // A sync can finish after the iPhone has locked, and a backup must not copy the session.
  setItem: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  deleteItem: deleteItemAsync,
};

type ServicesOptions = { apiUrl?: string; secureStorage?: SecureStorage };

/** Returns the phone's real services. */
export function createServices({
  apiUrl = readApiUrl(),
  secureStorage = deviceSecureStorage,
}: ServicesOptions = {}): Services {
  const clock = { getNow: () => Date.now(), getTimezone: getDeviceTimezone };
  const foreground = createForegroundState();
  const iosPicker = createDialog<PickerRequest, Date>((props) => (
    <FullWindowOverlay>
      <PickerSheet {...props} Input={IosPickerInput} />
    </FullWindowOverlay>
  ));

  return {
    ...createPlannerOpener({ apiUrl, secureStorage, clock }),
    openSocket: (url) => new WebSocket(url),
    clock,
    getLocale: getDeviceLocale,
    foreground,
    connectivity: createConnectivityState(foreground),
    requestGoogleConsent: (options) => requestGoogleConsent(apiUrl, options?.loginHint),
    confirm: showConfirmAlert,
    dateTimePicker: createDateTimePicker(
      Platform.OS === 'android' ? openAndroidPicker : iosPicker.open,
    ),
    DialogHost: iosPicker.Host,
    RefreshControl,
    async openUrl(url) {
      await openURL(url);
    },
    openSystemSettings: openSettings,
    notifications: createNotifications(),
    pickFile,
  };
}
