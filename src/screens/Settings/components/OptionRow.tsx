import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components/ListRow';
import { type Option, OptionSheet } from '@/components/OptionSheet';

type OptionRowProps<Value> = {
  icon: LucideIcon;
  label: string;
  /** Shown under the sheet's title. */
  subtitle?: string;
  options: readonly Option<Value>[];
  value: Value;
  /** Defaults to the label of the selected option. */
  valueText?: string;
  onChange: (value: Value) => void;
};

/** A row that shows a setting's value and opens the sheet that changes it. */
export function OptionRow<Value extends string | number | null>({
  icon,
  label,
  valueText,
  ...sheetProps
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selected = sheetProps.options.find((option) => option.value === sheetProps.value);
  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={valueText ?? selected?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...sheetProps} title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
