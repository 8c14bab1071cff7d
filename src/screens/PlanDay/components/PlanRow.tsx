import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ItemMeta } from '@/components/ItemMeta';
import { OptionSheet } from '@/components/OptionSheet';
import { Text } from '@/components/Text';
import { TimeColumn } from '@/components/TimeColumn';
import { useDateFormatter } from '@/components/useDateFormatter';
import { useIsNarrow } from '@/components/useIsNarrow';
import { getDisplayTitle } from '@/lib/agenda';
import { formatDuration, MINUTE_MS } from '@/lib/date';
import type { Interval, Task } from '@/lib/model';
import { useAccountProfile } from '@/lib/planner';

const MIN_WIDTH_FOR_TIME_COLUMN = 380;

/** In points of unscaled text. */
const MIN_TITLE_WIDTH = 112;

const DURATION_OPTIONS = [15, 30, 45, 60, 90, 120].map((minutes) => ({
  value: minutes,
  label: formatDuration(minutes * MINUTE_MS),
}));

type PlanRowProps = {
  task: Task;
  durationMinutes: number;
  /** Absent for a task that did not fit. */
  interval?: Interval;
  onDurationChange: (taskId: string, minutes: number) => void;
  onRemove: (taskId: string) => void;
};

export function PlanRow({
  task,
  durationMinutes,
  interval,
  onDurationChange,
  onRemove,
}: PlanRowProps): ReactElement {
  const formatter = useDateFormatter();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow(MIN_WIDTH_FOR_TIME_COLUMN);
  const account = useAccountProfile(task.accountId);
  const [isChoosingDuration, setIsChoosingDuration] = useState(false);
  const title = getDisplayTitle(task);
  const duration = formatDuration(durationMinutes * MINUTE_MS);

  return (
    <View className="min-h-16 flex-row items-center py-2.5 pl-3.5">
      {interval && !isNarrow && (
        <View accessible className="pr-3">
          <TimeColumn
            startText={formatter.formatTime(interval.start)}
            endText={formatter.formatTime(interval.end)}
            accentColor={account?.color}
          />
        </View>
      )}
      {/* The duration wraps under the title when both do not fit. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <View
          accessible
          className="shrink grow gap-0.5"
          style={{ flexBasis: MIN_TITLE_WIDTH * fontScale }}
        >
          {interval && isNarrow && (
            <Text variant="detail" weight="semibold" color="primary" isTabular>
              {formatter.formatTimeRange(interval)}
            </Text>
          )}
          <Text variant="row" numberOfLines={2} className="text-left">
            {title}
          </Text>
          <ItemMeta item={task} />
        </View>
        <Button
          label={duration}
          aria-label={`Length of ${title}: ${duration}`}
          variant="neutral"
          size="small"
          onPress={() => setIsChoosingDuration(true)}
        />
      </View>
      <IconButton
        icon={X}
        label={`Remove ${title} from the plan`}
        variant="plain"
        color="muted"
        onPress={() => onRemove(task.id)}
      />
      <OptionSheet
        isOpen={isChoosingDuration}
        title="How long?"
        subtitle={title}
        options={DURATION_OPTIONS}
        value={durationMinutes}
        onChange={(minutes) => onDurationChange(task.id, minutes)}
        onClose={() => setIsChoosingDuration(false)}
      />
    </View>
  );
}
