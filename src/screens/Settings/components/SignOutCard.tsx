import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { formatRemovalWarning } from '@/lib/accounts/removalWarning';
import { usePlanner } from '@/lib/planner';
import { useServices } from '@/lib/services';
import { showToast } from '@/lib/toast';

export function SignOutCard(): ReactElement {
  const planner = usePlanner();
  const services = useServices();

  async function signOut(): Promise<void> {
    try {
      const isConfirmed = await services.confirm({
        title: 'Sign out and delete local data?',
        message: formatRemovalWarning(
          'Your accounts, settings and reminders are removed from this phone. Nothing is deleted in Google.',
          (await planner.activity.list()).length,
        ),
        confirmLabel: 'Sign out',
        isDestructive: true,
      });
      // useNotificationScheduling cancels the notifications once no account is left.
      if (isConfirmed) await planner.accounts.signOut();
    } catch {
      showToast({ message: 'Signing out didn’t finish. Try again.' });
    }
  }

  return (
    <Card className="mt-5">
      <ListRow
        icon={LogOut}
        tone="danger"
        label="Sign out and delete local data"
        onPress={() => void signOut()}
      />
    </Card>
  );
}
