import { getDocumentAsync } from 'expo-document-picker';

import type { SecureStorage } from '@/lib/api/session';
import type { PickedFile, Services } from '@/lib/services';
import { createDialog } from '@/lib/services/createDialog';
import { createServices } from '@/lib/services/createServices';
import { createDateTimePicker, type PickerRequest } from '@/lib/services/picker/dateTimePicker';
import { PickerSheet } from '@/lib/services/picker/PickerSheet';
import { showToast } from '@/lib/toast';

import { ConfirmDialog } from './ConfirmDialog';
import { DateGrid } from './DateGrid';
import { fakeNotifications } from './fakeNotifications';
import { PREVIEW_KEYS } from './previewState';
import { addReadFaults } from './readFaults';
import { TimeGrid } from './TimeGrid';
import { TouchRefreshControl } from './TouchRefreshControl';

const fakeSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  deleteItem: async (key) => localStorage.removeItem(`secure.${key}`),
};

async function pickBrowserFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file ? { name: file.name, size: file.size, formPart: file } : null;
}

/** Returns the real services, with a stand-in for each one that a browser lacks. */
export function createBrowserServices(): Services {
  const apiUrl = localStorage.getItem(PREVIEW_KEYS.apiUrl) ?? process.env.EXPO_PUBLIC_API_URL;
  const services = createServices({ apiUrl, secureStorage: fakeSecureStorage });
  const confirmDialog = createDialog(ConfirmDialog);
  const picker = createDialog<PickerRequest, Date>((props) => (
    <PickerSheet {...props} Input={props.request.mode === 'date' ? DateGrid : TimeGrid} />
  ));

  return {
    ...services,
    openPlanner: () => services.openPlanner().then(addReadFaults),
    confirm: async (options) => (await confirmDialog.open(options)) ?? false,
    dateTimePicker: createDateTimePicker(picker.open),
    DialogHost: () => (
      <>
        <picker.Host />
        <confirmDialog.Host />
      </>
    ),
    RefreshControl: TouchRefreshControl,
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
    async openSystemSettings() {
      showToast({ message: 'On a phone, this opens the system settings.' });
    },
    notifications: fakeNotifications,
    pickFile: pickBrowserFile,
  };
}
