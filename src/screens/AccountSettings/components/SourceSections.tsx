import Calendar from 'lucide-react-native/icons/calendar';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { SkeletonRows } from '@/components/Skeleton';
import { Switch } from '@/components/Switch';
import { getSourceName } from '@/lib/accounts/sourceNames';
import type { Account, Source } from '@/lib/model';
import { usePlanner, useSources, useSyncStatus } from '@/lib/planner';
import { reportFailure } from '@/lib/toast';

const KINDS = {
  calendar: { icon: Calendar, emptyText: 'No calendars yet' },
  tasklist: { icon: ListChecks, emptyText: 'No task lists yet' },
};

/** The account's calendars and task lists, each with the switch that shows it. */
export function SourceSections({ account }: { account: Account }): ReactElement {
  const { data: sources, isLoadingError, refetch } = useSources();

  if (isLoadingError) {
    return (
      <>
        <SectionHeader variant="overline" title="Calendars and task lists" />
        <Banner
          icon={TriangleAlert}
          tone="danger"
          message="These didn’t load"
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      </>
    );
  }

  return (
    <>
      <SectionHeader variant="overline" title="Visible calendars" />
      <SourceList account={account} kind="calendar" allSources={sources} />
      <SectionHeader variant="overline" title="Visible task lists" />
      <SourceList account={account} kind="tasklist" allSources={sources} />
    </>
  );
}

type SourceListProps = {
  account: Account;
  kind: Source['kind'];
  /** The sources of every account. Undefined while loading. */
  allSources: Source[] | undefined;
};

function SourceList({ account, kind, allSources }: SourceListProps): ReactElement {
  const planner = usePlanner();
  const isFirstSyncRunning = useSyncStatus(
    (status) => status.isSyncing && account.id in status.firstSyncs,
  );
  const sources = allSources?.filter(
    (source) => source.accountId === account.id && source.kind === kind,
  );
  const { icon, emptyText } = KINDS[kind];

  if (!sources || (isFirstSyncRunning && sources.length === 0)) {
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
