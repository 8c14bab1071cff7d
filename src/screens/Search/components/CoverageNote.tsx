import type { ReactElement } from 'react';

import { Text } from '@/components/Text';
import { useDateFormatter } from '@/components/useDateFormatter';
import { useToday } from '@/lib/clock';
import { addDays } from '@/lib/date';
import { useDownloadedRange } from '@/lib/planner';

/** Says which dates are searched, since the phone does not hold every event. */
export function CoverageNote({ className }: { className: string }): ReactElement | null {
  const { data: range } = useDownloadedRange();
  const formatter = useDateFormatter();
  const today = useToday();
  if (!range) return null;

  const firstDate = formatter.formatRelativeDate(range.startDate, today);
  const lastDate = formatter.formatRelativeDate(addDays(range.endDate, -1), today);
  return (
    <Text variant="detail" color="muted" className={className}>
      {`Covers all tasks, and events from ${firstDate} to ${lastDate}.`}
    </Text>
  );
}
