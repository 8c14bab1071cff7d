import type { Item, Settings, Source } from '@/lib/model';

/** The calendars or lists that a new item can be saved to. */
export function selectWritableSources(sources: readonly Source[], kind: Item['kind']): Source[] {
  const sourceKind = kind === 'event' ? 'calendar' : 'tasklist';
  return sources.filter(
    (source) => source.kind === sourceKind && source.isWritable && source.visible,
  );
}

/** The last one used, else the first account's default. `sources` are in `listSources` order. */
export function selectDefaultSource(
  sources: readonly Source[],
  settings: Pick<Settings, 'lastCalendarId' | 'lastTaskListId'>,
  kind: Item['kind'],
): Source | null {
  const lastUsedId = kind === 'event' ? settings.lastCalendarId : settings.lastTaskListId;
  const writable = selectWritableSources(sources, kind);
  return writable.find((source) => source.id === lastUsedId) ?? writable[0] ?? null;
}

/** The account's default calendar, or another visible one of its own when that is hidden. */
export function selectTimeBlockCalendar(
  sources: readonly Source[],
  accountId: string,
): Source | null {
  const calendars = selectWritableSources(sources, 'event');
  return calendars.find((source) => source.accountId === accountId && source.isOwned) ?? null;
}
