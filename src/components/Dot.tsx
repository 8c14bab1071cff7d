import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/lib/theme';

/** `color` is a stored account or group color; without it the dot is grey. */
export function Dot({ color }: { color?: string }): ReactElement {
  const { colors, getAccent } = useTheme();
  const backgroundColor = color === undefined ? colors.outline : getAccent(color).solid;
  return <View className="h-2 w-2 rounded-full" style={{ backgroundColor }} />;
}
