import { createContext, type ReactElement, use } from 'react';

import { useGroups } from '@/lib/planner';

import { Chip } from './Chip';

/** The id of the group that titles the surrounding list, whose rows need not repeat its name. */
export const ListedGroupContext = createContext<string | null>(null);

/** Renders nothing for a group that this phone does not know. */
export function GroupChip({ groupId }: { groupId: string }): ReactElement | null {
  const group = useGroups().data?.find(({ id }) => id === groupId);
  const isShown = groupId !== use(ListedGroupContext);
  return group && isShown ? <Chip label={group.name} accentColor={group.color} /> : null;
}
