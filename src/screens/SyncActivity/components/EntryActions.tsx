import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { getRecoveryAction } from '@/components/editRecovery';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatTitle } from '@/lib/agenda';
import { openItem } from '@/lib/navigation';
import { type ActivityEntry, usePlanner } from '@/lib/planner';

import { describeFailure } from '../entryText';
import { useDismissEdits } from '../hooks/useDismissEdits';

/** Why a conflicted or rejected edit is not in Google, and what can be done about it. */
export function EntryActions({ entry }: { entry: ActivityEntry }): ReactElement {
  const planner = usePlanner();
  const dismissEdits = useDismissEdits();
  const title = formatTitle(entry.title);
  const recovery = getRecoveryAction(planner, entry);
  const color = entry.status === 'rejected' ? 'danger' : 'warning';

  return (
    <View className="gap-1.5 px-3.5 pb-2">
      <View className="flex-row items-center gap-2">
        <Icon icon={TriangleAlert} size={15} color={color} />
        <Text variant="detail" color={color} className="flex-1">
          {describeFailure(entry)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {recovery && (
          <Button
            variant={entry.type === 'delete' ? 'danger' : 'tinted'}
            size="small"
            label={recovery.label}
            aria-label={`${recovery.label}: ${title}`}
            onPress={recovery.onPress}
          />
        )}
        {!entry.isItemGone && (
          <Button
            variant="neutral"
            size="small"
            label="View"
            aria-label={`View: ${title}`}
            onPress={() => openItem(entry.itemId)}
          />
        )}
        <Button
          variant="mutedLink"
          size="small"
          className="ml-auto"
          label="Dismiss"
          aria-label={`Dismiss: ${title}`}
          onPress={() => dismissEdits([entry])}
        />
      </View>
    </View>
  );
}
