import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
import type { Brief } from '@/lib/agenda';
import { formatCount } from '@/lib/text';

function describeDay({ agenda: { eventCount, openTasks }, carriedOver }: Brief): string {
  const counts = [];
  if (eventCount > 0) counts.push(formatCount(eventCount, 'event'));
  if (openTasks.length > 0) counts.push(formatCount(openTasks.length, 'task'));
  // A no-break space keeps each number on the line of its noun.
  const text = counts.map((count) => count.replace(' ', '\u00A0')).join(' and ');
  if (text !== '') return `${text}.`;
  return carriedOver.length > 0 ? 'A day to catch up.' : 'Your day is clear.';
}

export function Greeting({ brief }: { brief: Brief }): ReactElement {
  const variant = useIsNarrow() ? 'subtitle' : 'title';
  return (
    <View className="pb-3.5">
      <Text role="heading" variant={variant}>{`Good ${brief.dayPeriod}.`}</Text>
      <Text variant={variant} color="muted">
        {describeDay(brief)}
      </Text>
    </View>
  );
}
