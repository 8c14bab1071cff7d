import { isApiError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { coalesceRuns } from '@/lib/concurrency/coalesce';
import { createRetryTimer } from '@/lib/concurrency/retryTimer';
import { createTaskQueue } from '@/lib/concurrency/taskQueue';
import { findActiveAccount, updateAccount } from '@/lib/database/accountRepository';
import type { Account } from '@/lib/model';
import type { PlannerContext } from '@/lib/planner/context';

import { logUnexpectedError } from './errorLog';
import { type PullOutcome, pullPages } from './pull';
import { pushBatch } from './push';
import type { StatusTracker } from './status';

export type AccountSync = ReturnType<typeof createAccountSync>;

function getLongestRetryAfter(failures: { retryAfterSeconds?: number }[]): number {
  return Math.max(0, ...failures.map((failure) => failure.retryAfterSeconds ?? 0));
}

/** Keeps one account in sync: pushes what can be sent, pulls what is stale, and retries. */
export function createAccountSync(
  context: PlannerContext,
  status: StatusTracker,
  accountId: string,
) {
  const { database, clock, timers } = context;
  const runExclusively = createTaskQueue();

  const staleSourceIds = new Set<string>();
  let areAllSourcesStale = false;
  let isFullSyncUnfinished = false;
  let isSourceListIncomplete = false;
  const sourceErrors = new Map<string, Schemas['SourceError']>();
  const deferredOperationIds = new Set<string>();

  const requestRetry = createRetryTimer(timers, () => run());
  const sourceRetry = createRetryTimer(timers, () => syncSources([...sourceErrors.keys()]));
  const sourceListRetry = createRetryTimer(timers, () => syncAllSources());
  const operationRetry = createRetryTimer(timers, () => {
    deferredOperationIds.clear();
    return run();
  });

  /** Returns false when there was nothing to send. */
  async function pushOperations(): Promise<boolean> {
    const outcome = await pushBatch(context, accountId, [...deferredOperationIds]);
    if (!outcome) {
      if (deferredOperationIds.size === 0) operationRetry.reset();
      return false;
    }
    // Google may have changed more than the item, as when it completes a task's subtasks.
    outcome.settledSourceIds.forEach((id) => staleSourceIds.add(id));
    outcome.retries.forEach((result) => deferredOperationIds.add(result.operationId));
    if (outcome.retries.length > 0) operationRetry.schedule(getLongestRetryAfter(outcome.retries));
    return true;
  }

  function scheduleSourceRetries({ pages }: PullOutcome): void {
    for (const page of pages) {
      if (page.error) sourceErrors.set(page.sourceId, page.error);
      else sourceErrors.delete(page.sourceId);
    }
    // A missing or forbidden source is left to the periodic sync, which also lists the sources.
    const transientFailures = pages.filter(
      ({ error }) => error === 'rate_limited' || error === 'unavailable',
    );
    if (transientFailures.length > 0) sourceRetry.schedule(getLongestRetryAfter(transientFailures));
    else if (sourceErrors.size === 0) sourceRetry.reset();

    if (isSourceListIncomplete) sourceListRetry.schedule();
    else sourceListRetry.reset();
  }

  function reportFirstSyncProgress({ pages, unfinishedSourceIds }: PullOutcome): void {
    const previous = status.store.getState().firstSyncs[accountId];
    if (!previous) return;
    const completedSourceCount =
      previous.completedSourceCount + pages.filter((page) => !page.hasMore).length;
    status.setFirstSync(accountId, {
      sourceCount: completedSourceCount + unfinishedSourceIds.length,
      completedSourceCount,
      itemCount: pages.reduce(
        (sum, page) => sum + page.events.length + page.tasks.length,
        previous.itemCount,
      ),
      hasFirstPage: true,
    });
  }

  /** Returns false when no source was stale. */
  async function pullStaleSources(): Promise<boolean> {
    // The scope is taken before the request, so that a change reported during it is pulled again.
    const scope = { sourceIds: new Set(staleSourceIds), includesAllSources: areAllSourcesStale };
    staleSourceIds.clear();
    areAllSourcesStale = false;

    const outcome = await pullPages(context, accountId, scope).catch((error: unknown) => {
      scope.sourceIds.forEach((id) => staleSourceIds.add(id));
      areAllSourcesStale ||= scope.includesAllSources;
      throw error;
    });
    if (!outcome) return false;

    if (scope.includesAllSources) {
      sourceErrors.clear();
      isSourceListIncomplete = !outcome.hasSourceList;
      isFullSyncUnfinished = outcome.hasSourceList;
    }
    outcome.unfinishedSourceIds.forEach((id) => staleSourceIds.add(id));
    scheduleSourceRetries(outcome);
    reportFirstSyncProgress(outcome);
    status.setFailure(accountId, sourceErrors.size > 0 || isSourceListIncomplete ? 'source' : null);
    return true;
  }

  async function finishFullSync(): Promise<void> {
    isFullSyncUnfinished = false;
    await database.write((transaction) =>
      updateAccount(transaction, accountId, { lastSyncedAt: clock.getNow() }),
    );
    status.setFirstSync(accountId, null);
  }

  /** Makes one request, edits first. Returns false when there was none to make. */
  async function runStep(): Promise<boolean> {
    if (!(await database.read((reader) => findActiveAccount(reader, accountId)))) {
      reset();
      return false;
    }
    if ((await pushOperations()) || (await pullStaleSources())) {
      status.setServerReachable(true);
      return true;
    }
    if (isFullSyncUnfinished) await finishFullSync();
    requestRetry.reset();
    return false;
  }

  async function markForReauth(): Promise<void> {
    await database.write(async (transaction) => {
      if (await findActiveAccount(transaction, accountId)) {
        await updateAccount(transaction, accountId, { status: 'needs_reauth' });
      }
    });
    reset();
  }

  async function handleFailure(error: unknown): Promise<void> {
    logUnexpectedError(error);
    const isUnreachable = isApiError(error, 'network', 'timeout');
    status.setServerReachable(!isUnreachable);
    if (isApiError(error, 'account_needs_reauth')) return markForReauth();
    if (!(await database.read((reader) => findActiveAccount(reader, accountId)))) return reset();
    status.setFailure(accountId, isUnreachable ? 'unreachable' : 'server');
    requestRetry.schedule();
  }

  const run: () => Promise<void> = coalesceRuns(() =>
    status.trackRun(async () => {
      try {
        while (await runExclusively(runStep));
      } catch (error) {
        await handleFailure(error);
      }
    }),
  );

  function syncSources(sourceIds: readonly string[]): Promise<void> {
    sourceIds.forEach((id) => staleSourceIds.add(id));
    return run();
  }

  function syncAllSources(): Promise<void> {
    areAllSourcesStale = true;
    return run();
  }

  function syncAccount({ lastSyncedAt }: Account): Promise<void> {
    if (lastSyncedAt === null && !status.store.getState().firstSyncs[accountId]) {
      status.setFirstSync(accountId, {
        sourceCount: 0,
        completedSourceCount: 0,
        itemCount: 0,
        hasFirstPage: false,
      });
    }
    return syncAllSources();
  }

  /** Cancels every retry and clears the account's status. */
  function reset(): void {
    [requestRetry, sourceRetry, sourceListRetry, operationRetry].forEach((timer) => timer.reset());
    deferredOperationIds.clear();
    sourceErrors.clear();
    isFullSyncUnfinished = false;
    isSourceListIncomplete = false;
    status.setFailure(accountId, null);
    status.setFirstSync(accountId, null);
  }

  return { syncAccount, syncSources, pushEdits: run, runExclusively, reset };
}
