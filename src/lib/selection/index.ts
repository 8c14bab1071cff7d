import { use, useCallback, useSyncExternalStore } from 'react';
import { create } from 'zustand';

import { useToday } from '@/lib/clock';
import type { PlainDate } from '@/lib/model';
import { IsTabShownContext } from '@/lib/navigation/tabVisibility';
import { useAccountProfiles } from '@/lib/planner';

type Selection = {
  /** Null follows today, also across midnight. */
  date: PlainDate | null;
  /** Null shows every account. */
  accountId: string | null;
};

/** The day and the account filter that the Dashboard and the Calendar share. */
export const useSelectionStore = create<Selection>(() => ({ date: null, accountId: null }));

function ignoreChanges(): () => void {
  return () => undefined;
}

function useSelection<Key extends keyof Selection>(key: Key): Selection[Key] {
  const subscribe = use(IsTabShownContext) ? useSelectionStore.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, () => useSelectionStore.getState()[key]);
}

export function useSelectedDate(): [PlainDate, (date: PlainDate) => void] {
  const today = useToday();
  const selectedDate = useSelection('date');
  const selectDate = useCallback(
    (date: PlainDate) => useSelectionStore.setState({ date: date === today ? null : date }),
    [today],
  );
  return [selectedDate ?? today, selectDate];
}

export function setAccountFilter(accountId: string | null): void {
  useSelectionStore.setState({ accountId });
}

/** Returns the filtered account's id, or null. A disconnect ends the filter. */
export function useAccountFilter(): string | null {
  const accountId = useSelection('accountId');
  const accounts = useAccountProfiles();
  return accounts.length > 1 && accounts.some(({ id }) => id === accountId) ? accountId : null;
}
