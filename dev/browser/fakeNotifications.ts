import type { NotificationPermission, Notifications } from '@/lib/services';

import { NOTIFICATION_TAP_EVENT, PREVIEW_KEYS } from './previewState';

function readPermission(key: string): NotificationPermission | null {
  return localStorage.getItem(key) as NotificationPermission | null;
}

/** Keeps the schedule in `localStorage` and shows nothing. */
export const fakeNotifications: Notifications = {
  async getPermission() {
    return readPermission(PREVIEW_KEYS.notificationPermission) ?? 'undetermined';
  },
  async requestPermission() {
    const permission =
      readPermission(PREVIEW_KEYS.notificationPermission) ??
      readPermission(PREVIEW_KEYS.notificationPromptAnswer) ??
      'granted';
    localStorage.setItem(PREVIEW_KEYS.notificationPermission, permission);
    return permission;
  },
  async replaceSchedule(notifications) {
    localStorage.setItem(PREVIEW_KEYS.notificationSchedule, JSON.stringify(notifications));
  },
  async cancelAll() {
    localStorage.removeItem(PREVIEW_KEYS.notificationSchedule);
  },
  subscribeToTaps(listener) {
    const reportTap = (event: Event) => listener((event as CustomEvent<string>).detail);
    window.addEventListener(NOTIFICATION_TAP_EVENT, reportTap);
    return () => window.removeEventListener(NOTIFICATION_TAP_EVENT, reportTap);
  },
};
