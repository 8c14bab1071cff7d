import type { ReactElement } from 'react';

import { Text } from '@/components/Text';
import { useDateFormatter } from '@/components/useDateFormatter';
import { useToday } from '@/lib/clock';
import { addDays } from '@/lib/date';
import { useDownloadedRange } from '@/lib/planner';

const NO_BREAK_SPACE = '\u00a0';

/** Says which dates are searched, since the phone does not hold every event. */
export function CoverageNote({ className }: { className: string }): ReactElement | null {
  const { data: range } = useDownloadedRange();
  const formatter = useDateFormatter();
  const today = useToday();
  if (!range) return null;

  const firstDate = formatter.formatRelativeDate(range.startDate, today);
  const lastDate = formatter.formatRelativeDate(addDays(range.endDate, -1), today);
  const dates = [`${firstDate} –`, lastDate].map((text) => text.replace(/ /g, NO_BREAK_SPACE));
  return (
    <Text variant="detail" color="muted" className={className}>
      {`Covers tasks, and events ${dates.join(' ')}`}
    </Text>
  );
}
