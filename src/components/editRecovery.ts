import { openItem } from '@/lib/navigation';
import type { ActivityEntry, Planner } from '@/lib/planner';
import { reportFailure, showToast } from '@/lib/toast';

type RecoveryAction = { label: string; onPress: () => void };

async function saveAsNew({ activity }: Planner, { id, kind }: ActivityEntry): Promise<void> {
  const itemId = await activity.saveAsNew(id);
  showToast({
    message: `Saved as a new ${kind}`,
    action: { label: 'Open', onPress: () => openItem(itemId) },
  });
}

async function restoreEdit(
  { activity }: Planner,
  { id, kind, type }: ActivityEntry,
): Promise<void> {
  await activity.restore(id);
  showToast({ message: type === 'delete' ? `The ${kind} is deleted` : 'Your edit is restored' });
}

function getRestoreLabel({ status, type }: ActivityEntry): string {
  if (status === 'rejected') return 'Try again';
  return type === 'delete' ? 'Delete anyway' : 'Restore my edit';
}

/** The action that applies a failed edit again. The delete of an item that is gone has none. */
export function getRecoveryAction(
  planner: Planner,
  entry: ActivityEntry,
): RecoveryAction | undefined {
  if (!entry.isItemGone) {
    return {
      label: getRestoreLabel(entry),
      onPress: () => void reportFailure(restoreEdit(planner, entry)),
    };
  }
  if (entry.type === 'delete') return undefined;
  return { label: 'Save as new', onPress: () => void reportFailure(saveAsNew(planner, entry)) };
}
