import { router } from 'expo-router';
import Folder from 'lucide-react-native/icons/folder';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { useDateFormatter } from '@/components/useDateFormatter';
import { useIsNarrow } from '@/components/useIsNarrow';
import type { PlainDate } from '@/lib/model';

const FADE_DURATION_MS = 150;
/** Below this width a full weekday does not fit beside the buttons. */
const FULL_WEEKDAY_MIN_WIDTH = 385;

/** Shows `collapsedDate` in place of the logo once the large date has scrolled away. */
export const TopBar = memo(function TopBar({
  collapsedDate,
}: {
  collapsedDate: PlainDate | null;
}): ReactElement {
  const { formatMediumDate, formatShortDate } = useDateFormatter();
  const formatDate = useIsNarrow(FULL_WEEKDAY_MIN_WIDTH) ? formatShortDate : formatMediumDate;

  return (
    <View className="flex-row items-center gap-1 px-4 pb-2 pt-1">
      <View className="flex-1">
        {collapsedDate === null ? (
          <Logo />
        ) : (
          <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)}>
            <Text variant="section" numberOfLines={1}>
              {formatDate(collapsedDate)}
            </Text>
          </Animated.View>
        )}
      </View>
      <IconButton icon={Sunrise} label="Daily Brief" onPress={() => router.push('/brief')} />
      <IconButton icon={Folder} label="Groups" onPress={() => router.push('/groups')} />
      <IconButton
        icon={SlidersHorizontal}
        label="Settings"
        onPress={() => router.push('/settings')}
      />
    </View>
  );
});
