import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card, ListCard } from '@/components/Card';
import { DayTimelineBar } from '@/components/DayTimelineBar';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';
import { useFirstSyncStatus } from '@/components/useFirstSyncStatus';
import { buildDayAgenda, type DayPlan } from '@/lib/agenda';
import { useTimezone, useToday } from '@/lib/clock';
import type { Item } from '@/lib/model';
import { goBack } from '@/lib/navigation';
import { formatCount } from '@/lib/text';

import type { AdjustablePlan } from '../hooks/useDayPlan';
import { PlanRow } from './PlanRow';

const MAX_UNSCHEDULED_ROW_COUNT = 5;

function describePlan({ blocks, unscheduled }: DayPlan): string {
  if (blocks.length === 0) {
    return unscheduled.length > 0
      ? 'No task fits into the free time that’s left today.'
      : 'Every task is left out of the plan.';
  }
  const verb = blocks.length === 1 ? 'fits' : 'fit';
  return `${formatCount(blocks.length, 'task')} ${verb} into the time that’s free in every account.`;
}

type PlanEditorProps = AdjustablePlan & { items: Item[] };

export function PlanEditor({
  items,
  plan,
  removedCount,
  movesUnscheduled,
  setDuration,
  removeTask,
  restoreTasks,
  setMovesUnscheduled,
}: PlanEditorProps): ReactElement {
  const agenda = buildDayAgenda(items, useToday(), { timeZone: useTimezone() });
  const { blocks, unscheduled } = plan;
  const firstSyncStatus = useFirstSyncStatus();
  const hiddenCount = unscheduled.length - MAX_UNSCHEDULED_ROW_COUNT;
  const rowHandlers = { onDurationChange: setDuration, onRemove: removeTask };

  if (blocks.length + unscheduled.length + removedCount === 0) {
    return (
      <EmptyState
        icon={CalendarCheck}
        title="Nothing left to plan"
        message="No task needs a time block today."
        action={{ label: 'Done', onPress: goBack }}
      />
    );
  }

  return (
    <>
      <Text aria-live="polite" variant="detail" color="muted" className="-mt-3">
        {describePlan(plan)}
      </Text>
      {firstSyncStatus !== 'ready' && (
        <Banner
          icon={CloudOff}
          tone="warning"
          message="Some events aren’t downloaded yet, so a block may clash."
        />
      )}
      <Card className="px-4 pb-2.5 pt-3.5">
        <DayTimelineBar agenda={agenda} plannedIntervals={blocks.map(({ interval }) => interval)} />
      </Card>
      {blocks.length > 0 && (
        <ListCard>
          {blocks.map((block) => (
            <PlanRow key={block.task.id} {...block} {...rowHandlers} />
          ))}
        </ListCard>
      )}
      {unscheduled.length > 0 && (
        <View className="-mt-3">
          <SectionHeader variant="overline" title={`Didn’t fit · ${unscheduled.length}`} />
          <ListCard>
            {unscheduled.slice(0, MAX_UNSCHEDULED_ROW_COUNT).map((entry) => (
              <PlanRow key={entry.task.id} {...entry} {...rowHandlers} />
            ))}
            {hiddenCount > 0 && (
              <Text color="muted" className="p-3.5">{`and ${hiddenCount} more`}</Text>
            )}
            {blocks.length > 0 && (
              <ListRow
                label="Move to tomorrow"
                accessory={
                  <Switch
                    label="Move what didn’t fit to tomorrow"
                    value={movesUnscheduled}
                    onChange={setMovesUnscheduled}
                  />
                }
              />
            )}
          </ListCard>
        </View>
      )}
      {removedCount > 0 && (
        <Banner
          icon={CircleMinus}
          message={`${formatCount(removedCount, 'task')} left out`}
          action={{ label: 'Put back', onPress: restoreTasks }}
        />
      )}
    </>
  );
}
