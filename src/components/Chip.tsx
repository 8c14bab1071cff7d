import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/lib/theme';

import { Text } from './Text';

const TONES = {
  neutral: { background: 'bg-fill', color: 'muted' },
  primary: { background: 'bg-primary-tint', color: 'primary' },
  warning: { background: 'bg-warning-tint', color: 'warning' },
  danger: { background: 'bg-danger-tint', color: 'danger' },
} as const;

type ChipProps = {
  label: string;
  tone?: keyof typeof TONES;
  /** A stored account or group color, used in place of `tone`. */
  accentColor?: string;
};

/** A tinted label that is not pressable. */
export function Chip({ label, tone = 'neutral', accentColor }: ChipProps): ReactElement {
  const { getAccent } = useTheme();
  const accent = accentColor === undefined ? undefined : getAccent(accentColor);
  return (
    <View
      className={`max-w-full shrink rounded-full px-2 py-0.5 ${TONES[tone].background}`}
      style={accent && { backgroundColor: accent.tint }}
    >
      <Text
        variant="caption"
        color={TONES[tone].color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={accent && { color: accent.text }}
      >
        {label}
      </Text>
    </View>
  );
}
