import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { goBack } from '@/lib/navigation';

import { IconButton } from './IconButton';
import { Text } from './Text';

const LEADING_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

type ScreenHeaderProps = {
  leading?: keyof typeof LEADING_BUTTONS;
  /** A small centered title. A large one is a `ScreenTitle` in the content. */
  title?: string;
  trailing?: ReactNode;
};

export function ScreenHeader({
  leading = 'back',
  title,
  trailing,
}: ScreenHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-2 px-4 pb-2 pt-1">
      <IconButton {...LEADING_BUTTONS[leading]} onPress={goBack} />
      {title ? (
        <Text
          role="heading"
          variant="row"
          weight="semibold"
          numberOfLines={1}
          className="flex-1 text-center"
        >
          {title}
        </Text>
      ) : null}
      <View className="min-w-11 shrink flex-row items-center justify-end gap-1">{trailing}</View>
    </View>
  );
}

export function ScreenTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="title" className="px-0.5 pt-1">
      {children}
    </Text>
  );
}
