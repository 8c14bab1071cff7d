import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Instant } from '@/lib/model';

export const MINUTE_MS = millisecondsInMinute;
export const HOUR_MS = millisecondsInHour;

/** Every zone's offset is a multiple of 15 minutes, so this step is round on every clock. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

export function ceilToQuarterHour(instant: Instant): Instant {
  return Math.ceil(instant / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
}

export function floorToQuarterHour(instant: Instant): Instant {
  return Math.floor(instant / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
}

/** "45 min", "1 h", "2 h 30 min", "1 day 2 h". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const days = Math.floor(totalMinutes / (24 * 60));
  const hours = Math.floor(totalMinutes / 60) % 24;
  const minutes = totalMinutes % 60;

  const parts: string[] = [];
  if (days > 0) parts.push(days === 1 ? '1 day' : `${days} days`);
  if (hours > 0) parts.push(`${hours} h`);
  if (minutes > 0 || parts.length === 0) parts.push(`${minutes} min`);
  return parts.join(' ');
}

/** "in 40 min". Rounds up, so that it agrees with a clock that shows no seconds. */
export function formatTimeUntil(instant: Instant, now: Instant): string {
  const minutes = Math.ceil((instant - now) / MINUTE_MS);
  return minutes > 0 ? `in ${formatDuration(minutes * MINUTE_MS)}` : 'now';
}

/** "just now", "5 min ago", "3 h ago", "2 days ago": the largest whole unit only. */
export function formatTimeSince(instant: Instant, now: Instant): string {
  const elapsedMs = now - instant;
  const unitMs = [24 * HOUR_MS, HOUR_MS, MINUTE_MS].find((candidate) => elapsedMs >= candidate);
  if (unitMs === undefined) return 'just now';
  return `${formatDuration(elapsedMs - (elapsedMs % unitMs))} ago`;
}
