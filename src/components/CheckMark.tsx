import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

/** The circle of a checkbox. The pressable around it carries the role and the state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <View
      className={`h-[22px] w-[22px] items-center justify-center rounded-full ${isChecked ? 'bg-primary' : 'border-[1.5px] border-outline'}`}
    >
      {isChecked && <Icon icon={Check} size={14} color="on-primary" />}
    </View>
  );
}
