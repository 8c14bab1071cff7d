import Folder from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState, ErrorState } from '@/components/EmptyState';
import { GroupEditorSheet } from '@/components/GroupEditorSheet';
import { Screen } from '@/components/Screen';
import { ScreenHeader, ScreenTitle } from '@/components/ScreenHeader';
import { StatusBanners } from '@/components/StatusBanners';
import { useNow, useTimezone } from '@/lib/clock';
import { type SummarizedGroup, useGroupSummaries } from '@/lib/planner';

import { ArchivedGroups } from './components/ArchivedGroups';
import { GroupCard } from './components/GroupCard';
import { GroupsSkeleton } from './components/GroupsSkeleton';

export function GroupsScreen(): ReactElement {
  const { data: summaries, isError, refetch } = useGroupSummaries(useNow(), useTimezone());
  const [isCreating, setIsCreating] = useState(false);
  const openEditor = (): void => setIsCreating(true);

  function renderContent(): ReactElement {
    if (isError) return <ErrorState onRetry={() => void refetch()} className="mb-24 grow" />;
    return summaries ? (
      <GroupList summaries={summaries} onCreate={openEditor} />
    ) : (
      <GroupsSkeleton />
    );
  }

  return (
    <Screen
      contentClassName="gap-3"
      header={
        <ScreenHeader
          trailing={
            <Button
              label="New group"
              icon={Plus}
              variant="tinted"
              size="medium"
              onPress={openEditor}
            />
          }
        />
      }
    >
      <ScreenTitle>Groups</ScreenTitle>
      <StatusBanners />
      {renderContent()}
      <GroupEditorSheet isOpen={isCreating} onClose={() => setIsCreating(false)} />
    </Screen>
  );
}

type GroupListProps = { summaries: SummarizedGroup[]; onCreate: () => void };

function GroupList({ summaries, onCreate }: GroupListProps): ReactElement {
  const active = summaries.filter(({ group }) => !group.archived);
  const archived = summaries.filter(({ group }) => group.archived);
  return (
    <>
      {active.length === 0 && (
        <EmptyState
          icon={Folder}
          title="Create a group for a project"
          message="Keep its events and tasks together, from any of your accounts. Only you see your groups."
          action={{ label: 'Create a group', icon: Plus, onPress: onCreate }}
          className={archived.length === 0 ? 'mb-24 grow' : ''}
        />
      )}
      {active.map((summary) => (
        <GroupCard key={summary.group.id} summary={summary} />
      ))}
      {archived.length > 0 && <ArchivedGroups summaries={archived} />}
    </>
  );
}
