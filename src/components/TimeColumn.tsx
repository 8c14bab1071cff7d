import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useLocale } from '@/lib/clock';
import { useTheme } from '@/lib/theme';

import { Text } from './Text';

const MAX_FONT_SCALE = 1.4;

/** Returns the width of a time's text, which is the same in every row so that titles align. */
export function useTimeColumnWidth(): number {
  const { fontScale } = useWindowDimensions();
  return (useLocale().uses24HourClock ? 46 : 66) * Math.min(fontScale, MAX_FONT_SCALE);
}

type TimeColumnProps = {
  startText: string;
  endText?: string;
  /** A stored account color; without it the bar is grey. */
  accentColor?: string;
};

/** The start of an event's row: its times and its account's bar. */
export function TimeColumn({ startText, endText, accentColor }: TimeColumnProps): ReactElement {
  const { colors, getAccent } = useTheme();
  const width = useTimeColumnWidth();
  const backgroundColor = accentColor === undefined ? colors.outline : getAccent(accentColor).solid;
  return (
    <View className="flex-row items-center gap-2">
      <View style={{ width }}>
        <Text
          variant="detail"
          weight="semibold"
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {startText}
        </Text>
        {endText !== undefined && (
          <Text
            variant="detail"
            color="muted"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {endText}
          </Text>
        )}
      </View>
      <View className="h-9 w-[3px] rounded-full" style={{ backgroundColor }} />
    </View>
  );
}
