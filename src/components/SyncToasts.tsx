import { router } from 'expo-router';
import { useEffect } from 'react';

import { usePlanner } from '@/lib/planner';
import { reportFailure, showToast } from '@/lib/toast';

/** Shows a toast for each edit that Google overwrote or rejected. */
export function SyncToasts(): null {
  const planner = usePlanner();

  useEffect(
    () =>
      planner.sync.subscribeToFailedEdits(({ id, status, isItemGone }) => {
        if (status === 'rejected') {
          showToast({
            message: 'Google didn’t accept your change',
            action: { label: 'See why', onPress: () => router.push('/settings/sync-activity') },
          });
          return;
        }
        showToast({
          message: 'Your edit was overwritten by a newer change',
          action: isItemGone
            ? {
                label: 'Save as new',
                onPress: () => void reportFailure(planner.activity.saveAsNew(id)),
              }
            : {
                label: 'Restore my edit',
                onPress: () => void reportFailure(planner.activity.restore(id)),
              },
        });
      }),
    [planner],
  );

  return null;
}
