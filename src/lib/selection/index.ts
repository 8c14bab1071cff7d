import { create } from 'zustand';

import type { PlainDate } from '@/lib/model';

type Selection = {
  /** Null follows today, also across midnight. */
  date: PlainDate | null;
  /** Null shows every account. */
  accountId: string | null;
};

/** The day and the account filter that the Dashboard and the Calendar share. */
export const useSelectionStore = create<Selection>(() => ({ date: null, accountId: null }));
