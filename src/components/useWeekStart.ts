import { useLocale } from '@/lib/clock';
import type { Weekday } from '@/lib/model';
import { useSettings } from '@/lib/planner';

/** Returns the week start setting, or the first day of the week in the phone's region. */
export function useWeekStart(): Weekday {
  const locale = useLocale();
  return useSettings().data?.weekStart ?? locale.weekStart;
}
