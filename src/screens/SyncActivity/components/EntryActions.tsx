import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatTitle } from '@/lib/agenda';
import { openItem } from '@/lib/navigation';
import type { ActivityEntry } from '@/lib/planner';

import { describeFailure } from '../entryText';
import { useActivityActions } from '../hooks/useActivityActions';

/** Null for the delete of an item that is gone anyway. */
function getRecoveryLabel({ status, type, isItemGone }: ActivityEntry): string | null {
  if (isItemGone) return type === 'delete' ? null : 'Save as new';
  if (status === 'rejected') return 'Try again';
  return type === 'delete' ? 'Delete anyway' : 'Restore my edit';
}

/** Why a conflicted or rejected edit is not in Google, and what can be done about it. */
export function EntryActions({ entry }: { entry: ActivityEntry }): ReactElement {
  const { recoverEdit, dismissEdits } = useActivityActions();
  const title = formatTitle(entry.title);
  const recoveryLabel = getRecoveryLabel(entry);
  const color = entry.status === 'rejected' ? 'danger' : 'warning';

  return (
    <View className="gap-1.5 px-3.5 pb-2">
      <View className="flex-row gap-2">
        <View className="pt-px">
          <Icon icon={TriangleAlert} size={15} color={color} />
        </View>
        <Text variant="detail" color={color} className="flex-1">
          {describeFailure(entry)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {recoveryLabel !== null && (
          <Button
            variant={entry.type === 'delete' ? 'danger' : 'tinted'}
            size="small"
            label={recoveryLabel}
            aria-label={`${recoveryLabel}: ${title}`}
            onPress={() => void recoverEdit(entry)}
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
          variant="neutral"
          size="small"
          label="Dismiss"
          aria-label={`Dismiss: ${title}`}
          onPress={() => void dismissEdits([entry])}
        />
      </View>
    </View>
  );
}
