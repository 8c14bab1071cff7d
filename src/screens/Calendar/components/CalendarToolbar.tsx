import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AccountFilter } from '@/components/AccountFilter';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useDateFormatter } from '@/components/useDateFormatter';
import { useIsNarrow } from '@/components/useIsNarrow';
import { useWeekStart } from '@/components/useWeekStart';
import { useToday } from '@/lib/clock';
import { addDays } from '@/lib/date';
import { useSelectedDate } from '@/lib/selection';
import { useServices } from '@/lib/services';

import { MIN_WIDE_TOOLBAR_WIDTH } from '../metrics';
import type { DayCount } from '../pages';
import { TodayButton, useIsTodayCompact } from './TodayButton';

const VIEW_OPTIONS = [
  { value: 1, label: 'Day' },
  { value: 3, label: '3 days' },
  { value: 7, label: 'Week' },
] as const;

const PAGE_NAMES: Record<DayCount, string> = { 1: 'day', 3: '3 days', 7: 'week' };

/** A longer month name fits beside the view control only in the smaller type. */
const MAX_LARGE_MONTH_LENGTH = 7;

type CalendarToolbarProps = { dayCount: DayCount; onDayCountChange: (dayCount: DayCount) => void };

export const CalendarToolbar = memo(function CalendarToolbar({
  dayCount,
  onDayCountChange,
}: CalendarToolbarProps): ReactElement {
  return (
    <View className="px-4 pt-1">
      <View className="min-h-12 flex-row items-center justify-between gap-2">
        <MonthButton />
        <SegmentedControl
          label="View"
          options={VIEW_OPTIONS}
          value={dayCount}
          onChange={onDayCountChange}
        />
      </View>
      <View className="-mr-2.5 flex-row items-center">
        <AccountFilter className="shrink" />
        <PageButtons dayCount={dayCount} />
      </View>
    </View>
  );
});

function MonthButton(): ReactElement {
  const { dateTimePicker } = useServices();
  const [date, selectDate] = useSelectedDate();
  const formatter = useDateFormatter();
  const today = useToday();
  const weekStart = useWeekStart();
  const isNarrow = useIsNarrow(MIN_WIDE_TOOLBAR_WIDTH);

  async function pickDate(): Promise<void> {
    const pickedDate = await dateTimePicker.pickDate({
      title: 'Go to date',
      value: date,
      weekStart,
    });
    if (pickedDate !== null) selectDate(pickedDate);
  }

  const month = isNarrow ? formatter.formatShortMonth(date) : formatter.formatMonth(date);
  const year = date.slice(0, 4);
  const isOtherYear = !today.startsWith(year);
  const isLarge = month.length <= MAX_LARGE_MONTH_LENGTH && !isOtherYear;

  return (
    <Pressable
      role="button"
      aria-label={`${formatter.formatMonth(date, today)}. Choose a date`}
      onPress={() => void pickDate()}
      className="min-h-11 shrink justify-center active:opacity-60"
    >
      <View className="flex-row items-center gap-1">
        <Text
          variant={isLarge ? 'title' : 'subtitle'}
          numberOfLines={1}
          adjustsFontSizeToFit
          className="shrink"
        >
          {month}
        </Text>
        <Icon icon={ChevronDown} size={18} color="muted" />
      </View>
      {isOtherYear && (
        <Text variant="caption" color="muted">
          {year}
        </Text>
      )}
    </Pressable>
  );
}

function PageButtons({ dayCount }: { dayCount: DayCount }): ReactElement {
  const [date, selectDate] = useSelectedDate();
  const isTodayCompact = useIsTodayCompact();
  return (
    <View className="ml-auto flex-row items-center">
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label={`Previous ${PAGE_NAMES[dayCount]}`}
        onPress={() => selectDate(addDays(date, -dayCount))}
      />
      {!isTodayCompact && <TodayButton />}
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label={`Next ${PAGE_NAMES[dayCount]}`}
        onPress={() => selectDate(addDays(date, dayCount))}
      />
    </View>
  );
}
