import Calendar from 'lucide-react-native/icons/calendar';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AccountLabel } from '@/components/AccountLabel';
import { Banner } from '@/components/Banner';
import { Dot } from '@/components/Dot';
import { ListRow } from '@/components/ListRow';
import { OptionSheet } from '@/components/OptionSheet';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/components/useIsNarrow';
import { getSourceName } from '@/lib/accounts/sourceNames';

import type { TargetCalendar } from '../hooks/useTargetCalendars';

type CalendarRowProps = {
  targets: readonly TargetCalendar[];
  /** Undefined when there is no target. */
  selected: TargetCalendar | undefined;
  onChange: (sourceId: string) => void;
};

export function CalendarRow({ targets, selected, onChange }: CalendarRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const hasLargeText = useHasLargeText();

  if (!selected) {
    return (
      <Banner
        isFlush
        icon={CalendarOff}
        tone="warning"
        message="No calendar can take these events. In Settings, reconnect an account or show one of your own calendars."
      />
    );
  }

  return (
    <>
      <ListRow
        icon={Calendar}
        label="Add to"
        value={
          <View className={`shrink ${hasLargeText ? 'items-start' : 'items-end'}`}>
            <Text numberOfLines={1} className="max-w-full">
              {getSourceName(selected.source, selected.account)}
            </Text>
            <AccountLabel account={selected.account} />
          </View>
        }
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title="Add to calendar"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={targets.map(({ source, account }) => ({
          value: source.id,
          label: getSourceName(source, account),
          description: account.label,
          leading: <Dot color={account.color} />,
        }))}
        value={selected.source.id}
        onChange={onChange}
      />
    </>
  );
}
