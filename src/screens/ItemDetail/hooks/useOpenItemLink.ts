import { useOpenUrl } from '@/components/useOpenUrl';
import { selectMeetAccount } from '@/lib/links';
import type { Item } from '@/lib/model';
import { useAccountProfile } from '@/lib/planner';

/** Returns a function that opens a link in the text of `item`, a Meet link as the item's account. */
export function useOpenItemLink(item: Item): (url: string) => void {
  const openUrl = useOpenUrl();
  const account = useAccountProfile(item.accountId);
  return (url) => openUrl(account ? selectMeetAccount(url, account.email) : url);
}
