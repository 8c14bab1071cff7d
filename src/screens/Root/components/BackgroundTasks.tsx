import { useLiveUpdates } from '@/lib/live/useLiveUpdates';

import { useBriefOpener } from '../hooks/useBriefOpener';
import { useNotificationScheduling } from '../hooks/useNotificationScheduling';
import { useNotificationTaps } from '../hooks/useNotificationTaps';
import { useOpenDraftOffer } from '../hooks/useOpenDraftOffer';
import { useSyncScheduling } from '../hooks/useSyncScheduling';

/** Runs the work that belongs to no screen. It mounts after the navigator, so it may navigate. */
export function BackgroundTasks(): null {
  useSyncScheduling();
  useLiveUpdates();
  useNotificationScheduling();
  useNotificationTaps();
  useBriefOpener();
  useOpenDraftOffer();
  return null;
}
