import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
import { WORKLOAD_LEVELS, WorkloadChip } from '@/components/WorkloadChip';
import type { DayAgenda } from '@/lib/agenda';
import { formatCount, formatHours, preventLineBreaks } from '@/lib/text';

import type { DayStatus } from '../rows';

const FULL_BAR_HOURS = 10;

function describeEvents({ workload, eventCount }: DayAgenda): string {
  if (workload.eventHours > 0) return `${formatHours(workload.eventHours)} of events`;
  return eventCount > 0 ? formatCount(eventCount, 'event') : 'No events';
}

type WorkloadCardProps = { agenda: DayAgenda; status: DayStatus };

export function WorkloadCard({ agenda, status }: WorkloadCardProps): ReactElement | null {
  const { workload, openTasks } = agenda;
  const isNarrow = useIsNarrow();
  const isEmpty = workload.totalHours === 0;
  if (status === 'error' || status === 'notDownloaded') return null;
  if (status === 'syncInterrupted' && isEmpty) return null;
  if (status === 'loading' || (status === 'syncing' && isEmpty)) {
    return (
      <Card className="gap-2.5 px-4 py-3.5">
        <Skeleton className="my-1 h-3 w-3/5" />
        <Skeleton className="h-2" />
      </Card>
    );
  }

  const { barClass } = WORKLOAD_LEVELS[workload.level];
  const noTasksText = isNarrow ? 'No open tasks' : 'no open tasks';
  const tasksText = openTasks.length > 0 ? formatCount(openTasks.length, 'open task') : noTasksText;
  const freeHours = FULL_BAR_HOURS - workload.totalHours;
  return (
    <Card accessible className="gap-2.5 px-4 py-3.5">
      <View className="flex-row items-center gap-2">
        <Text color="muted" className="min-w-[45%] flex-1">
          <Text weight="semibold">{describeEvents(agenda)}</Text>
          {isNarrow ? `\n${tasksText}` : ` · ${preventLineBreaks(tasksText)}`}
        </Text>
        <WorkloadChip workload={workload} showsHours />
      </View>
      <View className="h-2 flex-row gap-[3px]">
        <BarSegment hours={workload.eventHours} className={barClass} />
        <BarSegment hours={workload.taskHours} className={`opacity-50 ${barClass}`} />
        <BarSegment hours={freeHours} className="bg-fill" />
      </View>
    </Card>
  );
}

function BarSegment({
  hours,
  className,
}: {
  hours: number;
  className: string;
}): ReactElement | null {
  return hours > 0 ? (
    <View className={`min-w-2 rounded-full ${className}`} style={{ flexGrow: hours }} />
  ) : null;
}
