import { coalesceRuns } from '@/lib/concurrency/coalesce';
import { createRetryTimer } from '@/lib/concurrency/retryTimer';
import { createTaskQueue } from '@/lib/concurrency/taskQueue';
import type { CancelTimer } from '@/lib/concurrency/timers';
import { listAccounts } from '@/lib/database/accountRepository';
import { evictEvents } from '@/lib/database/itemRepository';
import { listSourceRows } from '@/lib/database/sourceRepository';
import { MINUTE_MS } from '@/lib/date';
import type { Account } from '@/lib/model';
import type { PlannerContext } from '@/lib/planner/context';

import { type AccountSync, createAccountSync } from './accountSync';
import { logUnexpectedError } from './errorLog';
import { exchangeGroups } from './groupSync';
import { createRangeLoader } from './rangeLoader';
import { sendPendingRevocations } from './revocations';
import { createStatusTracker } from './status';

const SYNC_INTERVAL_MS = 5 * MINUTE_MS;

export type SyncEngine = ReturnType<typeof createSyncEngine>;

/** Decides when accounts and groups sync. Failures go to `status`, not to the caller. */
export function createSyncEngine(context: PlannerContext) {
  const { database, session, timers } = context;
  const status = createStatusTracker();
  const accountSyncs = new Map<string, AccountSync>();
  const rangeLoader = createRangeLoader(context, getAccountSync);
  const enqueueSessionChange = createTaskQueue();
  let cancelPeriodicSync: CancelTimer | null = null;

  function getAccountSync(accountId: string): AccountSync {
    const accountSync =
      accountSyncs.get(accountId) ?? createAccountSync(context, status, accountId);
    accountSyncs.set(accountId, accountSync);
    return accountSync;
  }

  async function listActiveAccounts(): Promise<Account[]> {
    return (await database.read(listAccounts)).filter((account) => account.status === 'active');
  }

  function createRetryingJob(task: () => Promise<void>) {
    const retryTimer = createRetryTimer(timers, () => run());
    const run: () => Promise<void> = coalesceRuns(async () => {
      try {
        await task();
        retryTimer.reset();
      } catch (error) {
        logUnexpectedError(error);
        retryTimer.schedule();
      }
    });
    return { run, cancelRetry: retryTimer.reset };
  }

  const revocationJob = createRetryingJob(() =>
    enqueueSessionChange(() => sendPendingRevocations(context)),
  );

  const groupJob = createRetryingJob(async () => {
    if ((await session.getToken()) === null) return;
    const hasSentGroups = await exchangeGroups(context);
    if (!hasSentGroups) return;
    // Operations that assign a new group have been waiting for its backup.
    await Promise.all((await listActiveAccounts()).map(({ id }) => getAccountSync(id).pushEdits()));
  });

  function syncAccount(account: Account): Promise<void> {
    return getAccountSync(account.id).syncAccount(account);
  }

  async function syncAll(): Promise<void> {
    const accounts = await listActiveAccounts();
    await Promise.all([groupJob.run(), revocationJob.run(), ...accounts.map(syncAccount)]);
  }

  function syncPeriodically(): Promise<void> {
    cancelPeriodicSync?.();
    cancelPeriodicSync = timers.schedule(syncPeriodically, SYNC_INTERVAL_MS);
    return syncAll();
  }

  /** Runs after the launch sync, so that the first screen's reads do not wait for it. */
  async function evictEventsOutsideWindow(): Promise<void> {
    for (const source of await database.read((reader) => listSourceRows(reader))) {
      if (rangeLoader.hasLoadedRanges(source.id)) continue;
      await database.write((transaction) => evictEvents(transaction, source));
    }
  }

  return {
    status: status.store,
    subscribeToFailedEdits: context.failedEdits.subscribe,

    async start(): Promise<void> {
      await syncPeriodically();
      await evictEventsOutsideWindow();
    },

    stop(): void {
      cancelPeriodicSync?.();
      groupJob.cancelRetry();
      revocationJob.cancelRetry();
      accountSyncs.forEach((accountSync) => accountSync.reset());
    },

    setForeground(isForeground: boolean): void {
      if (isForeground) void syncPeriodically();
      else cancelPeriodicSync?.();
    },

    setConnected(hasConnection: boolean): void {
      if (hasConnection === status.isConnected()) return;
      status.setConnected(hasConnection);
      if (hasConnection) void syncAll();
    },

    syncAll,
    syncAccount,
    syncGroups: groupJob.run,
    syncSources: (accountId: string, sourceIds: readonly string[]) =>
      getAccountSync(accountId).syncSources(sourceIds),

    /** Sends the account's operations, then pulls only the sources that they touched. */
    pushEdits(accountId: string): void {
      // An operation that was never attempted can still be dropped when its item is deleted.
      if (status.isConnected()) void getAccountSync(accountId).pushEdits();
    },

    sendRevocations: revocationJob.run,

    /** Keeps a pending disconnect from deleting the account that `connect` adds. */
    async runAfterRevocations<Result>(connect: () => Promise<Result>): Promise<Result> {
      await revocationJob.run();
      return enqueueSessionChange(connect);
    },

    forgetAccount(accountId: string): void {
      accountSyncs.get(accountId)?.reset();
      rangeLoader.forgetAccount(accountId);
    },

    getDownloadedRange: rangeLoader.getDownloadedRange,
    isRangeDownloaded: rangeLoader.isRangeDownloaded,
    loadRange: rangeLoader.loadRange,
  };
}
