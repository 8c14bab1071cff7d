import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';

import { ListCard } from './Card';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
};

type OptionSheetProps<Value> = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  value: Value;
  /** Called after `onClose`. */
  onChange: (value: Value) => void;
  /** Shown under the options. */
  children?: ReactNode;
};

/** Chooses one of several values and closes. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListCard role="radiogroup" aria-label={sheetProps.title}>
        {options.map(({ value: optionValue, ...rowProps }) => (
          <ListRow
            key={String(optionValue)}
            {...rowProps}
            role="radio"
            aria-checked={optionValue === value}
            trailingIcon={optionValue === value ? Check : null}
            trailingIconColor="primary"
            onPress={() => {
              sheetProps.onClose();
              onChange(optionValue);
            }}
          />
        ))}
      </ListCard>
      {children}
    </Sheet>
  );
}
