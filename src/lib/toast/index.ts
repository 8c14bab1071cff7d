import { create } from 'zustand';

import { ValidationError } from '@/lib/planner/ValidationError';

export type Toast = {
  message: string;
  action?: { label: string; onPress: () => void };
};

/** Holds the one visible toast. */
export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

/** Shows a toast when `command` rejects, so that a failed save is never silent. */
export async function reportFailure(command: Promise<unknown>): Promise<void> {
  try {
    await command;
  } catch (error) {
    showToast({
      message:
        error instanceof ValidationError ? error.message : 'That change wasn’t saved. Try again.',
    });
  }
}

/** Shows `message` with Undo once `command` has resolved to its inverse edit. */
export function offerUndo(message: string, command: Promise<() => Promise<void>>): Promise<void> {
  return reportFailure(
    command.then((undo) =>
      showToast({ message, action: { label: 'Undo', onPress: () => void reportFailure(undo()) } }),
    ),
  );
}
