import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { CardSegment } from '@/components/Card';
import { EventRow } from '@/components/EventRow';
import { SectionHeader } from '@/components/SectionHeader';
import { TaskRow } from '@/components/TaskRow';
import { useTaskActions } from '@/components/useTaskActions';
import { useToday } from '@/lib/clock';
import type { Task } from '@/lib/model';
import { formatCount } from '@/lib/text';

import type { DashboardRow, PositionedRow } from '../rows';
import { DisclosureRow, EmptyWeekRow, UpcomingDayRow } from './DisclosureRows';
import { FocusCard } from './FocusCard';
import { GapRow, NowLine } from './TimelineRows';

type RowProps<Row> = { row: Row; onToggle: (key: string) => void };

/** Every change builds all rows anew, mostly from the same items. */
function arePropsEqual(previous: RowProps<DashboardRow>, next: RowProps<DashboardRow>): boolean {
  return previous.onToggle === next.onToggle && shallow(previous.row, next.row);
}

export const RowView = memo(function RowView({
  row,
  onToggle,
}: RowProps<Exclude<DashboardRow, { type: 'status' }>>): ReactElement {
  switch (row.type) {
    case 'header':
      return <SectionHeader title={row.title} detail={row.detail} />;
    case 'carriedOverHeader':
      return <CarriedOverHeader tasks={row.tasks} />;
    case 'focus':
      return <FocusCard entry={row.entry} date={row.date} />;
    case 'spacer':
      return <View className="h-3.5" />;
    default:
      return (
        <CardSegment isFirst={row.isFirst} isLast={row.isLast} hasDivider={row.hasDivider}>
          <CardRowView row={row} onToggle={onToggle} />
        </CardSegment>
      );
  }
}, arePropsEqual);

function CardRowView({ row, onToggle }: RowProps<PositionedRow>): ReactElement {
  switch (row.type) {
    case 'event':
      return <EventRow entry={row.entry} />;
    case 'task':
      return <TaskRow task={row.task} showsDate={row.showsDate} />;
    case 'gap':
      return <GapRow date={row.date} interval={row.interval} />;
    case 'now':
      return <NowLine isFirst={row.isFirst} isLast={row.isLast} />;
    case 'section':
      return (
        <DisclosureRow
          title={row.title}
          detail={formatCount(row.count, 'task')}
          isExpanded={row.isExpanded}
          onToggle={() => onToggle(row.key)}
        />
      );
    case 'emptyWeek':
      return <EmptyWeekRow status={row.status} />;
    case 'day':
      return (
        <UpcomingDayRow
          agenda={row.agenda}
          status={row.status}
          isExpanded={row.isExpanded}
          onToggle={onToggle}
        />
      );
  }
}

function CarriedOverHeader({ tasks }: { tasks: Task[] }): ReactElement {
  const today = useToday();
  const { moveTasks } = useTaskActions();
  return (
    <SectionHeader
      title="Carried over"
      action={{ label: 'Move all to today', onPress: () => void moveTasks(tasks, today, 'today') }}
    />
  );
}
