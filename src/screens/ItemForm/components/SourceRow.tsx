import Calendar from 'lucide-react-native/icons/calendar';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { AccountLabel } from '@/components/AccountLabel';
import { Dot } from '@/components/Dot';
import { FieldError } from '@/components/FieldError';
import { ListRow } from '@/components/ListRow';
import { OptionSheet } from '@/components/OptionSheet';
import { Text } from '@/components/Text';
import { getSourceName } from '@/lib/accounts/sourceNames';
import type { ItemFormValues } from '@/lib/itemForm';
import type { Item } from '@/lib/model';
import { selectWritableSources, useAccounts, useSources } from '@/lib/planner';

const KINDS = {
  event: { icon: Calendar, label: 'Calendar' },
  task: { icon: ListChecks, label: 'List' },
};

type SourceRowProps = { kind: Item['kind']; isFixed: boolean };

/** Shows the target calendar or list, and offers the writable ones unless `isFixed`. */
export function SourceRow({ kind, isFixed }: SourceRowProps): ReactElement {
  const { field, fieldState } = useController<ItemFormValues, 'sourceIds'>({ name: 'sourceIds' });
  const { data: accounts = [] } = useAccounts();
  const { data: sources = [] } = useSources();
  const [isOpen, setIsOpen] = useState(false);

  const source = sources.find(({ id }) => id === field.value[kind]);
  const account = accounts.find(({ id }) => id === source?.accountId);
  const options = accounts.flatMap((owner) =>
    selectWritableSources(sources, kind)
      .filter(({ accountId }) => accountId === owner.id)
      .map((option) => ({
        value: option.id,
        label: getSourceName(option, owner),
        description: owner.status === 'active' ? owner.label : `${owner.label} · signed out`,
        leading: <Dot color={owner.color} />,
      })),
  );

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View>
      <ListRow
        {...KINDS[kind]}
        value={
          source && account ? (
            <AccountLabel
              account={account}
              // The account's label says enough for its default, and leaves the row uncut.
              detail={source.isDefault ? undefined : source.title}
              variant="body"
            />
          ) : (
            <Text color="muted">None</Text>
          )
        }
        onPress={isFixed || options.length === 0 ? undefined : openSheet}
      />
      <FieldError message={fieldState.error?.message} className="px-4 pb-3" />
      <OptionSheet
        isOpen={isOpen}
        title={KINDS[kind].label}
        options={options}
        value={field.value[kind]}
        onChange={(sourceId) => field.onChange({ ...field.value, [kind]: sourceId })}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
