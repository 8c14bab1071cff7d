import { useTimezone, useToday } from '@/lib/clock';
import { toPlainDate } from '@/lib/date';
import type { Item } from '@/lib/model';

import { useDateFormatter } from './useDateFormatter';

/** Returns when `item` starts or is due: "Today 11:00", "Thursday" or "No date". */
export function useItemDateText(item: Item): string {
  const today = useToday();
  const timeZone = useTimezone();
  const { formatRelativeDate, formatTime } = useDateFormatter();

  if (item.kind === 'task') {
    return item.due === null ? 'No date' : formatRelativeDate(item.due, today);
  }
  const { time } = item;
  if (time.allDay) return formatRelativeDate(time.startDate, today);
  return `${formatRelativeDate(toPlainDate(time.start, timeZone), today)} ${formatTime(time.start)}`;
}
