import ExternalLink from 'lucide-react-native/icons/external-link';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useOpenUrl } from '@/components/useOpenUrl';
import { describeDeletion, isDeletable } from '@/lib/itemDetails';
import { getGoogleUrl } from '@/lib/links';
import type { Item } from '@/lib/model';
import { goBack } from '@/lib/navigation';
import { useAccountProfile, usePlanner } from '@/lib/planner';
import { useServices } from '@/lib/services';
import { reportFailure, showToast } from '@/lib/toast';

export function ItemActions({ item }: { item: Item }): ReactElement {
  const { items } = usePlanner();
  const services = useServices();
  const openUrl = useOpenUrl();
  const account = useAccountProfile(item.accountId);
  const googleUrl = account ? getGoogleUrl(item, account.email) : null;

  async function confirmDelete(): Promise<void> {
    const subtasks = item.kind === 'task' ? await items.listSubtasks(item) : [];
    const isConfirmed = await services.confirm({
      title: `Delete this ${item.kind}?`,
      message: describeDeletion(item, subtasks.length),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps this screen from turning into "This item is gone".
    goBack();
    await items.delete(item);
    showToast({ message: item.kind === 'event' ? 'Event deleted' : 'Task deleted' });
  }

  return (
    <View className="-mb-4 mt-auto flex-row flex-wrap items-center gap-x-4 px-1">
      <View className="grow items-start">
        {googleUrl !== null && (
          <Button
            label="Open in Google"
            icon={ExternalLink}
            variant="link"
            size="medium"
            onPress={() => openUrl(googleUrl)}
          />
        )}
      </View>
      {isDeletable(item) && (
        <Button
          label="Delete"
          icon={Trash2}
          variant="dangerLink"
          size="medium"
          onPress={() => void reportFailure(confirmDelete())}
        />
      )}
    </View>
  );
}
