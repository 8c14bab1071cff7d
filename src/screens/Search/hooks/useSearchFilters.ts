import { useMemo, useState } from 'react';

import { useAccounts, useGroups } from '@/lib/planner';

import { NO_FILTERS, type SearchFilters } from '../filters';

/** Holds the filters. One whose account or group is gone has no chip to clear it, so it ends. */
export function useSearchFilters(): [SearchFilters, (filters: SearchFilters) => void] {
  const [chosen, setFilters] = useState(NO_FILTERS);
  const { data: accounts = [] } = useAccounts();
  const { data: groups = [] } = useGroups();

  const { kind } = chosen;
  const hasAccount = accounts.length > 1 && accounts.some(({ id }) => id === chosen.accountId);
  const accountId = hasAccount ? chosen.accountId : null;
  const groupId = groups.some(({ id }) => id === chosen.groupId) ? chosen.groupId : null;

  const filters = useMemo(() => ({ kind, accountId, groupId }), [kind, accountId, groupId]);
  return [filters, setFilters];
}
