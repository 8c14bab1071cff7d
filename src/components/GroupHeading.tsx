import Folder from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { GroupSummary } from '@/lib/agenda';
import type { Group } from '@/lib/model';
import { formatCount } from '@/lib/text';
import { useTheme } from '@/lib/theme';

import { Skeleton } from './Skeleton';
import { Text } from './Text';

/** "14 items · 5 open tasks" */
export function formatGroupCounts({ itemCount, openTaskCount }: GroupSummary): string {
  if (itemCount === 0) return 'No items yet';
  const openTasks = openTaskCount > 0 ? formatCount(openTaskCount, 'open task') : 'no open tasks';
  return `${formatCount(itemCount, 'item')} · ${openTasks}`;
}

type GroupHeadingProps = {
  group: Group;
  /** Absent while the items load, or when they failed to. */
  summary?: GroupSummary;
  /** Shows a placeholder for the counts. */
  isLoading?: boolean;
  /** Shows the name as the screen's title. */
  isTitle?: boolean;
  className?: string;
};

/** A group's colored tile, name and counts. */
export function GroupHeading({
  group,
  summary,
  isLoading = false,
  isTitle = false,
  className = '',
}: GroupHeadingProps): ReactElement {
  const { solid, tint } = useTheme().getAccent(group.color);
  return (
    <View className={`flex-row items-center gap-3 ${className}`}>
      <View
        aria-hidden
        className={`items-center justify-center rounded-lg ${isTitle ? 'h-12 w-12' : 'h-10 w-10'}`}
        style={{ backgroundColor: tint }}
      >
        <Folder size={isTitle ? 24 : 20} color={solid} strokeWidth={1.9} />
      </View>
      <View className="flex-1">
        <Text
          role={isTitle ? 'heading' : undefined}
          variant={isTitle ? 'subtitle' : 'row'}
          numberOfLines={isTitle ? 3 : 2}
          className="text-left"
        >
          {group.name}
        </Text>
        {summary && (
          <Text variant="detail" color="muted">
            {formatGroupCounts(summary)}
          </Text>
        )}
        {isLoading && <Skeleton className="my-1 h-2.5 w-1/3" />}
      </View>
    </View>
  );
}
