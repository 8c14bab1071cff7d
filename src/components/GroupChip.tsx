import type { ReactElement } from 'react';

import { useGroups } from '@/lib/planner';

import { Chip } from './Chip';

/** Renders nothing for a group that this phone does not know. */
export function GroupChip({ groupId }: { groupId: string }): ReactElement | null {
  const group = useGroups().data?.find(({ id }) => id === groupId);
  return group ? <Chip label={group.name} accentColor={group.color} /> : null;
}
