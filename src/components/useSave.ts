import { useRef, useState } from 'react';

import { ValidationError } from '@/lib/planner';

type SaveState = {
  /** Never rejects. */
  save: () => Promise<void>;
  isSaving: boolean;
  /** Why the last attempt failed, in the user's words. */
  errorMessage: string | undefined;
  clearError: () => void;
};

/** Runs the command of a form that closes once it is saved. Only a failure allows another run. */
export function useSave(command: () => Promise<void>): SaveState {
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // A second press can arrive before `isSaving` has disabled the button.
  const hasStartedRef = useRef(false);

  async function save(): Promise<void> {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    setIsSaving(true);
    setErrorMessage(undefined);
    try {
      await command();
    } catch (error) {
      hasStartedRef.current = false;
      setIsSaving(false);
      setErrorMessage(
        error instanceof ValidationError ? error.message : 'That wasn’t saved. Try again.',
      );
    }
  }

  return { save, isSaving, errorMessage, clearError: () => setErrorMessage(undefined) };
}
