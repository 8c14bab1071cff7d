import { create } from 'zustand';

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
