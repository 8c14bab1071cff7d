import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactElement } from 'react';

import { type Entry, getDisplayTitle } from '@/lib/agenda';
import { useAccounts } from '@/lib/planner';

import { Banner } from './Banner';

type OverlapBannerProps = Pick<ComponentProps<typeof Banner>, 'action' | 'isFlush'> & {
  entry: Entry;
  /** How many more events overlap, beyond those that a banner names. */
  remainingCount: number;
};

/** Names an overlapping event and the accounts that hold it. */
export function OverlapBanner({
  entry,
  remainingCount,
  ...bannerProps
}: OverlapBannerProps): ReactElement {
  const { data: accounts = [] } = useAccounts();
  const labels = accounts
    .filter(({ id }) => entry.accountIds.includes(id))
    .map(({ label }) => label);
  const suffix = remainingCount > 0 ? ` and ${remainingCount} more` : '';
  return (
    <Banner
      icon={TriangleAlert}
      tone="warning"
      message={`Clashes with ${getDisplayTitle(entry.item)} (${labels.join(', ')})${suffix}`}
      {...bannerProps}
    />
  );
}
