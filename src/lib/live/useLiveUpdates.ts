import { useEffect, useSyncExternalStore } from 'react';

import { usePlanner } from '@/lib/planner';
import { useServices } from '@/lib/services';

import { startLiveUpdates } from './liveUpdates';

/** Receives live updates while the app is in the foreground and online. */
export function useLiveUpdates(): void {
  const planner = usePlanner();
  const { foreground, connectivity, openSocket } = useServices();
  const isForeground = useSyncExternalStore(foreground.subscribe, foreground.get);
  const isConnected = useSyncExternalStore(connectivity.subscribe, connectivity.get);

  useEffect(() => {
    if (isForeground && isConnected) return startLiveUpdates({ planner, openSocket });
  }, [planner, openSocket, isForeground, isConnected]);
}
