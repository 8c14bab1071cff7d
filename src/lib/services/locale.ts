import { getCalendars, getLocales } from 'expo-localization';

import type { Weekday } from '@/lib/model';

import type { Locale } from './types';

export function getDeviceTimezone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function getDeviceLocale(): Locale {
  const { uses24hourClock, firstWeekday } = getCalendars()[0];
  return {
    languageTag: getLocales()[0].languageTag,
    uses24HourClock: uses24hourClock ?? false,
    // expo-localization counts weekdays from 1, which is Sunday.
    weekStart: ((firstWeekday ?? 1) - 1) as Weekday,
  };
}
