import { createContext, type ReactElement, use } from 'react';

import { useGroups } from '@/lib/planner';

import { Chip } from './Chip';

/** The id of the group that titles the surrounding list, whose rows need not repeat its name. */
export const ListedGroupContext = createContext<string | null>(null);

export function useShowsGroupChip(groupId: string | null): boolean {
  const listedGroupId = use(ListedGroupContext);
  return groupId !== null && groupId !== listedGroupId;
}

/** Renders nothing for a group that this phone does not know. */
export function GroupChip({ groupId }: { groupId: string }): ReactElement | null {
  const group = useGroups().data?.find(({ id }) => id === groupId);
  const isShown = useShowsGroupChip(groupId);
  return group && isShown ? <Chip label={group.name} accentColor={group.color} /> : null;
}
