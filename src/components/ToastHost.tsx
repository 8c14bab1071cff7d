import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { dismissToast, useToastStore } from '@/lib/toast';

import { ToastView } from './ToastView';
import { useTabBarInset } from './useBottomInset';
import { useKeyboardHeight } from './useKeyboardHeight';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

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

  return toast && <ToastView toast={toast} bottom={bottom} />;
}
