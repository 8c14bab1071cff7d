import type { Item } from '@/lib/model';

/** A null field matches everything. */
export type SearchFilters = {
  kind: Item['kind'] | null;
  accountId: string | null;
  groupId: string | null;
};

export const NO_FILTERS: SearchFilters = { kind: null, accountId: null, groupId: null };

export function hasFilters(filters: SearchFilters): boolean {
  return Object.values(filters).some((value) => value !== null);
}
