import type { Account, Source } from '@/lib/model';
import { selectWritableSources, useAccounts, useSources } from '@/lib/planner';

export type TargetCalendar = { source: Source; account: Account };

/** The calendars that can take an import now, or undefined while they load. */
export function useTargetCalendars(): TargetCalendar[] | undefined {
  const { data: sources } = useSources();
  const { data: accounts = [] } = useAccounts();
  if (!sources) return undefined;

  return selectWritableSources(sources, 'event').flatMap((source) => {
    const account = accounts.find(({ id }) => id === source.accountId);
    return account?.status === 'active' ? [{ source, account }] : [];
  });
}
