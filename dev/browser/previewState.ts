/** The `localStorage` keys through which end-to-end tests set up and inspect the preview. */
export const PREVIEW_KEYS = {
  /** Replaces the API address that the preview was built with. */
  apiUrl: 'preview.apiUrl',
  notificationPermission: 'preview.notificationPermission',
  /** The answer to the permission prompt: `granted` (the default) or `denied`. */
  notificationPromptAnswer: 'preview.notificationPromptAnswer',
  /** The pending notifications, as JSON. */
  notificationSchedule: 'preview.notificationSchedule',
  /** A `ReadFault`, which keeps screens in their loading or error state. */
  readFault: 'preview.readFault',
} as const;

export type ReadFault = 'hang' | 'fail';

/** A window event that taps a notification. Its `detail` is the notification's route. */
export const NOTIFICATION_TAP_EVENT = 'preview.notificationTap';

/** A window event that opens a link in the running app. Its `detail` is the route. */
export const OPEN_LINK_EVENT = 'preview.openLink';
