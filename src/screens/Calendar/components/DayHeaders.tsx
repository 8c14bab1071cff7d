import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useDateFormatter } from '@/components/useDateFormatter';
import type { DayAgenda } from '@/lib/agenda';
import { useToday } from '@/lib/clock';
import { getDayOfMonth } from '@/lib/date';
import type { PlainDate } from '@/lib/model';
import { formatCount, formatItemCounts } from '@/lib/text';

import { HOUR_COLUMN_WIDTH } from '../metrics';
import { TodayButton, useIsTodayCompact } from './TodayButton';

const MAX_FONT_SCALE = 1.3;

type DayHeadersProps = { agendas: DayAgenda[]; onOpenDay: (date: PlainDate) => void };

/** Each column's date and task count. A press lists that day's tasks and events. */
export const DayHeaders = memo(function DayHeaders({
  agendas,
  onOpenDay,
}: DayHeadersProps): ReactElement {
  const formatter = useDateFormatter();
  const today = useToday();
  const isTodayCompact = useIsTodayCompact();
  const Heading = agendas.length === 7 ? CompactHeading : WideHeading;

  return (
    <View className="flex-row pt-1">
      <View
        className={`items-center ${agendas.length === 1 ? '-mt-0.5' : '-mt-[5px]'}`}
        style={{ width: HOUR_COLUMN_WIDTH }}
      >
        {isTodayCompact && <TodayButton />}
      </View>
      {agendas.map(({ date, eventCount, openTasks }, columnIndex) => (
        <Pressable
          key={columnIndex}
          role="button"
          aria-label={[
            formatter.formatLongDate(date, today),
            date === today && 'today',
            formatItemCounts(eventCount, openTasks.length),
          ]
            .filter(Boolean)
            .join(', ')}
          onPress={() => onOpenDay(date)}
          className={`min-h-11 flex-1 items-center pb-1 pr-1 active:opacity-60 ${agendas.length === 1 ? 'flex-row gap-2' : 'gap-1'}`}
        >
          <Heading date={date} isToday={date === today} taskCount={openTasks.length} />
        </Pressable>
      ))}
    </View>
  );
});

type HeadingProps = { date: PlainDate; isToday: boolean; taskCount: number };

function WideHeading({ date, isToday, taskCount }: HeadingProps): ReactElement {
  const formatter = useDateFormatter();
  return (
    <>
      <View
        className={`min-h-[34px] justify-center rounded-full px-3 ${isToday ? 'bg-primary' : 'bg-transparent'}`}
      >
        <Text
          variant="label"
          color={isToday ? 'on-primary' : 'foreground'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {`${formatter.formatWeekday(date, 'short')} ${getDayOfMonth(date)}`}
        </Text>
      </View>
      <View className="min-h-5 max-w-full">
        {taskCount > 0 && <Chip label={formatCount(taskCount, 'task')} />}
      </View>
    </>
  );
}

function CompactHeading({ date, isToday, taskCount }: HeadingProps): ReactElement {
  const formatter = useDateFormatter();
  return (
    <>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatter.formatWeekday(date, 'narrow')}
      </Text>
      <View
        className={`h-8 w-8 items-center justify-center rounded-full ${isToday ? 'bg-primary' : 'bg-transparent'}`}
      >
        <Text
          variant="label"
          color={isToday ? 'on-primary' : 'foreground'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </Text>
      </View>
      <View className="h-5">
        {taskCount > 0 && (
          <View className="h-5 flex-row items-center gap-0.5 rounded-full bg-fill px-1">
            <Icon icon={CircleCheck} size={11} color="muted" />
            <Text variant="caption" color="muted" maxFontSizeMultiplier={1}>
              {taskCount}
            </Text>
          </View>
        )}
      </View>
    </>
  );
}
