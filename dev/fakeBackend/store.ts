import type { RemoteItem, Schemas } from '@/lib/api/types';
import type { Instant } from '@/lib/model';

export type FakeAccount = {
  id: string;
  /** Also the authorization code that connects the account. */
  email: string;
  hasHostedDomain: boolean;
  calendarId: string;
  taskListId: string;
};

type StoredSource = { accountId: string; source: Schemas['Source'] };

/** `revision` orders changes, and serves as both etag and sync token. */
type StoredItem = { sourceId: string; item: RemoteItem; revision: number; isDeleted: boolean };

type EventFields = Partial<Schemas['RemoteEvent']> & Pick<Schemas['RemoteEvent'], 'time'>;
type TaskFields = Partial<Schemas['RemoteTask']>;

export type FakeStore = ReturnType<typeof createFakeStore>;

/** The data that the fake backend serves. Changing it is a change made "in Google". */
export function createFakeStore(getNow: () => Instant) {
  const accounts: FakeAccount[] = [];
  const sources = new Map<string, StoredSource>();
  const items = new Map<string, StoredItem>();
  const groups = new Map<string, Schemas['Group']>();
  let revision = 0;

  function saveItem<Saved extends RemoteItem>(
    sourceId: string,
    fields: Omit<Saved, 'etag' | 'updatedAt'>,
    isDeleted = false,
  ): Saved {
    revision += 1;
    const item = {
      ...fields,
      etag: `"${revision}"`,
      updatedAt: new Date(getNow()).toISOString(),
    } as Saved;
    items.set(item.remoteId, { sourceId, item, revision, isDeleted });
    return item;
  }

  function getStoredItem(remoteId: string): StoredItem {
    const stored = items.get(remoteId);
    if (!stored) throw new Error(`The fake backend has no item with remoteId "${remoteId}"`);
    return stored;
  }

  /** Returns the source's id. */
  function addSource(
    accountId: string,
    fields: Partial<Schemas['Source']> & Pick<Schemas['Source'], 'kind'>,
  ): string {
    revision += 1;
    const id = `${fields.kind}-${revision}`;
    const defaults = {
      title: id,
      isWritable: true,
      isDefault: false,
      isOwned: true,
      isVisibleByDefault: true,
    };
    sources.set(id, { accountId, source: { ...defaults, ...fields, id, remoteId: id } });
    return id;
  }

  /** An address that starts with "work" has a hosted domain, and so is labelled "Work". */
  function addAccount(email: string): FakeAccount {
    const id = (accounts.length + 1).toString(16).padStart(32, '0');
    const account = {
      id,
      email,
      hasHostedDomain: email.startsWith('work'),
      calendarId: addSource(id, { kind: 'calendar', title: email, isDefault: true }),
      taskListId: addSource(id, { kind: 'tasklist', title: 'My Tasks', isDefault: true }),
    };
    accounts.push(account);
    return account;
  }

  return {
    accounts,
    sources,
    items,
    groups,
    addAccount,
    addSource,

    addEvent(sourceId: string, fields: EventFields): Schemas['RemoteEvent'] {
      const remoteId = fields.remoteId ?? `event-${revision + 1}`;
      const defaults = { title: '', iCalUID: `${remoteId}@google.com`, priority: 0 };
      return saveItem<Schemas['RemoteEvent']>(sourceId, { ...defaults, ...fields, remoteId });
    },

    addTask(sourceId: string, fields: TaskFields): Schemas['RemoteTask'] {
      const remoteId = fields.remoteId ?? `task-${revision + 1}`;
      const defaults = { title: '', completed: false, priority: 0 };
      return saveItem<Schemas['RemoteTask']>(sourceId, { ...defaults, ...fields, remoteId });
    },

    updateItem(remoteId: string, fields: Partial<Schemas['RemoteEvent']> | TaskFields): RemoteItem {
      const { sourceId, item } = getStoredItem(remoteId);
      return saveItem(sourceId, { ...item, ...fields });
    },

    deleteItem(remoteId: string): void {
      const { sourceId, item } = getStoredItem(remoteId);
      saveItem(sourceId, item, true);
    },

    findItem(remoteId: string): RemoteItem | undefined {
      const stored = items.get(remoteId);
      return stored?.isDeleted ? undefined : stored?.item;
    },

    listItems: (sourceId: string): RemoteItem[] =>
      [...items.values()]
        .filter((stored) => stored.sourceId === sourceId && !stored.isDeleted)
        .map(({ item }) => item),
  };
}
