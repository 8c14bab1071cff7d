import Calendar from 'lucide-react-native/icons/calendar';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { ErrorState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { SkeletonRows } from '@/components/Skeleton';
import { Switch } from '@/components/Switch';
import { getSourceName } from '@/lib/accounts/sourceNames';
import type { Account, Source } from '@/lib/model';
import { usePlanner, useSources, useSyncStatus } from '@/lib/planner';
import { reportFailure } from '@/lib/toast';

const SECTIONS = {
  calendar: { title: 'Visible calendars', icon: Calendar, emptyText: 'No calendars yet' },
  tasklist: { title: 'Visible task lists', icon: ListChecks, emptyText: 'No task lists yet' },
};

type SourceSectionProps = { account: Account; kind: Source['kind'] };

export function SourceSection({ account, kind }: SourceSectionProps): ReactElement {
  return (
    <>
      <SectionHeader variant="overline" title={SECTIONS[kind].title} />
      <SourceList account={account} kind={kind} />
    </>
  );
}

function SourceList({ account, kind }: SourceSectionProps): ReactElement {
  const planner = usePlanner();
  const { data: allSources = [], isPending, isLoadingError, refetch } = useSources();
  const isFirstSyncRunning = useSyncStatus(
    (status) => status.isSyncing && account.id in status.firstSyncs,
  );
  const sources = allSources.filter(
    (source) => source.accountId === account.id && source.kind === kind,
  );
  const { icon, emptyText } = SECTIONS[kind];

  if (isLoadingError) return <ErrorState onRetry={() => void refetch()} />;
  if (isPending || (isFirstSyncRunning && sources.length === 0)) {
    return <SkeletonRows rowCount={2} />;
  }

  return (
    <ListCard>
      {sources.length === 0 && (
        <ListRow icon={icon} label={emptyText} description="They appear after the next sync." />
      )}
      {sources.map((source) => {
        const name = getSourceName(source, account);
        return (
          <ListRow
            key={source.id}
            icon={icon}
            label={name}
            description={source.isWritable ? undefined : 'View only'}
            accessory={
              <Switch
                label={`Show ${name}`}
                value={source.visible}
                onChange={(visible) =>
                  void reportFailure(planner.accounts.setSourceVisible(source.id, visible))
                }
              />
            }
          />
        );
      })}
    </ListCard>
  );
}
