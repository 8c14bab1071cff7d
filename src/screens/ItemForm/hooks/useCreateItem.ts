import { getSourceName } from '@/lib/accounts/sourceNames';
import { openItem } from '@/lib/navigation';
import { type NewItem, useAccounts, usePlanner, useSources } from '@/lib/planner';
import { showToast } from '@/lib/toast';

/** Returns a function that saves a new item, then says where it went and offers to open it. */
export function useCreateItem(): (item: NewItem) => Promise<void> {
  const planner = usePlanner();
  const { data: accounts } = useAccounts();
  const { data: sources } = useSources();

  return async (item) => {
    const id = await planner.items.create(item);
    const source = sources?.find((candidate) => candidate.id === item.sourceId);
    const account = accounts?.find((candidate) => candidate.id === source?.accountId);
    showToast({
      message:
        source && account
          ? `Saved to ${account.label} · ${getSourceName(source, account)}`
          : 'Saved',
      action: { label: 'Open', onPress: () => openItem(id) },
    });
  };
}
