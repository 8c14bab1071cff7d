import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Dot } from '@/components/Dot';
import { formatGroupCounts } from '@/components/GroupHeading';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useGroupActions } from '@/components/useGroupActions';
import type { SummarizedGroup } from '@/lib/planner';

export function ArchivedGroups({ summaries }: { summaries: SummarizedGroup[] }): ReactElement {
  const { toggleArchived } = useGroupActions();
  return (
    <View className="-mt-2">
      <SectionHeader variant="overline" title="Archived" />
      <ListCard>
        {summaries.map(({ group, ...summary }) => (
          <ListRow
            key={group.id}
            leading={<Dot color={group.color} />}
            label={group.name}
            description={formatGroupCounts(summary)}
            trailingIcon={null}
            onPress={() => router.push(`/groups/${group.id}`)}
            accessory={
              <Button
                label="Restore"
                aria-label={`Restore ${group.name}`}
                variant="neutral"
                size="small"
                onPress={() => void toggleArchived(group)}
              />
            }
          />
        ))}
      </ListCard>
    </View>
  );
}
