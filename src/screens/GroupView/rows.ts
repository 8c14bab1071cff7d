import type { Entry, GroupSections } from '@/lib/agenda';

export type GroupRow =
  | { type: 'beforeHeader' | 'nextHeader' | 'nextEmpty'; key: string }
  | { type: 'item'; key: string; entry: Entry; isFirst: boolean; isLast: boolean };

function buildItemRows(entries: Entry[]): GroupRow[] {
  return entries.map((entry, index) => ({
    type: 'item',
    key: entry.item.id,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
}

/** "Before" is left out when empty. "Next" always has a header, which the list opens at. */
export function buildGroupRows({ before, next }: GroupSections): GroupRow[] {
  const rows: GroupRow[] = [];
  if (before.length > 0) rows.push({ type: 'beforeHeader', key: 'before' });
  rows.push(...buildItemRows(before), { type: 'nextHeader', key: 'next' }, ...buildItemRows(next));
  if (next.length === 0) rows.push({ type: 'nextEmpty', key: 'nextEmpty' });
  return rows;
}
