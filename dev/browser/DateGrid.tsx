import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { PickerInputProps } from '@/lib/services/picker/PickerSheet';
import { useTheme } from '@/lib/theme';

import { PickerCell } from './PickerCell';

const COLUMN_COUNT = 7;
const ARROW_CLASS = 'size-11 items-center justify-center active:opacity-60';

export function DateGrid({ value, weekStart = 0, onChange }: PickerInputProps): ReactElement {
  const { colors } = useTheme();
  const [month, setMonth] = useState(startOfMonth(value));
  const gridStart = startOfWeek(month, { weekStartsOn: weekStart });
  const weekdays = eachDayOfInterval({ start: gridStart, end: addDays(gridStart, 6) });
  const leadingCellCount = differenceInCalendarDays(month, gridStart);

  return (
    <View className="w-full max-w-96 px-2">
      <View className="flex-row items-center pl-3">
        <Text testID="picker-month" className="flex-1 text-row font-semibold text-foreground">
          {format(month, 'MMMM yyyy')}
        </Text>
        <Pressable
          role="button"
          aria-label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
          className={ARROW_CLASS}
        >
          <ChevronLeft color={colors.primary} />
        </Pressable>
        <Pressable
          role="button"
          aria-label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
          className={ARROW_CLASS}
        >
          <ChevronRight color={colors.primary} />
        </Pressable>
      </View>
      <View className="flex-row py-1">
        {weekdays.map((day) => (
          <Text
            key={day.getDay()}
            className="flex-1 text-center text-caption font-semibold text-muted"
          >
            {format(day, 'EEE')}
          </Text>
        ))}
      </View>
      {/* Six rows high, so that the sheet keeps its height from month to month. */}
      <View className="h-[264px] flex-row flex-wrap content-start">
        <View style={{ width: `${(leadingCellCount * 100) / COLUMN_COUNT}%` }} />
        {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map((day) => (
          <PickerCell
            key={day.getDate()}
            text={format(day, 'd')}
            label={format(day, 'MMMM d, yyyy')}
            columnCount={COLUMN_COUNT}
            isSelected={isSameDay(day, value)}
            onPress={() => onChange(day)}
          />
        ))}
      </View>
    </View>
  );
}
