import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Dot } from './Dot';
import { Icon } from './Icon';
import { Text } from './Text';

type FilterChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  dotColor?: string;
  trailingIcon?: LucideIcon;
  'aria-label'?: string;
};

export function FilterChip({
  label,
  isSelected,
  onPress,
  dotColor,
  trailingIcon,
  'aria-label': ariaLabel,
}: FilterChipProps): ReactElement {
  const color = isSelected ? 'card' : 'foreground';
  const surfaceClasses = isSelected ? 'border-foreground bg-foreground' : 'border-border bg-card';
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={ariaLabel}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 justify-center active:opacity-70"
    >
      <View
        className={`min-h-8 flex-row items-center justify-center gap-1.5 rounded-full border px-3 ${surfaceClasses}`}
      >
        {dotColor !== undefined && !isSelected && <Dot color={dotColor} />}
        <Text
          variant="detail"
          weight="medium"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="max-w-40"
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
      </View>
    </Pressable>
  );
}
