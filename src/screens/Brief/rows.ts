import type { EventEntry } from '@/components/EventRow';
import type { Brief, Entry } from '@/lib/agenda';
import type { Task } from '@/lib/model';

export type BriefEntry = Entry<Task> | EventEntry;

export type BriefRow =
  | { type: 'header'; key: string; title: string; detail: string }
  | {
      type: 'item';
      key: string;
      entry: BriefEntry;
      /** The position in "Top 3", from 1. */
      rank: number | null;
      isFirst: boolean;
      isLast: boolean;
    };

type Section = { title: string; entries: BriefEntry[]; detail?: string; isRanked?: boolean };

function toTaskEntry(task: Task): Entry<Task> {
  return { item: task, accountIds: [task.accountId] };
}

function buildSectionRows({ title, entries, detail, isRanked }: Section): BriefRow[] {
  if (entries.length === 0) return [];
  return [
    { type: 'header', key: title, title, detail: detail ?? String(entries.length) },
    ...entries.map((entry, index): BriefRow => ({
      type: 'item',
      key: entry.item.id,
      entry,
      rank: isRanked ? index + 1 : null,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ];
}

/** Leaves out the sections that have no item. */
export function buildBriefRows({ agenda, topTasks, carriedOver }: Brief): BriefRow[] {
  const otherTaskCount = agenda.openTasks.length - topTasks.length;
  const sections: Section[] = [
    {
      title: 'Top 3',
      entries: topTasks.map(toTaskEntry),
      detail: otherTaskCount > 0 ? `${otherTaskCount} more today` : '',
      isRanked: true,
    },
    { title: 'Carried over', entries: carriedOver.map(toTaskEntry) },
    { title: 'Events', entries: [...agenda.allDayEvents, ...agenda.timedEvents] },
  ];
  return sections.flatMap(buildSectionRows);
}
