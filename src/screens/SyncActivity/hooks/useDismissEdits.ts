import { type ActivityEntry, usePlanner } from '@/lib/planner';
import { useServices } from '@/lib/services';
import { formatCount } from '@/lib/text';
import { reportFailure } from '@/lib/toast';

/** Returns a function that asks first, because a dismissed edit cannot be recovered. */
export function useDismissEdits(): (entries: readonly ActivityEntry[]) => void {
  const { activity } = usePlanner();
  const services = useServices();

  async function dismissEdits(entries: readonly ActivityEntry[]): Promise<void> {
    const isConfirmed = await services.confirm({
      title: `Dismiss ${entries.length === 1 ? 'this change' : formatCount(entries.length, 'change')}?`,
      message: 'Google’s version stays, and yours can’t be restored afterwards.',
      confirmLabel: 'Dismiss',
      isDestructive: true,
    });
    if (isConfirmed) await Promise.all(entries.map(({ id }) => activity.dismiss(id)));
  }

  return (entries) => void reportFailure(dismissEdits(entries));
}
