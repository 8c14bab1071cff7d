import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 60;

/** Returns the distance that a pinned control keeps from the bottom of the screen. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, 16);
}

/** Returns the bottom padding that keeps a tab's content clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useBottomInset() + TAB_BAR_HEIGHT + 12;
}
