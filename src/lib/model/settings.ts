import type { ClockTime, PlainDate, Weekday } from './time';

export type Settings = {
  briefEnabled: boolean;
  briefTime: ClockTime;
  lastBriefShownDate: PlainDate | null;
  /** Null follows the phone's region. */
  weekStart: Weekday | null;
  appearance: 'system' | 'light' | 'dark';
  /** Null turns event reminders off. */
  reminderMinutes: 5 | 10 | 30 | null;
  lastCalendarId: string | null;
  lastTaskListId: string | null;
};
