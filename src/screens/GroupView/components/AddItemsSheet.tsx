import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { EmptyState, ErrorState } from '@/components/EmptyState';
import { ListedGroupContext } from '@/components/GroupChip';
import { Icon } from '@/components/Icon';
import { ItemMeta, MetaText } from '@/components/ItemMeta';
import { Sheet } from '@/components/Sheet';
import { SkeletonRows } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useItemDateText } from '@/components/useItemDateText';
import { type Entry, getDisplayTitle, toEntries } from '@/lib/agenda';
import type { Group } from '@/lib/model';
import { usePlanner, useSearch } from '@/lib/planner';
import { offerUndo } from '@/lib/toast';

const RESULT_LIMIT = 25;

type AddItemsSheetProps = { group: Group; isOpen: boolean; onClose: () => void };

export function AddItemsSheet({ group, isOpen, onClose }: AddItemsSheetProps): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      title={`Add to ${group.name}`}
      headerAccessory={<Button label="Done" variant="link" size="medium" onPress={onClose} />}
      onClose={onClose}
    >
      <ListedGroupContext value={group.id}>
        <ItemPicker group={group} />
      </ListedGroupContext>
    </Sheet>
  );
}

function ItemPicker({ group }: { group: Group }): ReactElement {
  const [text, setText] = useState('');
  const { data: result, isError, refetch } = useSearch({ text, limit: RESULT_LIMIT });

  function renderResults(): ReactElement {
    if (isError) return <ErrorState onRetry={() => void refetch()} />;
    if (!result) return <SkeletonRows />;
    if (result.items.length === 0) {
      return (
        <EmptyState
          icon={SearchX}
          title="Nothing found"
          message="Try other words, or create the item with Quick add."
        />
      );
    }
    return (
      <ListCard>
        {toEntries(result.items).map((entry) => (
          <PickerRow key={entry.item.id} entry={entry} group={group} />
        ))}
        {result.hasMore && (
          <Text variant="detail" color="muted" className="p-3.5">
            These are nearest to today. Search to find others.
          </Text>
        )}
      </ListCard>
    );
  }

  return (
    <>
      <TextField
        label="Search events and tasks"
        isLabelHidden
        icon={Search}
        placeholder="Search"
        returnKeyType="search"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      {/* The minimum height keeps the sheet from shrinking with each typed letter. */}
      <View className="min-h-80">{renderResults()}</View>
    </>
  );
}

function PickerRow({ entry, group }: { entry: Entry; group: Group }): ReactElement {
  const planner = usePlanner();
  const { item, accountIds } = entry;
  const dateText = useItemDateText(item);
  const isMember = item.groupId === group.id;

  function toggleMembership(): void {
    void offerUndo(
      `${isMember ? 'Removed from' : 'Added to'} ${group.name}`,
      planner.items.setGroup([item], isMember ? null : group.id),
    );
  }

  return (
    <Pressable
      role="checkbox"
      aria-checked={isMember}
      onPress={toggleMembership}
      className="min-h-16 flex-row items-center gap-3 px-3.5 py-2.5 active:bg-fill"
    >
      <Icon icon={item.kind === 'event' ? CalendarDays : ListTodo} color="muted" />
      <View className="flex-1 gap-0.5">
        <Text variant="row" numberOfLines={2} className="text-left">
          {getDisplayTitle(item)}
        </Text>
        <ItemMeta item={item} accountIds={accountIds}>
          <MetaText>{item.kind === 'task' && item.completed ? 'Done' : dateText}</MetaText>
        </ItemMeta>
      </View>
      <Icon
        icon={isMember ? CircleCheck : CirclePlus}
        size={24}
        color={isMember ? 'primary' : 'muted'}
      />
    </Pressable>
  );
}
