import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTimeColumnWidth } from '@/components/TimeColumn';
import { useDateFormatter } from '@/components/useDateFormatter';
import { useNow } from '@/lib/clock';
import { formatDuration, HOUR_MS } from '@/lib/date';
import type { Interval, PlainDate } from '@/lib/model';

/** `isFirst` and `isLast` give the line's position in its card. */
export function NowLine({ isFirst, isLast }: { isFirst: boolean; isLast: boolean }): ReactElement {
  const time = useDateFormatter().formatTime(useNow());
  const marginLeft = useTimeColumnWidth() + 8;
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`Now, ${time}`}
        className={`flex-row items-center pl-2 ${isFirst ? 'pt-3' : ''}`}
      >
        <View className="rounded-full bg-now px-1.5">
          <Text variant="caption" color="card" isTabular maxFontSizeMultiplier={1.4}>
            {time}
          </Text>
        </View>
        <View className="h-0.5 flex-1 bg-now" />
      </View>
      {isLast && (
        <Text variant="detail" color="muted" className="px-3.5 pb-3.5 pt-1" style={{ marginLeft }}>
          No more events today
        </Text>
      )}
    </>
  );
}

/** Opens the form for an event at the start of the gap, at most an hour long. */
export function GapRow({ date, interval }: { date: PlainDate; interval: Interval }): ReactElement {
  const formatter = useDateFormatter();
  const marginLeft = useTimeColumnWidth() + 8;
  const { start, end } = interval;
  const text = `${formatDuration(end - start)} free`;

  return (
    <Pressable
      role="button"
      aria-label={`${text}. Add an event at ${formatter.formatTime(start)}`}
      onPress={() =>
        router.push({
          pathname: '/item/new',
          params: { kind: 'event', date, start, end: Math.min(end, start + HOUR_MS) },
        })
      }
      className="min-h-11 flex-row items-center px-3.5 active:bg-fill"
    >
      <Text variant="detail" color="muted" className="flex-1" style={{ marginLeft }}>
        {text}
      </Text>
      <Icon icon={Plus} size={17} color="primary" />
    </Pressable>
  );
}
