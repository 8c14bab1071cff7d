import type { Planner } from '@/lib/planner';

import { PREVIEW_KEYS } from './previewState';

function addFault<Arguments extends unknown[], Result>(
  read: (...readArguments: Arguments) => Promise<Result>,
): (...readArguments: Arguments) => Promise<Result> {
  return (...readArguments) => {
    const fault = localStorage.getItem(PREVIEW_KEYS.readFault);
    if (fault === 'hang') return new Promise(() => {});
    if (fault === 'fail') return Promise.reject(new Error(`${PREVIEW_KEYS.readFault} is "fail"`));
    return read(...readArguments);
  };
}

/** Returns `planner` with each screen's main read subject to `PREVIEW_KEYS.readFault`. */
export function addReadFaults(planner: Planner): Planner {
  const { accounts, activity, groups, items } = planner;
  return {
    ...planner,
    accounts: { ...accounts, listSources: addFault(accounts.listSources) },
    activity: { ...activity, list: addFault(activity.list) },
    groups: {
      ...groups,
      listItems: addFault(groups.listItems),
      listSummaries: addFault(groups.listSummaries),
    },
    items: {
      ...items,
      get: addFault(items.get),
      listInRange: addFault(items.listInRange),
      search: addFault(items.search),
    },
  };
}
