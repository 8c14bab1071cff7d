import { router } from 'expo-router';
import { useEffect } from 'react';

import { usePlanner } from '@/lib/planner';
import { showToast } from '@/lib/toast';

import { getRecoveryAction } from './editRecovery';

/** Shows a toast for each edit that Google overwrote or rejected. */
export function SyncToasts(): null {
  const planner = usePlanner();

  useEffect(
    () =>
      planner.sync.subscribeToFailedEdits((entry) => {
        if (entry.status === 'rejected') {
          showToast({
            message: 'Google didn’t accept your change',
            action: { label: 'See why', onPress: () => router.push('/settings/sync-activity') },
          });
          return;
        }
        showToast({
          message: 'Your edit was overwritten by a newer change',
          action: getRecoveryAction(planner, entry),
        });
      }),
    [planner],
  );

  return null;
}
