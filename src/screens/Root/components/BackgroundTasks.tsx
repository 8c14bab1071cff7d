import { useOpenDraftOffer } from '../hooks/useOpenDraftOffer';
import { useSyncScheduling } from '../hooks/useSyncScheduling';

/** Runs the work that belongs to no screen. It mounts after the navigator, so it may navigate. */
export function BackgroundTasks(): null {
  useSyncScheduling();
  useOpenDraftOffer();
  return null;
}
