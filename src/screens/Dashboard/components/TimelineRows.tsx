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

/** `isAtCardEdge` adds the space that keeps the line clear of the card's corners. */
export function NowLine({ isAtCardEdge }: { isAtCardEdge: boolean }): ReactElement {
  const time = useDateFormatter().formatTime(useNow());
  return (
    <View
      accessible
      role="img"
      aria-label={`Now, ${time}`}
      className={`flex-row items-center pl-2 ${isAtCardEdge ? 'py-2.5' : ''}`}
    >
      <View className="rounded-full bg-now px-1.5">
        <Text variant="caption" color="card" isTabular maxFontSizeMultiplier={1.4}>
          {time}
        </Text>
      </View>
      <View className="h-0.5 flex-1 bg-now" />
    </View>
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
