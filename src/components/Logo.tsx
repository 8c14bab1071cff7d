import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { Text } from './Text';

const SIZES = {
  small: { tile: 26, text: 'section' },
  large: { tile: 34, text: 'subtitle' },
} as const;

export function Logo({ size = 'small' }: { size?: keyof typeof SIZES }): ReactElement {
  const { tile, text } = SIZES[size];
  return (
    <View className="flex-row items-center gap-2">
      <Image
        aria-hidden
        alt=""
        source={require('../../assets/logo.png')}
        style={{ width: tile, height: tile }}
      />
      <Text variant={text} numberOfLines={1} maxFontSizeMultiplier={1.2} className="shrink">
        Daybraid
      </Text>
    </View>
  );
}
