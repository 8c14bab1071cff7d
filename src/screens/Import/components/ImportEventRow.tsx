import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { CheckMark } from '@/components/CheckMark';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { useDateFormatter } from '@/components/useDateFormatter';
import { formatTitle } from '@/lib/agenda';
import type { ImportEvent } from '@/lib/calendarImport/types';
import { useToday } from '@/lib/clock';
import { parseEventTime } from '@/lib/items/wireFormat';

export function ImportEventText({ event }: { event: ImportEvent }): ReactElement {
  const timeText = useDateFormatter().formatEventTime(parseEventTime(event.time), useToday());
  return (
    <View className="flex-1 gap-0.5">
      <Text variant="row" numberOfLines={2} className="text-left">
        {formatTitle(event.title)}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
        <Text variant="detail" color="muted" className="shrink">
          {timeText}
        </Text>
        {event.recurrence.length > 0 && <Chip label="Repeats" />}
        {event.isPrivate && <Chip label="Private" />}
      </View>
      {event.location ? (
        <Text variant="detail" color="muted" numberOfLines={1} className="text-left">
          {event.location}
        </Text>
      ) : null}
    </View>
  );
}

type ImportEventRowProps = { event: ImportEvent; isSelected: boolean; onToggle: () => void };

export function ImportEventRow({ event, isSelected, onToggle }: ImportEventRowProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onToggle}
      className="flex-row items-center gap-3 px-3.5 py-2.5 active:bg-fill"
    >
      <CheckMark isChecked={isSelected} />
      <ImportEventText event={event} />
    </Pressable>
  );
}
