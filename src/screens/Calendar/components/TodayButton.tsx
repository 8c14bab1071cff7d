import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useIsNarrow } from '@/components/useIsNarrow';
import { useToday } from '@/lib/clock';
import { useSelectedDate } from '@/lib/selection';

import { MIN_WIDE_TOOLBAR_WIDTH } from '../metrics';

export function TodayButton(): ReactElement {
  const [date, selectDate] = useSelectedDate();
  const today = useToday();
  const isNarrow = useIsNarrow(MIN_WIDE_TOOLBAR_WIDTH);
  const pillVariant = date === today ? 'neutral' : 'tinted';
  return (
    <Button
      label="Today"
      size="small"
      variant={isNarrow ? 'link' : pillVariant}
      onPress={() => selectDate(today)}
    />
  );
}
