import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Dot } from '@/components/Dot';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useDateFormatter } from '@/components/useDateFormatter';
import type { DayAgenda } from '@/lib/agenda';
import { useToday } from '@/lib/clock';
import { countDaysBetween } from '@/lib/date';
import type { PlainDate } from '@/lib/model';
import { useAccountProfiles } from '@/lib/planner';
import { formatItemCounts } from '@/lib/text';

import type { DayStatus } from '../rows';

type DisclosureRowProps = {
  title: string;
  detail: string;
  isExpanded: boolean;
  /** Omitted when there is nothing to reveal. */
  onToggle?: () => void;
  children?: ReactNode;
};

export function DisclosureRow({
  title,
  detail,
  isExpanded,
  onToggle,
  children,
}: DisclosureRowProps): ReactElement {
  const label = (
    <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
      <Text weight="semibold" color={onToggle ? 'foreground' : 'muted'}>
        {title}
      </Text>
      <Text variant="detail" color="muted">
        {detail}
      </Text>
    </View>
  );
  const rowClasses = 'min-h-[50px] flex-row items-center gap-2.5 px-3.5 py-2';
  if (!onToggle)
    return (
      <View accessible className={rowClasses}>
        {label}
      </View>
    );

  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={onToggle}
      className={`${rowClasses} active:bg-fill`}
    >
      {label}
      {children}
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="muted" />
    </Pressable>
  );
}

function describeDay(status: DayStatus, counts: string): string {
  switch (status) {
    case 'ready':
      return counts || 'Nothing planned';
    case 'syncing':
      return counts || 'Syncing…';
    case 'syncInterrupted':
      return counts || 'Not downloaded';
    case 'loading':
      return 'Loading…';
    default:
      return 'Not downloaded';
  }
}

export function EmptyWeekRow({ status }: { status: DayStatus }): ReactElement {
  return (
    <Text color="muted" className="px-3.5 py-4">
      {describeDay(status, '')}
    </Text>
  );
}

type UpcomingDayRowProps = {
  agenda: DayAgenda;
  status: DayStatus;
  isExpanded: boolean;
  onToggle: (date: PlainDate) => void;
};

export const UpcomingDayRow = memo(function UpcomingDayRow({
  agenda,
  status,
  isExpanded,
  onToggle,
}: UpcomingDayRowProps): ReactElement {
  const formatter = useDateFormatter();
  const today = useToday();
  const isAdjacentToToday = Math.abs(countDaysBetween(today, agenda.date)) <= 1;
  const accounts = useAccountProfiles().filter(({ id }) => agenda.accountIds.includes(id));
  const counts = formatItemCounts(agenda.eventCount, agenda.openTasks.length);

  return (
    <DisclosureRow
      title={
        isAdjacentToToday
          ? formatter.formatRelativeDate(agenda.date, today)
          : formatter.formatWeekday(agenda.date)
      }
      detail={describeDay(status, counts)}
      isExpanded={isExpanded}
      onToggle={counts ? () => onToggle(agenda.date) : undefined}
    >
      <View
        role="img"
        aria-label={accounts.map(({ label }) => label).join(', ')}
        className="flex-row gap-[3px]"
      >
        {accounts.map((account) => (
          <Dot key={account.id} color={account.status === 'active' ? account.color : undefined} />
        ))}
      </View>
    </DisclosureRow>
  );
});
