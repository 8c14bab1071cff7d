import type { ReactElement } from 'react';

import { useHasLaunched, useLaunchDetection } from '@/lib/launch';
import { useLiveUpdates } from '@/lib/live/useLiveUpdates';

import { useBriefOpener } from '../hooks/useBriefOpener';
import { useNotificationScheduling } from '../hooks/useNotificationScheduling';
import { useNotificationTaps } from '../hooks/useNotificationTaps';
import { useOpenDraftOffer } from '../hooks/useOpenDraftOffer';
import { useSyncScheduling } from '../hooks/useSyncScheduling';

/** Runs the work that belongs to no screen. It mounts after the navigator, so it may navigate. */
export function BackgroundTasks(): ReactElement {
  useNotificationTaps();
  useBriefOpener();
  return useHasLaunched() ? <DeferredTasks /> : <LaunchDetector />;
}

function LaunchDetector(): null {
  useLaunchDetection();
  return null;
}

function DeferredTasks(): null {
  useSyncScheduling();
  useLiveUpdates();
  useNotificationScheduling();
  useOpenDraftOffer();
  return null;
}
