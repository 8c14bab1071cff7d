import { router } from 'expo-router';
import Folder from 'lucide-react-native/icons/folder';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/Logo';
import type { PlainDate } from '@/lib/model';

import { CollapsedDate } from './CollapsedDate';

/** Shows `collapsedDate` in place of the logo once the large date has scrolled away. */
export const TopBar = memo(function TopBar({
  collapsedDate,
}: {
  collapsedDate: PlainDate | null;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-1 px-4 pb-2 pt-1">
      <View className="flex-1">
        {collapsedDate === null ? <Logo /> : <CollapsedDate date={collapsedDate} />}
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
