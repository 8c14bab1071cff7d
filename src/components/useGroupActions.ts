import type { Group } from '@/lib/model';
import { usePlanner } from '@/lib/planner';
import { useServices } from '@/lib/services';
import { offerUndo, reportFailure, showToast } from '@/lib/toast';

type GroupActions = {
  toggleArchived: (group: Group) => Promise<void>;
  /** Asks first. `onConfirmed` runs before the group disappears. */
  deleteGroup: (group: Group, onConfirmed?: () => void) => Promise<void>;
};

/** Each action shows a toast with its result. None rejects. */
export function useGroupActions(): GroupActions {
  const { groups } = usePlanner();
  const services = useServices();

  function toggleArchived({ id, name, archived }: Group): Promise<void> {
    const undoChange = (): Promise<void> => groups.update(id, { archived });
    return offerUndo(
      `${name} ${archived ? 'restored' : 'archived'}`,
      groups.update(id, { archived: !archived }).then(() => undoChange),
    );
  }

  async function deleteGroup({ id, name }: Group, onConfirmed?: () => void): Promise<void> {
    const isConfirmed = await services.confirm({
      title: `Delete “${name}”?`,
      message: 'Its events and tasks are kept, without a group.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirmed?.();
    await reportFailure(groups.delete(id).then(() => showToast({ message: `${name} deleted` })));
  }

  return { toggleArchived, deleteGroup };
}
