import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { SHADOWS } from '@/lib/theme';
import { dismissToast, type Toast } from '@/lib/toast';

import { Text } from './Text';
import { useHasLargeText } from './useIsNarrow';
import { WindowOverlay } from './WindowOverlay';

const ENTERING = FadeInDown.duration(180);

type ToastViewProps = { toast: Toast; bottom: number };

export function ToastView({ toast: { message, action }, bottom }: ToastViewProps): ReactElement {
  const isStacked = useHasLargeText();
  return (
    <WindowOverlay isModal={false}>
      <Animated.View
        testID="toast"
        entering={ENTERING}
        style={{ position: 'absolute', left: 16, right: 16, bottom }}
      >
        <View
          role="status"
          className={`min-h-12 gap-x-3 rounded-xl bg-foreground px-4 ${isStacked ? '' : 'flex-row items-center'}`}
          style={SHADOWS.floating}
        >
          <Text color="card" className="shrink grow py-3">
            {message}
          </Text>
          {action && (
            <Pressable
              role="button"
              onPress={() => {
                dismissToast();
                action.onPress();
              }}
              className={`min-h-11 min-w-11 items-end justify-center active:opacity-60 ${isStacked ? '-mt-3 mb-1' : ''}`}
            >
              <Text color="card" weight="semibold">
                {action.label}
              </Text>
            </Pressable>
          )}
        </View>
      </Animated.View>
    </WindowOverlay>
  );
}
