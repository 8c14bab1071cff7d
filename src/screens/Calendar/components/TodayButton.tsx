import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useToday } from '@/lib/clock';
import { useSelectedDate } from '@/lib/selection';

export function TodayButton({ isCompact }: { isCompact: boolean }): ReactElement {
  const [date, selectDate] = useSelectedDate();
  const today = useToday();
  const isToday = date === today;
  const selectToday = (): void => selectDate(today);

  return isCompact ? (
    <IconButton variant="plain" icon={CalendarCheck} label="Today" color={isToday ? 'foreground' : 'primary'} onPress={selectToday} />
  ) : (
    <Button label="Today" size="small" variant={isToday ? 'neutral' : 'tinted'} onPress={selectToday} />
  );
}
