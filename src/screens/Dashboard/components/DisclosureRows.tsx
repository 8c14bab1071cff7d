import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Dot } from '@/components/Dot';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useDateFormatter } from '@/components/useDateFormatter';
import type { DayAgenda } from '@/lib/agenda';
import { useToday } from '@/lib/clock';
import { addDays } from '@/lib/date';
import { useAccounts } from '@/lib/planner';
import { formatItemCounts } from '@/lib/text';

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

type UpcomingDayRowProps = {
  agenda: DayAgenda;
  isDownloaded: boolean;
  isExpanded: boolean;
  onToggle: () => void;
};

export function UpcomingDayRow({
  agenda,
  isDownloaded,
  isExpanded,
  onToggle,
}: UpcomingDayRowProps): ReactElement {
  const formatter = useDateFormatter();
  const isTomorrow = agenda.date === addDays(useToday(), 1);
  const accounts = useAccounts().data?.filter(({ id }) => agenda.accountIds.includes(id)) ?? [];
  const counts = formatItemCounts(agenda.eventCount, agenda.openTasks.length);

  return (
    <DisclosureRow
      title={isTomorrow ? 'Tomorrow' : formatter.formatWeekday(agenda.date)}
      detail={isDownloaded ? counts || 'Nothing planned' : 'Not downloaded'}
      isExpanded={isExpanded}
      onToggle={counts ? onToggle : undefined}
    >
      <View
        role="img"
        aria-label={accounts.map(({ label }) => label).join(', ')}
        className="flex-row gap-[3px]"
      >
        {accounts.map(({ id, color, status }) => (
          <Dot key={id} color={status === 'active' ? color : undefined} />
        ))}
      </View>
    </DisclosureRow>
  );
}
