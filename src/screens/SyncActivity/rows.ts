import type { ActivityEntry } from '@/lib/planner';

export type ActivityRow =
  | { type: 'failedHeader' | 'pendingHeader'; key: string; entries: ActivityEntry[] }
  | {
      type: 'failed' | 'pending';
      key: string;
      entry: ActivityEntry;
      isFirst: boolean;
      isLast: boolean;
    };

function buildSection(type: 'failed' | 'pending', entries: ActivityEntry[]): ActivityRow[] {
  if (entries.length === 0) return [];
  return [
    { type: `${type}Header`, key: type, entries },
    ...entries.map((entry, index) => ({
      type,
      key: entry.id,
      entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ];
}

/** Failed edits lead, because they need the user. `entries` are oldest first, rows newest first. */
export function buildActivityRows(entries: readonly ActivityEntry[]): ActivityRow[] {
  const newestFirst = [...entries].reverse();
  return [
    ...buildSection(
      'failed',
      newestFirst.filter(({ status }) => status !== 'pending'),
    ),
    ...buildSection(
      'pending',
      newestFirst.filter(({ status }) => status === 'pending'),
    ),
  ];
}
