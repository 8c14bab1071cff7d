import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { BRAND_COLORS, SHADOWS } from '@/lib/theme';

const THUMB_TRAVEL = 18;
const THUMB_STYLE = {
  width: 24,
  height: 24,
  borderRadius: 12,
  backgroundColor: BRAND_COLORS.cream,
  ...SHADOWS.control,
};

type SwitchProps = {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function Switch({ label, value, onChange }: SwitchProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="h-11 justify-center active:opacity-70"
    >
      <View className={`w-[46px] rounded-full p-0.5 ${value ? 'bg-primary' : 'bg-fill-strong'}`}>
        <Animated.View style={[THUMB_STYLE, positionStyle]} />
      </View>
    </Pressable>
  );
}
