import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorState } from '@/components/EmptyState';
import { MissingItemScreen } from '@/components/MissingItemScreen';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton, SkeletonRows } from '@/components/Skeleton';
import { StatusBanners } from '@/components/StatusBanners';
import { isEditable } from '@/lib/itemDetails';
import type { Item } from '@/lib/model';
import { useItem } from '@/lib/planner';

import { EventSections } from './components/EventSections';
import { ItemActions } from './components/ItemActions';
import { ItemHeading } from './components/ItemHeading';
import { NotesCard } from './components/NotesCard';
import { PlanningCard } from './components/PlanningCard';
import { TaskSections } from './components/TaskSections';

export function ItemDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: item, isError, refetch } = useItem(id);

  if (item === null) return <MissingItemScreen />;
  if (item) return <ItemDetail item={item} />;
  return (
    <Screen header={<ScreenHeader />}>
      {isError ? (
        <ErrorState onRetry={() => void refetch()} className="mb-16 grow" />
      ) : (
        <DetailSkeleton />
      )}
    </Screen>
  );
}

function ItemDetail({ item }: { item: Item }): ReactElement {
  const editButton = isEditable(item) && (
    <Button
      label="Edit"
      icon={Pencil}
      variant="tinted"
      size="medium"
      onPress={() => router.push(`/item/${item.id}/edit`)}
    />
  );

  return (
    <Screen header={<ScreenHeader trailing={editButton} />} contentClassName="gap-3">
      <StatusBanners accountId={item.accountId} />
      <ItemHeading item={item} />
      {item.kind === 'event' ? <EventSections event={item} /> : <TaskSections task={item} />}
      <PlanningCard item={item} />
      <NotesCard item={item} />
      <ItemActions item={item} />
    </Screen>
  );
}

function DetailSkeleton(): ReactElement {
  return (
    <View className="gap-3 pt-2">
      <Skeleton className="h-3 w-1/3" />
      <Skeleton className="h-7 w-3/5" />
      <Skeleton className="mb-4 h-4 w-2/5" />
      <SkeletonRows />
    </View>
  );
}
