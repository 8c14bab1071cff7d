import type { ReactElement } from 'react';

import { CardSegment } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { type ActivityEntry, usePlanner, useSyncStatus } from '@/lib/planner';

import { useDismissEdits } from '../hooks/useDismissEdits';
import type { ActivityRow } from '../rows';
import { EntryActions } from './EntryActions';
import { EntrySummary } from './EntrySummary';

export function ActivityRowView({ row }: { row: ActivityRow }): ReactElement {
  switch (row.type) {
    case 'failedHeader':
      return <FailedHeader entries={row.entries} />;
    case 'pendingHeader':
      return <PendingHeader entryCount={row.entries.length} />;
    default:
      return (
        <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
          <EntrySummary entry={row.entry} />
          {row.type === 'failed' && <EntryActions entry={row.entry} />}
        </CardSegment>
      );
  }
}

function FailedHeader({ entries }: { entries: ActivityEntry[] }): ReactElement {
  const dismissEdits = useDismissEdits();
  const action = { label: 'Dismiss all', onPress: () => dismissEdits(entries) };
  return (
    <SectionHeader
      title={`To review · ${entries.length}`}
      action={entries.length > 1 ? action : undefined}
    />
  );
}

function PendingHeader({ entryCount }: { entryCount: number }): ReactElement {
  const planner = usePlanner();
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  const action = { label: 'Sync now', onPress: () => void planner.sync.syncAll() };
  return (
    <SectionHeader
      title={`Waiting · ${entryCount}`}
      detail={isSyncing ? 'Syncing…' : undefined}
      action={isSyncing ? undefined : action}
    />
  );
}
