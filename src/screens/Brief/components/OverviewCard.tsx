import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { DayTimelineBar } from '@/components/DayTimelineBar';
import { Text } from '@/components/Text';
import { useDateFormatter } from '@/components/useDateFormatter';
import { useIsNarrow } from '@/components/useIsNarrow';
import { WorkloadChip } from '@/components/WorkloadChip';
import { type Brief, getDisplayTitle, type TimedEntry } from '@/lib/agenda';

function describeOverlaps(entries: TimedEntry[]): string {
  if (entries.length > 2) return `Clash: ${entries.length} events overlap today`;
  return `Clash: ${entries.map(({ item }) => getDisplayTitle(item)).join(' and ')}`;
}

/** The first event, the workload, each account's busy time, the free blocks and any overlap. */
export function OverviewCard({ brief: { agenda, firstEvent } }: { brief: Brief }): ReactElement {
  const formatter = useDateFormatter();
  const isNarrow = useIsNarrow();
  const overlappingEvents = agenda.timedEvents.filter(({ hasOverlap }) => hasOverlap);
  const noEventText =
    agenda.timedEvents.length > 0 ? 'No meeting starts today' : 'No meetings today';
  const firstEventText = firstEvent && (
    <Text weight="semibold" numberOfLines={isNarrow ? 2 : undefined}>
      {`${formatter.formatTime(firstEvent.interval.start)} ${getDisplayTitle(firstEvent.item)}`}
    </Text>
  );

  return (
    <Card>
      <View className="gap-2.5 px-4 py-3.5">
        <View>
          <View className="flex-row items-center gap-2">
            <Text
              variant="label"
              weight="regular"
              color="muted"
              numberOfLines={2}
              className="flex-1"
            >
              {firstEvent ? 'First event  ' : noEventText}
              {!isNarrow && firstEventText}
            </Text>
            <WorkloadChip workload={agenda.workload} />
          </View>
          {isNarrow && firstEventText}
        </View>
        <DayTimelineBar agenda={agenda} />
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Text variant="detail" color="muted">
            {agenda.freeBlocks.length > 0 ? 'Free' : 'No free half hour today'}
          </Text>
          {agenda.freeBlocks.map((block) => (
            <Chip
              key={block.start}
              tone="primary"
              label={formatter.formatCompactTimeRange(block)}
            />
          ))}
        </View>
      </View>
      {overlappingEvents.length > 0 && (
        <Banner
          isFlush
          icon={TriangleAlert}
          tone="danger"
          message={describeOverlaps(overlappingEvents)}
        />
      )}
    </Card>
  );
}
