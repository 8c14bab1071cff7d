import type { ComponentType } from 'react';
import type { RefreshControlProps } from 'react-native';

import type { OpenSocket } from '@/lib/live/socket';
import type { ClockTime, Instant, PlainDate, Weekday } from '@/lib/model';
import type { Planner } from '@/lib/planner/createPlanner';

export type Unsubscribe = () => void;

/** A boolean state of the device. `subscribe` reports changes only. */
export type DeviceState = {
  get(): boolean;
  subscribe(listener: (value: boolean) => void): Unsubscribe;
};

export type Clock = {
  getNow(): Instant;
  /** The device's current IANA zone. */
  getTimezone(): string;
};

export type Locale = {
  /** A BCP 47 tag, such as `en-US`. */
  languageTag: string;
  uses24HourClock: boolean;
  /** The first day of the week in the device's region. */
  weekStart: Weekday;
};

export type ConsentResult =
  | { status: 'granted'; code: string; codeVerifier: string }
  /** `refused`: the user denied access. `cancelled`: the user closed the browser. */
  | { status: 'refused' | 'cancelled' | 'failed' };

export type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
};

export type DatePickerOptions = { title: string; value: PlainDate; weekStart?: Weekday };
export type TimePickerOptions = { title: string; value: ClockTime };

/** Both methods resolve to null when the user cancels. */
export type DateTimePicker = {
  pickDate(options: DatePickerOptions): Promise<PlainDate | null>;
  pickTime(options: TimePickerOptions): Promise<ClockTime | null>;
};

/** `undetermined` also covers a refusal after which the system still allows asking again. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens, such as `/brief`. */
  route: string;
  trigger: { type: 'date'; at: Instant } | { type: 'daily'; time: ClockTime };
};

export type Notifications = {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Makes `notifications` the only pending ones. Calls are applied in order. */
  replaceSchedule(notifications: readonly LocalNotification[]): Promise<void>;
  /** Cancels pending notifications and removes delivered ones. */
  cancelAll(): Promise<void>;
  /** Reports the route of each tapped notification, and once of the one that launched the app. */
  subscribeToTaps(listener: (route: string) => void): Unsubscribe;
};

export type PickedFile = {
  name: string;
  /** In bytes, or null when the file's provider does not report it. */
  size: number | null;
  /** The value for `FormData.append`. */
  formPart: Blob;
};

/** Everything that the app takes from the device. An entry point hands it to `registerApp`. */
export type Services = {
  /** Opens the local database and the API client. Rejects when the database fails to open. */
  openPlanner(): Promise<Planner>;
  /** Closes and deletes the local database. The next `openPlanner` starts with an empty one. */
  deleteDatabase(): Promise<void>;
  openSocket: OpenSocket;
  clock: Clock;
  getLocale(): Locale;
  /** True while the app is in the foreground. */
  foreground: DeviceState;
  /** True while the device has a network connection. */
  connectivity: DeviceState;
  requestGoogleConsent(options?: { loginHint?: string }): Promise<ConsentResult>;
  confirm(options: ConfirmOptions): Promise<boolean>;
  dateTimePicker: DateTimePicker;
  /** Rendered once above the navigator, for dialogs that are drawn by React. */
  DialogHost: ComponentType;
  RefreshControl: ComponentType<RefreshControlProps>;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  notifications: Notifications;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
};
