import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

type PickerRowProps = {
  icon: LucideIcon;
  label: string;
  /** Puts the buttons under the label even when they fit beside it. */
  isStacked?: boolean;
  children: ReactNode;
};

/** A card's row whose buttons move under the label together when they do not fit beside it. */
export function PickerRow({
  icon,
  label,
  isStacked = false,
  children,
}: PickerRowProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 px-3.5 py-1">
      <View className="min-h-9 flex-row items-center gap-3 py-1">
        <Icon icon={icon} color="muted" />
        <Text>{label}</Text>
      </View>
      <View
        className={`flex-row flex-wrap items-center gap-x-1.5 ${isStacked ? '-mt-1.5 w-full pl-8' : 'ml-auto max-w-full justify-end'}`}
      >
        {children}
      </View>
    </View>
  );
}
