import type { AxiosAdapter } from 'axios';

import { createAccountService } from '@/lib/accounts/accountService';
import { createApiClient } from '@/lib/api/client';
import { createSession, type SecureStorage } from '@/lib/api/session';
import { createEmitter } from '@/lib/concurrency/emitter';
import { systemTimers, type Timers } from '@/lib/concurrency/timers';
import { markAllAccountsForReauth } from '@/lib/database/accountRepository';
import { createDatabase } from '@/lib/database/database';
import type { SqlDriver } from '@/lib/database/driver';
import { createDraftService } from '@/lib/drafts/draftService';
import { createGroupService } from '@/lib/groups/groupService';
import { createActivityService } from '@/lib/items/activityService';
import { createEditCommitter } from '@/lib/items/editor';
import { createItemService } from '@/lib/items/itemService';
import type { Clock } from '@/lib/services/types';
import { createSettingsService } from '@/lib/settings/settingsService';
import { createSyncEngine } from '@/lib/sync/engine';

import type { PlannerContext } from './context';

export type PlannerOptions = {
  driver: SqlDriver;
  apiUrl: string;
  secureStorage: SecureStorage;
  clock: Clock;
  /** Returns a random UUID in lower case. */
  createId(): string;
  timers?: Timers;
  /** Replaces the transport of the API client. */
  adapter?: AxiosAdapter;
};

/** The app's data: commands, reads and sync. It depends on neither React nor React Native. */
export type Planner = ReturnType<typeof createPlanner>;

export function createPlanner(options: PlannerOptions) {
  const { apiUrl, clock, createId, timers = systemTimers } = options;
  const database = createDatabase(options.driver);
  const session = createSession(options.secureStorage, () =>
    database.write(markAllAccountsForReauth),
  );
  const api = createApiClient(apiUrl, session, options.adapter);
  const context: PlannerContext = {
    database,
    api,
    session,
    clock,
    timers,
    createId,
    failedEdits: createEmitter(),
  };
  const sync = createSyncEngine(context);
  const commitEdit = createEditCommitter(context, sync);

  return {
    apiUrl,
    api,
    session,
    sync,
    createId,
    subscribeToCommits: database.subscribeToCommits,
    accounts: createAccountService(context, sync),
    activity: createActivityService(context, commitEdit),
    drafts: createDraftService(context),
    groups: createGroupService(context, sync, commitEdit),
    items: createItemService(context, commitEdit),
    settings: createSettingsService(context),
  };
}
