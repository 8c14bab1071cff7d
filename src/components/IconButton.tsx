import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorToken } from '@/lib/theme';

import { Icon } from './Icon';

type IconButtonProps = {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'round' | 'plain';
  color?: ColorToken;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'round',
  color,
}: IconButtonProps): ReactElement {
  const surfaceClasses = variant === 'round' ? 'border border-border bg-card' : '';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${surfaceClasses}`}
    >
      <Icon icon={icon} color={color} />
    </Pressable>
  );
}
