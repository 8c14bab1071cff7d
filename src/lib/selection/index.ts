import { useCallback } from 'react';
import { create } from 'zustand';

import { useToday } from '@/lib/clock';
import type { PlainDate } from '@/lib/model';
import { useAccounts } from '@/lib/planner';

type Selection = {
  /** Null follows today, also across midnight. */
  date: PlainDate | null;
  /** Null shows every account. */
  accountId: string | null;
};

/** The day and the account filter that the Dashboard and the Calendar share. */
export const useSelectionStore = create<Selection>(() => ({ date: null, accountId: null }));

export function useSelectedDate(): [PlainDate, (date: PlainDate) => void] {
  const today = useToday();
  const selectedDate = useSelectionStore((state) => state.date);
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
  const accountId = useSelectionStore((state) => state.accountId);
  const { data: accounts = [] } = useAccounts();
  return accounts.length > 1 && accounts.some(({ id }) => id === accountId) ? accountId : null;
}
