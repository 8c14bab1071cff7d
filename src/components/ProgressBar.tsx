import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/lib/theme';

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  /** A stored account or group color. */
  accentColor: string;
};

/** Decorative: the text beside it states the numbers. */
export function ProgressBar({ fraction, accentColor }: ProgressBarProps): ReactElement {
  const { solid } = useTheme().getAccent(accentColor);
  return (
    <View aria-hidden className="h-[5px] overflow-hidden rounded-full bg-fill">
      <View
        className="h-full rounded-full"
        style={{ width: `${fraction * 100}%`, backgroundColor: solid }}
      />
    </View>
  );
}
