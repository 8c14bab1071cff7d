import { coalesceRuns } from '@/lib/concurrency/coalesce';
import type { LocalNotification, Notifications } from '@/lib/services';

type WriteSchedule = (schedule: readonly LocalNotification[]) => Promise<void>;

/**
 * A write takes up to 64 native calls. The returned function skips an unchanged schedule, and
 * writes only the last of those that arrive during a write.
 */
export function createScheduleWriter(
  notifications: Pick<Notifications, 'replaceSchedule'>,
): WriteSchedule {
  let latestSchedule: readonly LocalNotification[] = [];
  let writtenJson: string | null = null;

  const writeLatestSchedule = coalesceRuns(async () => {
    const json = JSON.stringify(latestSchedule);
    if (json === writtenJson) return;
    // A failed write leaves an unknown schedule behind.
    writtenJson = null;
    await notifications.replaceSchedule(latestSchedule);
    writtenJson = json;
  });

  return (schedule) => {
    latestSchedule = schedule;
    return writeLatestSchedule();
  };
}
