import { useMemo } from 'react';

import { useLocale, useTimezone } from '@/lib/clock';
import { createDateFormatter, type DateFormatter } from '@/lib/date';

/** Returns a formatter for the phone's language, zone and 12- or 24-hour clock. */
export function useDateFormatter(): DateFormatter {
  const { languageTag: locale, uses24HourClock } = useLocale();
  const timeZone = useTimezone();
  return useMemo(
    () => createDateFormatter({ locale, timeZone, uses24HourClock }),
    [locale, timeZone, uses24HourClock],
  );
}
