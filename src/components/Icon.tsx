import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorToken, useTheme } from '@/lib/theme';

type IconProps = { icon: LucideIcon; size?: number; color?: ColorToken; isFilled?: boolean };

/** A decorative Lucide icon in a token color. The control around it carries the label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'foreground',
  isFilled = false,
}: IconProps): ReactElement {
  const value = useTheme().colors[color];
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={value}
        fill={isFilled ? value : 'none'}
        strokeWidth={size < 18 ? 2.2 : 1.9}
      />
    </View>
  );
});
