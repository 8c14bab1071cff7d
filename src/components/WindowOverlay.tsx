import type { PropsWithChildren, ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** iOS presents a modal route above the root view, so sheets and toasts need the window itself. */
export function WindowOverlay({
  isModal = true,
  children,
}: PropsWithChildren<{ isModal?: boolean }>): ReactNode {
  if (Platform.OS !== 'ios') return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      {children}
    </FullWindowOverlay>
  );
}
