import type { ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Text } from '@/components/Text';
import { useDateFormatter } from '@/components/useDateFormatter';
import { useIsNarrow } from '@/components/useIsNarrow';
import type { PlainDate } from '@/lib/model';

const ENTERING = FadeIn.duration(150);
/** Below this width a full weekday does not fit beside the top bar's buttons. */
const FULL_WEEKDAY_MIN_WIDTH = 385;

export function CollapsedDate({ date }: { date: PlainDate }): ReactElement {
  const { formatMediumDate, formatShortDate } = useDateFormatter();
  const formatDate = useIsNarrow(FULL_WEEKDAY_MIN_WIDTH) ? formatShortDate : formatMediumDate;
  return (
    <Animated.View entering={ENTERING}>
      <Text variant="section" numberOfLines={1} adjustsFontSizeToFit>
        {formatDate(date)}
      </Text>
    </Animated.View>
  );
}
