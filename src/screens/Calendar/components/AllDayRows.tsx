import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/Text';
import { useDateFormatter } from '@/components/useDateFormatter';
import { type DayAgenda, getDisplayTitle } from '@/lib/agenda';
import type { PlainDate } from '@/lib/model';
import { openItem } from '@/lib/navigation';
import { formatCount } from '@/lib/text';

import { type AllDayBar, layOutAllDayBars, listAllDayEvents } from '../allDayBars';
import { useEventColors } from '../hooks/useEventColors';
import { HOUR_COLUMN_WIDTH } from '../metrics';

const MAX_FONT_SCALE = 1.3;

type AllDayRowsProps = { agendas: DayAgenda[]; onOpenDay: (date: PlainDate) => void };

/** A bar is too low for a thumb, so the touch target is the whole of its day's cell. */
export const AllDayRows = memo(function AllDayRows({
  agendas,
  onOpenDay,
}: AllDayRowsProps): ReactElement | null {
  const { rows, hiddenCounts } = layOutAllDayBars(agendas);
  if (rows.length === 0) return null;

  return (
    <View className="flex-row">
      <View className="justify-center pl-3" style={{ width: HOUR_COLUMN_WIDTH }}>
        <Text variant="caption" weight="regular" color="muted" maxFontSizeMultiplier={1}>
          All day
        </Text>
      </View>
      <View className="flex-1">
        <View aria-hidden className="min-h-11 justify-center py-1">
          {rows.map((bars, rowIndex) => (
            <View key={rowIndex} className="h-7">
              {bars.map((bar) => (
                <Bar key={bar.event.id} bar={bar} dayCount={agendas.length} />
              ))}
            </View>
          ))}
          <HiddenCounts counts={hiddenCounts} />
        </View>
        <View className="absolute inset-0 flex-row">
          {agendas.map((agenda) => (
            <DayCell key={agenda.date} agenda={agenda} onOpenDay={onOpenDay} />
          ))}
        </View>
      </View>
    </View>
  );
});

type DayCellProps = { agenda: DayAgenda; onOpenDay: (date: PlainDate) => void };

/** Opens the day's only all-day event, or the day's list when there are several. */
function DayCell({ agenda, onOpenDay }: DayCellProps): ReactElement {
  const formatter = useDateFormatter();
  const events = listAllDayEvents(agenda);
  const [firstEvent] = events;
  if (!firstEvent) return <View className="flex-1" />;

  const isSingle = events.length === 1;
  const description = isSingle
    ? `${getDisplayTitle(firstEvent)}, all day`
    : formatCount(events.length, 'all-day event');
  return (
    <Pressable
      role="button"
      aria-label={`${description} on ${formatter.formatLongDate(agenda.date)}`}
      onPress={() => (isSingle ? openItem(firstEvent.id) : onOpenDay(agenda.date))}
      className="flex-1 rounded-md active:bg-fill-strong active:opacity-50"
    />
  );
}

function HiddenCounts({ counts }: { counts: number[] }): ReactElement {
  const suffix = counts.length === 7 ? '' : ' more';
  return (
    <View className="flex-row">
      {counts.map((count, columnIndex) => (
        <View key={columnIndex} className="flex-1">
          {count > 0 && (
            <Text
              variant="caption"
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="pl-2 pt-0.5"
            >
              {`+${count}${suffix}`}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

function Bar({ bar, dayCount }: { bar: AllDayBar; dayCount: number }): ReactElement {
  const { event, columnIndex, columnCount } = bar;
  const colors = useEventColors(event);
  return (
    <View
      className="absolute inset-y-0 py-px pr-1"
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
          {getDisplayTitle(event)}
        </Text>
      </View>
    </View>
  );
}
