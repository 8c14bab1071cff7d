import Flag from 'lucide-react-native/icons/flag';
import FlagOff from 'lucide-react-native/icons/flag-off';
import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import type { Priority } from '@/lib/model';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { OptionSheet } from './OptionSheet';
import { PRIORITY_LABELS, PriorityFlag } from './PriorityFlag';
import { Text } from './Text';

const OPTIONS = ([3, 2, 1, 0] as const).map((priority) => ({
  value: priority,
  label: PRIORITY_LABELS[priority],
  leading: (
    <View aria-hidden className="w-6 items-end">
      {priority === 0 ? (
        <Icon icon={FlagOff} size={16} color="muted" />
      ) : (
        <PriorityFlag priority={priority} />
      )}
    </View>
  ),
}));

type PriorityChooserProps = { value: Priority; onChange: (priority: Priority) => void };

/** A card's "Priority" row, with the sheet that changes it. */
export function PriorityChooser({ value, onChange }: PriorityChooserProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Flag}
        label="Priority"
        value={
          <>
            <View aria-hidden>
              <PriorityFlag priority={value} />
            </View>
            <Text color={value === 0 ? 'muted' : 'foreground'}>{PRIORITY_LABELS[value]}</Text>
          </>
        }
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <OptionSheet
        isOpen={isOpen}
        title="Priority"
        options={OPTIONS}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
