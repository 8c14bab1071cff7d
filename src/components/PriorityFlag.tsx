import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Priority } from '@/lib/model';

import { Icon } from './Icon';
import { Text } from './Text';

export const PRIORITY_LABELS: Record<Priority, string> = {
  0: 'None',
  1: 'Low',
  2: 'Medium',
  3: 'High',
};

const FLAG_COLORS = { 1: 'muted', 2: 'warning', 3: 'danger' } as const;

/** Low is an outline, Medium is filled and High adds a mark, so the shape tells the level too. */
export function PriorityFlag({ priority }: { priority: Priority }): ReactElement | null {
  if (priority === 0) return null;
  return (
    <View
      role="img"
      aria-label={`${PRIORITY_LABELS[priority]} priority`}
      className="flex-row items-center gap-px"
    >
      {priority === 3 && (
        <Text aria-hidden variant="label" color="danger" maxFontSizeMultiplier={1}>
          !
        </Text>
      )}
      <Icon icon={Flag} size={16} color={FLAG_COLORS[priority]} isFilled={priority > 1} />
    </View>
  );
}
