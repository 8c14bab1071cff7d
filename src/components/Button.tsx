import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type PressableProps, View } from 'react-native';

import { useTheme } from '@/lib/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { background: 'bg-primary', color: 'on-primary' },
  tinted: { background: 'bg-primary-tint', color: 'primary' },
  neutral: { background: 'bg-fill', color: 'foreground' },
  danger: { background: 'bg-danger-tint', color: 'danger' },
  link: { background: null, color: 'primary' },
  mutedLink: { background: null, color: 'muted' },
  dangerLink: { background: null, color: 'danger' },
} as const;

const SIZES = {
  large: { height: 'min-h-13', padding: 'px-5', text: 'row', iconSize: 20 },
  medium: { height: 'min-h-11', padding: 'px-4', text: 'body', iconSize: 17 },
  small: { height: 'my-1 min-h-[34px]', padding: 'px-3', text: 'detail', iconSize: 15 },
} as const;

type ButtonProps = Omit<PressableProps, 'children' | 'disabled' | 'onPress' | 'style'> & {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
};

/** The touch target is at least 44 points, also around a small pill. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  className = '',
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, color: enabledColor } = VARIANTS[variant];
  const { height, padding, text, iconSize } = SIZES[size];
  const color = isDisabled ? 'muted' : enabledColor;
  const pillClasses = background ? `${isDisabled ? 'bg-fill' : background} ${padding}` : '';

  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 justify-center active:opacity-70 ${className}`}
      {...props}
    >
      <View
        className={`flex-row items-center justify-center gap-1.5 rounded-full py-1 ${height} ${pillClasses}`}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
        {icon && !isLoading && <Icon icon={icon} size={iconSize} color={color} />}
        <Text variant={text} color={color} weight="semibold" className="shrink text-center">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
