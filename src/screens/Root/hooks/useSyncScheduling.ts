import { useEffect } from 'react';

import { usePlanner } from '@/lib/planner';
import { useServices } from '@/lib/services';

/** Runs the sync engine while the app is mounted, and tells it the device's state. */
export function useSyncScheduling(): void {
  const { sync } = usePlanner();
  const { foreground, connectivity } = useServices();

  useEffect(() => {
    sync.setForeground(foreground.get());
    sync.setConnected(connectivity.get());
    const unsubscribeFromForeground = foreground.subscribe((value) => sync.setForeground(value));
    const unsubscribeFromConnectivity = connectivity.subscribe((value) => sync.setConnected(value));
    sync.start();

    return () => {
      unsubscribeFromForeground();
      unsubscribeFromConnectivity();
      sync.stop();
    };
  }, [sync, foreground, connectivity]);
}
