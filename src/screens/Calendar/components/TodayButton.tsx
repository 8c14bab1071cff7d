import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useIsNarrow } from '@/components/useIsNarrow';
import { useToday } from '@/lib/clock';
import { useAccountProfiles } from '@/lib/planner';
import { useSelectedDate } from '@/lib/selection';

import { MIN_WIDE_TOOLBAR_WIDTH } from '../metrics';

/** True when the account filter needs the toolbar's width. Today is then above the hour column. */
export function useIsTodayCompact(): boolean {
  const hasAccountFilter = useAccountProfiles().length > 1;
  return useIsNarrow(MIN_WIDE_TOOLBAR_WIDTH) && hasAccountFilter;
}

export function TodayButton(): ReactElement {
  const isCompact = useIsTodayCompact();
  const [date, selectDate] = useSelectedDate();
  const today = useToday();
  const isToday = date === today;
  const selectToday = (): void => selectDate(today);

  return isCompact ? (
    <IconButton
      variant="plain"
      icon={CalendarCheck}
      label="Today"
      color={isToday ? 'foreground' : 'primary'}
      onPress={selectToday}
    />
  ) : (
    <Button
      label="Today"
      size="small"
      variant={isToday ? 'neutral' : 'tinted'}
      onPress={selectToday}
    />
  );
}
