import type { ApiClient } from '@/lib/api/client';
import type { Session } from '@/lib/api/session';
import type { Emitter } from '@/lib/concurrency/emitter';
import type { Timers } from '@/lib/concurrency/timers';
import type { Database } from '@/lib/database/database';
import type { ActivityEntry } from '@/lib/items/types';
import type { Clock } from '@/lib/services/types';

/** What the planner's services and its sync engine share. */
export type PlannerContext = {
  database: Database;
  api: ApiClient;
  session: Session;
  clock: Clock;
  timers: Timers;
  createId(): string;
  /** Reports an edit that conflicted or was rejected, after the commit that recorded it. */
  failedEdits: Emitter<ActivityEntry>;
};
