import { useIsFetching } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';

const MAX_WAIT_MS = 2000;

/** False until the first screen has drawn its data. Work that it does not need waits for this. */
export const useHasLaunched = create(() => false);

function finishLaunch(): void {
  useHasLaunched.setState(true);
}

/** Sets `useHasLaunched` at the first idle moment without a running read. */
export function useLaunchDetection(): void {
  const isReading = useIsFetching() > 0;

  useEffect(() => {
    if (isReading) {
      const timer = setTimeout(finishLaunch, MAX_WAIT_MS);
      return () => clearTimeout(timer);
    }
    const handle = requestIdleCallback(finishLaunch, { timeout: MAX_WAIT_MS });
    return () => cancelIdleCallback(handle);
  }, [isReading]);
}
