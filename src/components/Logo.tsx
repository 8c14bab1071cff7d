import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { BRAND_COLORS } from '@/lib/theme';

import { Text } from './Text';

const SIZES = {
  small: { tile: 26, text: 'section' },
  large: { tile: 34, text: 'subtitle' },
} as const;
const CREAM_STRAND = 'M19 38C36 38 35 63 52 63C67 63 67 39 81 39';

/** The tile of assets/icon.svg, with the wordmark. */
export function Logo({ size = 'small' }: { size?: keyof typeof SIZES }): ReactElement {
  const { tile, text } = SIZES[size];
  return (
    <View className="flex-row items-center gap-2">
      <View aria-hidden>
        <Svg width={tile} height={tile} viewBox="0 0 100 100">
          <Rect width={100} height={100} rx={26} fill={BRAND_COLORS.green} />
          <G fill="none" strokeWidth={10} strokeLinecap="round">
            <Path d="M19 62C36 62 35 37 52 37C67 37 67 61 81 61" stroke={BRAND_COLORS.gold} />
            <Path d={CREAM_STRAND} stroke={BRAND_COLORS.cream} />
          </G>
        </Svg>
      </View>
      <Text variant={text} numberOfLines={1} maxFontSizeMultiplier={1.2} className="shrink">
        Daybraid
      </Text>
    </View>
  );
}
