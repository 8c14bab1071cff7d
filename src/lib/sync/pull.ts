import type { Schemas } from '@/lib/api/types';
import type { Transaction } from '@/lib/database/database';
import { listItemStatesByRemoteId, listUnlistedItemStates } from '@/lib/database/itemRepository';
import { findSourceRow, listSourceRows, updateSource } from '@/lib/database/sourceRepository';
import { toPlainDate } from '@/lib/date';
import type { PlannerContext } from '@/lib/planner/context';

import { reportFailedEdits } from './failedEdits';
import { removeRemotelyDeleted, storeRemoteItems } from './remoteChanges';
import { storeSourceList } from './sourceList';

const MAX_SOURCES_PER_REQUEST = 100;

export type PullScope = { sourceIds: ReadonlySet<string>; includesAllSources: boolean };

export type PullOutcome = {
  /** The sources that need another request: they have more pages, or have not been asked yet. */
  unfinishedSourceIds: string[];
  pages: Schemas['SourcePage'][];
  /** The server listed the account's calendars, its task lists or both. */
  hasSourceList: boolean;
};

/** Stores a page and its token together. Returns false if the page no longer applies. */
async function storePage(
  { clock, createId }: PlannerContext,
  transaction: Transaction,
  page: Schemas['SourcePage'],
  requestedToken: string | null,
): Promise<boolean> {
  const stored = await findSourceRow(transaction, page.sourceId);
  if (!stored || stored.syncToken !== requestedToken) return false;

  const progress = {
    syncToken: page.syncToken || null,
    listingNumber: stored.listingNumber + (page.startsFullSync ? 1 : 0),
    listedRange: page.listedRange ?? stored.listedRange,
    lastSyncedAt: page.hasMore ? stored.lastSyncedAt : clock.getNow(),
  };
  const source = { ...stored, ...progress };
  await updateSource(transaction, source.id, progress);
  await storeRemoteItems(transaction, source, [...page.events, ...page.tasks], createId);

  const deleted = await listItemStatesByRemoteId(transaction, source.id, page.deletedRemoteIds);
  await removeRemotelyDeleted(transaction, deleted);
  if (page.endsFullSync) {
    await removeRemotelyDeleted(transaction, await listUnlistedItemStates(transaction, source));
  }
  return true;
}

/**
 * Returns the pages of each transaction. A page with items has its own, so that the screens can
 * read between pages. The others share one, so that a sync with nothing new commits once.
 */
function batchPages(pages: Schemas['SourcePage'][]): Schemas['SourcePage'][][] {
  const hasItems = ({ events, tasks }: Schemas['SourcePage']) => events.length + tasks.length > 0;
  const batches = [
    ...pages.filter(hasItems).map((page) => [page]),
    pages.filter((page) => !hasItems(page)),
  ];
  return batches.filter((batch) => batch.length > 0);
}

/** Requests and stores one page of each visible source in `scope`. Null if there is none. */
export async function pullPages(
  context: PlannerContext,
  accountId: string,
  { sourceIds, includesAllSources }: PullScope,
): Promise<PullOutcome | null> {
  const { database, api, clock } = context;
  const knownSources = await database.read((reader) => listSourceRows(reader, accountId));
  const selected = knownSources.filter(
    (source) => source.visible && (includesAllSources || sourceIds.has(source.id)),
  );
  if (selected.length === 0 && !includesAllSources) return null;

  const requested = selected.slice(0, MAX_SOURCES_PER_REQUEST);
  const cursors = requested.map(({ id, syncToken }) => ({ id, syncToken: syncToken ?? undefined }));
  const response = await api.syncAccount({
    accountId,
    today: toPlainDate(clock.getNow(), clock.getTimezone()),
    // Without `sources`, the server lists them and syncs the visible ones in the same request.
    sources: knownSources.length === 0 ? undefined : cursors,
    includeSourceList: includesAllSources,
  });

  const { staleSourceIds, failedOperationIds } = await database.write((transaction) =>
    storeSourceList(transaction, accountId, response),
  );
  await reportFailedEdits(context, failedOperationIds);

  const unfinished = new Set(staleSourceIds);
  selected.slice(MAX_SOURCES_PER_REQUEST).forEach((source) => unfinished.add(source.id));
  for (const page of response.pages) if (page.error) unfinished.delete(page.sourceId);
  for (const pages of batchPages(response.pages.filter((page) => !page.error))) {
    await database.write(async (transaction) => {
      for (const page of pages) {
        const requestedToken = requested.find(({ id }) => id === page.sourceId)?.syncToken ?? null;
        if (!(await storePage(context, transaction, page, requestedToken))) continue;
        if (page.hasMore) unfinished.add(page.sourceId);
        else unfinished.delete(page.sourceId);
      }
    });
  }

  return {
    unfinishedSourceIds: [...unfinished],
    pages: response.pages,
    hasSourceList: response.listedKinds.length > 0,
  };
}
