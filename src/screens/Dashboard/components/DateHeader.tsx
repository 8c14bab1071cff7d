import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useDateFormatter } from '@/components/useDateFormatter';
import { useIsNarrow } from '@/components/useIsNarrow';
import { useWeekStart } from '@/components/useWeekStart';
import { useToday } from '@/lib/clock';
import { addDays } from '@/lib/date';
import type { PlainDate } from '@/lib/model';
import { useSelectionStore } from '@/lib/selection';
import { useServices } from '@/lib/services';

type DateHeaderProps = { date: PlainDate; onSelect: (date: PlainDate) => void };

export const DateHeader = memo(function DateHeader({
  date,
  onSelect,
}: DateHeaderProps): ReactElement {
  const { dateTimePicker } = useServices();
  const formatter = useDateFormatter();
  const today = useToday();
  const weekStart = useWeekStart();
  const isNarrow = useIsNarrow();

  // Two presses can arrive before the next render updates `date`.
  function moveSelection(dayCount: number): void {
    onSelect(addDays(useSelectionStore.getState().date ?? today, dayCount));
  }

  async function pickDate(): Promise<void> {
    const pickedDate = await dateTimePicker.pickDate({
      title: 'Go to date',
      value: date,
      weekStart,
    });
    if (pickedDate !== null) onSelect(pickedDate);
  }

  return (
    <View className="-mr-2.5 flex-row items-center">
      <Pressable
        role="button"
        aria-label={`${formatter.formatLongDate(date, today)}. Choose a date`}
        onPress={() => void pickDate()}
        className="flex-1 active:opacity-60"
      >
        <Text variant={isNarrow ? 'subtitle' : 'title'} numberOfLines={1} adjustsFontSizeToFit>
          {formatter.formatWeekday(date)}
        </Text>
        <View className="flex-row items-center gap-1">
          <Text variant="detail" color="muted" className="shrink">
            {formatter.formatMonthDay(date, today)}
          </Text>
          <Icon icon={ChevronDown} size={13} color="muted" />
        </View>
      </Pressable>
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label="Previous day"
        onPress={() => moveSelection(-1)}
      />
      <Button
        label="Today"
        size="small"
        variant={date === today ? 'neutral' : 'tinted'}
        onPress={() => onSelect(today)}
      />
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label="Next day"
        onPress={() => moveSelection(1)}
      />
    </View>
  );
});
