import { router } from 'expo-router';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { formatRemovalWarning } from '@/lib/accounts/removalWarning';
import type { Account } from '@/lib/model';
import { usePlanner } from '@/lib/planner';
import { useServices } from '@/lib/services';
import { reportFailure, showToast } from '@/lib/toast';

export function DisconnectCard({ account }: { account: Account }): ReactElement {
  const planner = usePlanner();
  const services = useServices();

  async function disconnectAccount(): Promise<void> {
    const entries = await planner.activity.list();
    const isConfirmed = await services.confirm({
      title: `Disconnect ${account.label}?`,
      message: formatRemovalWarning(
        'Its events and tasks are removed from this phone. Nothing is deleted in Google.',
        entries.filter(({ accountId }) => accountId === account.id).length,
      ),
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps this screen from showing its "isn't connected" state.
    router.dismissTo('/settings');
    await planner.accounts.disconnect(account.id);
    showToast({ message: `${account.label} is disconnected` });
  }

  return (
    <Card className="mt-5">
      <ListRow
        icon={Unplug}
        tone="danger"
        label="Disconnect this account"
        onPress={() => void reportFailure(disconnectAccount())}
      />
    </Card>
  );
}
