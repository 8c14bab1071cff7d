import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect } from 'react';
import { Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';

const useModalOverlayCount = create<number>(() => 0);

/** iOS presents a modal route above the root view, so sheets and toasts need the window itself. */
export function WindowOverlay({
  isModal = true,
  children,
}: PropsWithChildren<{ isModal?: boolean }>): ReactNode {
  useEffect(() => {
    if (!isModal) return undefined;
    useModalOverlayCount.setState((count) => count + 1);
    return () => useModalOverlayCount.setState((count) => count - 1);
  }, [isModal]);

  if (Platform.OS !== 'ios') return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      {children}
    </FullWindowOverlay>
  );
}

/** Hides `children` from TalkBack while a modal overlay is mounted. Android has no modal flag. */
export function WindowContent({ children }: PropsWithChildren): ReactElement {
  const isCovered = useModalOverlayCount((count) => count > 0);
  return (
    <View
      // A flattened view would move its native children each time the next prop changes.
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      className="flex-1"
    >
      {children}
    </View>
  );
}
