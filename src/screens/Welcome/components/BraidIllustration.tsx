import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { AccountLabel } from '@/components/AccountLabel';
import { ListCard } from '@/components/Card';
import { Text } from '@/components/Text';
import { TimeColumn } from '@/components/TimeColumn';
import { useDateFormatter } from '@/components/useDateFormatter';
import { SHADOWS, useTheme } from '@/lib/theme';
import { PALETTE } from '@/lib/theme/palette';

const WORK = { label: 'Work', color: PALETTE[0].light, status: 'active' } as const;
const PERSONAL = { label: 'Personal', color: PALETTE[1].light, status: 'active' } as const;

const EXAMPLE_EVENTS = [
  { title: 'Design review', start: '11:00', end: '12:30', account: WORK },
  { title: 'School pickup', start: '15:00', end: '15:30', account: PERSONAL },
];

const UPPER_STRAND = 'M-10 14C78 14 92 106 160 106C220 106 232 42 286 42C335 42 350 70 400 70';
const LOWER_STRAND = 'M-10 126C78 126 92 34 160 34C220 34 232 98 286 98C335 98 350 70 400 70';

/** Two accounts braided into one day. Decorative, so screen readers skip it. */
export function BraidIllustration({ showsExample }: { showsExample: boolean }): ReactElement {
  const { colors, getAccent } = useTheme();
  const formatter = useDateFormatter();

  return (
    <View aria-hidden className="gap-2.5">
      <View className="-mx-4 aspect-[390/140]">
        <Svg width="100%" height="100%" viewBox="0 0 390 140">
          <G fill="none" strokeWidth={13}>
            <Path d={UPPER_STRAND} stroke={getAccent(WORK.color).solid} />
            <Path d={LOWER_STRAND} stroke={getAccent(PERSONAL.color).solid} />
            <Path d="M-10 70H400" stroke={colors.primary} />
          </G>
        </Svg>
      </View>
      {showsExample && (
        <ListCard className="mx-3.5" style={SHADOWS.floating}>
          {EXAMPLE_EVENTS.map(({ title, start, end, account }) => (
            <View key={title} className="min-h-16 flex-row items-center gap-3 px-3.5 py-2.5">
              <TimeColumn
                startText={formatter.formatClockTime(start)}
                endText={formatter.formatClockTime(end)}
                accentColor={account.color}
              />
              <View className="flex-1 gap-0.5">
                <Text variant="row">{title}</Text>
                <AccountLabel account={account} />
              </View>
            </View>
          ))}
        </ListCard>
      )}
    </View>
  );
}
