import type { Schemas } from '@/lib/api/types';
import { addDays } from '@/lib/date';

import { createFakeDraft } from '../fakeDrafts';
import { createOperationHandler } from './operations';
import type { FakeStore } from './store';

export type Switches = {
  delayMs: number;
  hasNetworkError: boolean;
  /** These accounts get 401 `account_needs_reauth` until they are connected again. */
  revokedAccountIds: Set<string>;
  /** Every request gets 401 `session_invalid` until an account is connected again. */
  isSessionInvalid: boolean;
  /** Every update and delete gets `conflict`. */
  forcesConflict: boolean;
};

/** Thrown by a route to answer with an error status. */
export class ErrorResponse extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ErrorCode'],
    message: string = code,
  ) {
    super(message);
  }
}

export type Routes = ReturnType<typeof createRoutes>;

function isInRange({ time }: Schemas['RemoteEvent'], range: Schemas['DateRange']): boolean {
  return (
    Date.parse(time.end) > Date.parse(range.start) && Date.parse(time.start) < Date.parse(range.end)
  );
}

export function createRoutes(store: FakeStore, switches: Switches) {
  const applyOperation = createOperationHandler(store);

  function getPage(
    { id: sourceId, syncToken }: Schemas['SourceCursor'],
    today: string,
  ): Schemas['SourcePage'] {
    const listedRange = { start: addDays(today, -60), end: addDays(today, 365) };
    const lastRevision = Number(syncToken ?? 0);
    const changed = [...store.items.values()].filter(
      (stored) => stored.sourceId === sourceId && stored.revision > lastRevision,
    );
    const items = changed.filter((stored) => !stored.isDeleted).map((stored) => stored.item);
    const isFullSync = syncToken === undefined;
    const isCalendar = store.sources.get(sourceId)?.source.kind === 'calendar';
    return {
      sourceId,
      events: items
        .filter((item) => 'time' in item)
        .filter((event) => event.groupId ?? isInRange(event, listedRange)),
      tasks: items.filter((item) => 'completed' in item),
      deletedRemoteIds: changed
        .filter((stored) => stored.isDeleted)
        .map(({ item }) => item.remoteId),
      syncToken: String(
        changed.reduce((latest, { revision }) => Math.max(latest, revision), lastRevision),
      ),
      hasMore: false,
      startsFullSync: isFullSync,
      endsFullSync: isFullSync,
      listedRange: isFullSync && isCalendar ? listedRange : undefined,
    };
  }

  function listGroups(): Schemas['GroupList'] {
    return { groups: [...store.groups.values()] };
  }

  return {
    'POST /accounts/google'(
      { code, expectedAccountId }: Schemas['ConnectRequest'],
      hasSession: boolean,
    ): Schemas['ConnectResponse'] {
      const account = store.accounts.find((candidate) => candidate.email === code);
      if (!account) throw new ErrorResponse(400, 'code_invalid');
      if (expectedAccountId && expectedAccountId !== account.id)
        throw new ErrorResponse(409, 'account_mismatch');
      switches.revokedAccountIds.delete(account.id);
      switches.isSessionInvalid = false;
      const { id: accountId, email, hasHostedDomain } = account;
      return {
        accountId,
        email,
        hasHostedDomain,
        sessionToken: 'session-token',
        isNewSession: !hasSession,
      };
    },

    'DELETE /accounts/{accountId}': (): void => undefined,

    'DELETE /session': (): void => undefined,

    'POST /sync'(request: Schemas['SyncRequest']): Schemas['SyncResponse'] {
      const sources = [...store.sources.values()]
        .filter((stored) => stored.accountId === request.accountId)
        .map((stored) => stored.source);
      const listsSources = !request.sources || request.includeSourceList;
      const cursors = request.sources ?? sources.filter((source) => source.isVisibleByDefault);
      return {
        sources: listsSources ? sources : [],
        listedKinds: listsSources ? ['calendar', 'tasklist'] : [],
        pages: cursors.map((cursor) => getPage(cursor, request.today)),
      };
    },

    'POST /events/range': ({
      sourceIds,
      range,
    }: Schemas['EventRangeRequest']): Schemas['EventRangeResponse'] => ({
      calendars: sourceIds.map((sourceId) => ({
        sourceId,
        events: store
          .listItems(sourceId)
          .filter((item) => 'time' in item)
          .filter((event) => isInRange(event, range)),
      })),
    }),

    'POST /ops': ({ operations }: Schemas['OperationsRequest']): Schemas['OperationsResponse'] => ({
      results: operations.map((operation) => applyOperation(operation, switches.forcesConflict)),
    }),

    'GET /groups': listGroups,

    'PUT /groups'({ groups }: Schemas['SaveGroupsRequest']): Schemas['GroupList'] {
      for (const group of groups) {
        const stored = store.groups.get(group.id);
        if (!stored || (!stored.deleted && stored.updatedAt <= group.updatedAt))
          store.groups.set(group.id, group);
      }
      return listGroups();
    },

    'POST /drafts': (request: Schemas['DraftRequest']): Schemas['Draft'] =>
      createFakeDraft(request),

    'POST /imports/preview': (): Schemas['ImportPreview'] => ({ events: [], skippedEvents: [] }),

    'POST /imports': ({
      sourceId,
      events,
    }: Schemas['ImportRequest']): Schemas['ImportResponse'] => ({
      results: events.map(({ uid, recurrence, ...fields }) => {
        if (store.findItem(uid)) return { uid, status: 'already_present' };
        store.addEvent(sourceId, { ...fields, remoteId: uid, iCalUID: uid });
        return { uid, status: 'imported' };
      }),
    }),
  };
}
