import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/Text';
import { useDateFormatter } from '@/components/useDateFormatter';
import { WORKLOAD_LEVELS } from '@/components/WorkloadChip';
import type { DayAgenda, WorkloadLevel } from '@/lib/agenda';
import { useToday } from '@/lib/clock';
import { getDayOfMonth, listDates } from '@/lib/date';
import type { DateRange, PlainDate } from '@/lib/model';

// The mark's length tells the level as well as its color.
const MARK_WIDTH_CLASSES = { light: 'w-2', moderate: 'w-3.5', heavy: 'w-5' };

type WeekStripProps = {
  week: DateRange;
  agendas: DayAgenda[];
  selectedDate: PlainDate;
  onSelect: (date: PlainDate) => void;
};

export function WeekStrip({ week, agendas, selectedDate, onSelect }: WeekStripProps): ReactElement {
  return (
    <View className="-mx-2.5 mt-2 flex-row">
      {listDates(week).map((date, index) => {
        const workload = agendas.find((agenda) => agenda.date === date)?.workload;
        const level = workload && workload.totalHours > 0 ? workload.level : null;
        return (
          <WeekDay
            key={index}
            date={date}
            level={level}
            isSelected={date === selectedDate}
            onSelect={onSelect}
          />
        );
      })}
    </View>
  );
}

type WeekDayProps = {
  date: PlainDate;
  level: WorkloadLevel | null;
  isSelected: boolean;
  onSelect: (date: PlainDate) => void;
};

const WeekDay = memo(function WeekDay({
  date,
  level,
  isSelected,
  onSelect,
}: WeekDayProps): ReactElement {
  const formatter = useDateFormatter();
  const isToday = date === useToday();
  const unselectedColor = isToday ? 'primary' : 'foreground';
  const label = [
    formatter.formatLongDate(date),
    level && `${WORKLOAD_LEVELS[level].label} workload`,
    isSelected && 'selected',
  ];

  return (
    <Pressable
      role="button"
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onSelect(date)}
      className="flex-1 items-center gap-0.5 pb-2.5 pt-1 active:opacity-60"
    >
      <Text variant="caption" color={isToday ? 'primary' : 'muted'} maxFontSizeMultiplier={1.3}>
        {formatter.formatWeekday(date, 'narrow')}
      </Text>
      <View
        className={`h-8 w-8 items-center justify-center rounded-full ${isSelected ? 'bg-primary' : 'bg-transparent'}`}
      >
        <Text
          weight="semibold"
          color={isSelected ? 'on-primary' : unselectedColor}
          maxFontSizeMultiplier={1.3}
        >
          {getDayOfMonth(date)}
        </Text>
      </View>
      <View
        className={`mt-px h-[3px] rounded-full ${level ? `${MARK_WIDTH_CLASSES[level]} ${WORKLOAD_LEVELS[level].barClass}` : ''}`}
      />
    </Pressable>
  );
});
