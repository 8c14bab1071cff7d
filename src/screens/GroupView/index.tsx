import { router, useLocalSearchParams } from 'expo-router';
import FolderX from 'lucide-react-native/icons/folder-x';
import type { ReactElement } from 'react';

import { EmptyState, ErrorState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonRows } from '@/components/Skeleton';
import { useGroups } from '@/lib/planner';

import { GroupContent } from './components/GroupContent';

export function GroupViewScreen(): ReactElement {
  const { id: groupId } = useLocalSearchParams<{ id: string }>();
  const { data: groups, isError, refetch } = useGroups();

  const group = groups?.find(({ id }) => id === groupId);
  if (group) return <GroupContent group={group} />;

  function renderFallback(): ReactElement {
    if (isError) return <ErrorState onRetry={() => void refetch()} className="mb-16 grow" />;
    if (!groups) return <SkeletonRows rowCount={5} />;
    return (
      <EmptyState
        icon={FolderX}
        title="This group is gone"
        message="It was deleted, or belongs to an account that isn’t on this phone. Deleting a group keeps its events and tasks."
        action={{ label: 'See your groups', onPress: () => router.dismissTo('/groups') }}
        className="mb-16 grow"
      />
    );
  }

  return <Screen header={<ScreenHeader />}>{renderFallback()}</Screen>;
}
