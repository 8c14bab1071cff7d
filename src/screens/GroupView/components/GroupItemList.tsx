import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card, CardSegment } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ItemRow } from '@/components/ItemRow';
import { List } from '@/components/List';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { getDisplayTitle, type GroupSections } from '@/lib/agenda';
import type { Item } from '@/lib/model';
import { usePlanner } from '@/lib/planner';
import { offerUndo } from '@/lib/toast';

import { buildGroupRows, type GroupRow } from '../rows';

/** The list opens at Next, so this tells what is above it: "5 earlier · 2 overdue". */
function describeEarlierItems({ before }: GroupSections): string | undefined {
  if (before.length === 0) return undefined;
  const overdueCount = before.filter(({ item }) => item.kind === 'task' && !item.completed).length;
  return `${before.length} earlier${overdueCount > 0 ? ` · ${overdueCount} overdue` : ''}`;
}

export function GroupItemList({ sections }: { sections: GroupSections }): ReactElement {
  const rows = buildGroupRows(sections);
  const [initialIndex] = useState(() => rows.findIndex(({ type }) => type === 'nextHeader'));

  function renderRow({ item: row }: { item: GroupRow }): ReactElement {
    switch (row.type) {
      case 'beforeHeader':
        return <SectionHeader title="Before" />;
      case 'nextHeader':
        return <SectionHeader title="Next" detail={describeEarlierItems(sections)} />;
      case 'nextEmpty':
        return (
          <Card className="p-4">
            <Text color="muted">Nothing is coming up in this group.</Text>
          </Card>
        );
      case 'item':
        return (
          <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
            <ItemRow
              entry={row.entry}
              showsDate
              accessory={<RemoveButton item={row.entry.item} />}
            />
          </CardSegment>
        );
    }
  }

  return (
    <List
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.type === 'item' ? row.entry.item.kind : row.type)}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: false }}
      initialScrollIndex={initialIndex}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
    />
  );
}

function RemoveButton({ item }: { item: Item }): ReactElement {
  const planner = usePlanner();
  return (
    // An event's row ends in padding and a task's does not; this aligns their priority flags.
    <View className={item.kind === 'event' ? '-ml-3.5' : ''}>
      <IconButton
        icon={CircleMinus}
        label={`Remove ${getDisplayTitle(item)} from group`}
        variant="plain"
        color="muted"
        onPress={() =>
          void offerUndo('Removed from the group', planner.items.setGroup([item], null))
        }
      />
    </View>
  );
}
