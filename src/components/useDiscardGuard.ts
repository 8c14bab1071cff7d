import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { type ConfirmOptions, useServices } from '@/lib/services';

export const DISCARD_CHANGES_DIALOG: ConfirmOptions = {
  title: 'Discard your changes?',
  message: 'What you entered isn’t saved yet.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

type DiscardGuardOptions = {
  hasUnsavedInput: boolean;
  /** Replaces the dialog's title. */
  title?: string;
  /** Called when the user confirms, before the screen closes. */
  onDiscard?: () => void;
};

/**
 * Asks before a button, Android back or the iOS swipe removes a screen with unsaved input.
 * Returns a function that runs `navigate` once, without asking, for when the input is saved.
 */
export function useDiscardGuard({
  hasUnsavedInput,
  title = DISCARD_CHANGES_DIALOG.title,
  onDiscard,
}: DiscardGuardOptions): (navigate: () => void) => void {
  const navigation = useNavigation();
  const services = useServices();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!isDisabledRef.current) {
      if (!(await services.confirm({ ...DISCARD_CHANGES_DIALOG, title }))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return (navigate) => {
    if (isDisabledRef.current) return;
    isDisabledRef.current = true;
    navigate();
  };
}
