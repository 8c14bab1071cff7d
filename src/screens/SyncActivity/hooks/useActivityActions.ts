import { openItem } from '@/lib/navigation';
import { type ActivityEntry, usePlanner } from '@/lib/planner';
import { useServices } from '@/lib/services';
import { formatCount } from '@/lib/text';
import { reportFailure, showToast } from '@/lib/toast';

type ActivityActions = {
  /** Applies the edit again, or saves it as a new item when its own is gone. Never rejects. */
  recoverEdit: (entry: ActivityEntry) => Promise<void>;
  /** Asks first, because a dismissed edit cannot be recovered. Never rejects. */
  dismissEdits: (entries: readonly ActivityEntry[]) => Promise<void>;
};

export function useActivityActions(): ActivityActions {
  const { activity } = usePlanner();
  const services = useServices();

  async function recoverEdit({ id, kind, type, isItemGone }: ActivityEntry): Promise<void> {
    if (isItemGone) {
      const itemId = await activity.saveAsNew(id);
      showToast({
        message: `Saved as a new ${kind}`,
        action: { label: 'Open', onPress: () => openItem(itemId) },
      });
    } else {
      await activity.restore(id);
      showToast({
        message: type === 'delete' ? `The ${kind} is deleted` : 'Your edit is restored',
      });
    }
  }

  async function dismissEdits(entries: readonly ActivityEntry[]): Promise<void> {
    const isConfirmed = await services.confirm({
      title: `Dismiss ${entries.length === 1 ? 'this change' : formatCount(entries.length, 'change')}?`,
      message: 'Google’s version stays, and yours can’t be restored afterwards.',
      confirmLabel: 'Dismiss',
      isDestructive: true,
    });
    if (isConfirmed) await Promise.all(entries.map(({ id }) => activity.dismiss(id)));
  }

  return {
    recoverEdit: (entry) => reportFailure(recoverEdit(entry)),
    dismissEdits: (entries) => reportFailure(dismissEdits(entries)),
  };
}
