import { getSourceName } from '@/lib/accounts/sourceNames';
import { openItem } from '@/lib/navigation';
import type { NewItem, Planner } from '@/lib/planner';
import { showToast } from '@/lib/toast';

/** Saves `item`, then says where it went and offers to open it. */
export async function saveNewItem(planner: Planner, item: NewItem): Promise<void> {
  const source = (await planner.accounts.listSources()).find(({ id }) => id === item.sourceId);
  const account = (await planner.accounts.list()).find(({ id }) => id === source?.accountId);
  const itemId = await planner.items.create(item);
  showToast({
    message:
      source && account ? `Saved to ${account.label} · ${getSourceName(source, account)}` : 'Saved',
    action: { label: 'Open', onPress: () => openItem(itemId) },
  });
}
