import { useIsFetching } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';

const LAUNCH_TIMEOUT_MS = 2000;

/** False until the first screen has drawn its data. Work that it does not need waits for this. */
export const useHasLaunched = create(() => false);

function finishLaunch(): void {
  useHasLaunched.setState(true);
}

/** Sets `useHasLaunched` at the first idle moment without a running read, or after the timeout. */
export function useLaunchDetection(): void {
  const isReading = useIsFetching() > 0;

  useEffect(() => {
    const timer = setTimeout(finishLaunch, LAUNCH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (isReading) return undefined;
    const handle = requestIdleCallback(finishLaunch);
    return () => cancelIdleCallback(handle);
  }, [isReading]);
}
