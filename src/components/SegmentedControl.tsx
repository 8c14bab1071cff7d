import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { SHADOWS } from '@/lib/theme';

import { Text } from './Text';

type SegmentedControlProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  className?: string;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  className = '',
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-full bg-fill px-1 ${className}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 shrink grow py-1 active:opacity-70"
          >
            <View
              className={`grow items-center justify-center rounded-full px-2.5 ${isSelected ? 'bg-raised' : 'bg-transparent'}`}
              style={isSelected ? SHADOWS.control : undefined}
            >
              <Text
                variant="label"
                color={isSelected ? 'foreground' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
