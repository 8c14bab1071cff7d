import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/Text';
import { useDateFormatter } from '@/components/useDateFormatter';
import { type DayAgenda, getDisplayTitle } from '@/lib/agenda';
import type { PlainDate } from '@/lib/model';
import { openItem } from '@/lib/navigation';
import { formatCount } from '@/lib/text';

import { type AllDayBar, layOutAllDayBars } from '../allDayBars';
import { useEventColors } from '../hooks/useEventColors';
import { HOUR_COLUMN_WIDTH } from '../metrics';

const MAX_FONT_SCALE = 1.3;

type AllDayRowsProps = { agendas: DayAgenda[]; onOpenDay: (date: PlainDate) => void };

export const AllDayRows = memo(function AllDayRows({
  agendas,
  onOpenDay,
}: AllDayRowsProps): ReactElement | null {
  const formatter = useDateFormatter();
  const { rows, hiddenCounts } = layOutAllDayBars(agendas);
  if (rows.length === 0) return null;

  return (
    <View className="flex-row pb-1 pt-0.5">
      <View className="h-7 justify-center pl-3" style={{ width: HOUR_COLUMN_WIDTH }}>
        <Text variant="caption" weight="regular" color="muted" maxFontSizeMultiplier={1}>
          All day
        </Text>
      </View>
      <View className="flex-1">
        {rows.map((bars, rowIndex) => (
          <View key={rowIndex} className="h-7">
            {bars.map((bar) => (
              <Bar key={bar.event.id} bar={bar} dayCount={agendas.length} />
            ))}
          </View>
        ))}
        <View className="flex-row">
          {agendas.map(({ date }, columnIndex) => {
            const hiddenCount = hiddenCounts[columnIndex] ?? 0;
            if (hiddenCount === 0) return <View key={date} className="flex-1" />;
            return (
              <Pressable
                key={date}
                role="button"
                aria-label={`${formatCount(hiddenCount, 'more all-day event')} on ${formatter.formatLongDate(date)}`}
                onPress={() => onOpenDay(date)}
                hitSlop={{ bottom: 20 }}
                className="min-h-6 flex-1 justify-center active:opacity-60"
              >
                <Text
                  variant="caption"
                  color="muted"
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                  className="pl-2"
                >
                  {agendas.length === 7 ? `+${hiddenCount}` : `+${hiddenCount} more`}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </View>
    </View>
  );
});

function Bar({ bar, dayCount }: { bar: AllDayBar; dayCount: number }): ReactElement {
  const { event, columnIndex, columnCount } = bar;
  const colors = useEventColors(event);
  const title = getDisplayTitle(event);
  return (
    <Pressable
      role="button"
      aria-label={`${title}, all day`}
      onPress={() => openItem(event.id)}
      className="absolute inset-y-0 py-px pr-1 active:opacity-60"
      style={{
        left: `${(columnIndex / dayCount) * 100}%`,
        width: `${(columnCount / dayCount) * 100}%`,
      }}
    >
      <View
        className="flex-1 justify-center rounded-md border-l-[3px] pl-1"
        style={{ backgroundColor: colors.background, borderLeftColor: colors.stripe }}
      >
        <Text
          variant="caption"
          color={colors.text}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="text-left"
        >
          {title}
        </Text>
      </View>
    </Pressable>
  );
}
