import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { SHADOWS } from '@/lib/theme';
import { dismissToast, useToastStore } from '@/lib/toast';

import { Text } from './Text';
import { useTabBarInset } from './useBottomInset';
import { useKeyboardHeight } from './useKeyboardHeight';
import { WindowOverlay } from './WindowOverlay';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
const FADE_DURATION_MS = 180;

/** Shows the current toast above the tab bar, a pinned footer or the keyboard. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const bottom = useTabBarInset() + useKeyboardHeight();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;

  return (
    <WindowOverlay isModal={false}>
      <Animated.View
        testID="toast"
        entering={FadeInDown.duration(FADE_DURATION_MS)}
        style={{ position: 'absolute', left: 16, right: 16, bottom }}
      >
        <View
          role="status"
          className="min-h-12 flex-row items-center gap-3 rounded-xl bg-foreground px-4"
          style={SHADOWS.floating}
        >
          <Text color="card" className="flex-1 py-3">
            {message}
          </Text>
          {action && (
            <Pressable
              role="button"
              onPress={() => {
                dismissToast();
                action.onPress();
              }}
              className="min-h-11 min-w-11 max-w-[45%] items-end justify-center active:opacity-60"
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
