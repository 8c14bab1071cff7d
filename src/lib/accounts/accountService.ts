import type { Schemas } from '@/lib/api/types';
import {
  deleteAccount,
  insertAccount,
  listAccounts,
  markAllAccountsForReauth,
  updateAccount,
} from '@/lib/database/accountRepository';
import type { Transaction } from '@/lib/database/database';
import { deleteAllData } from '@/lib/database/deleteAllData';
import { listGroupRows, markAllGroupsForBackup } from '@/lib/database/groupRepository';
import { deleteAccountOperations } from '@/lib/database/operationRepository';
import {
  deleteSourceWithItems,
  findSourceRow,
  listSourceRows,
  listSources,
  updateSource,
} from '@/lib/database/sourceRepository';
import type { Account } from '@/lib/model';
import type { PlannerContext } from '@/lib/planner/context';
import { ValidationError } from '@/lib/planner/ValidationError';
import type { SyncEngine } from '@/lib/sync/engine';
import { getNextUnusedColor } from '@/lib/theme/palette';

import { getAccountLabelError, getDefaultLabel } from './labels';

export function createAccountService(context: PlannerContext, sync: SyncEngine) {
  const { database, api, session, clock } = context;

  async function storeConnection(
    transaction: Transaction,
    connection: Schemas['ConnectResponse'],
  ): Promise<Account> {
    const { accountId: id, email } = connection;
    if (connection.isNewSession) {
      await markAllAccountsForReauth(transaction);
      // The backup of a group that no item has used belongs to the expired session alone.
      await markAllGroupsForBackup(transaction);
    }

    const accounts = await listAccounts(transaction);
    const existing = accounts.find((account) => account.id === id);
    if (existing) {
      await updateAccount(transaction, id, { email, status: 'active' });
      return { ...existing, email, status: 'active' };
    }

    const account: Account = {
      id,
      email,
      label: getDefaultLabel(connection, accounts),
      color: getNextUnusedColor(accounts.map((other) => other.color)),
      status: 'active',
      addedAt: clock.getNow(),
      lastSyncedAt: null,
    };
    // A disconnected row may remain, whose deletion on the server must no longer be sent.
    await deleteAccount(transaction, id);
    await insertAccount(transaction, account);
    return account;
  }

  /** The iOS keychain outlives an uninstall, and that session holds the earlier accounts. */
  async function retireSessionOfEarlierInstall(): Promise<void> {
    const isEmpty = await database.read(
      async (reader) =>
        (await listAccounts(reader)).length + (await listGroupRows(reader)).length === 0,
    );
    if (isEmpty) await session.retireToken();
  }

  async function connect(request: Schemas['ConnectRequest']): Promise<Account> {
    await retireSessionOfEarlierInstall();
    const account = await sync.runAfterRevocations(async () => {
      const connection = await api.connectAccount(request);
      await session.setToken(connection.sessionToken);
      return database.write((transaction) => storeConnection(transaction, connection));
    });
    void sync.syncAccount(account);
    void sync.syncGroups();
    return account;
  }

  function rename(id: string, label: string): Promise<void> {
    return database.write(async (transaction) => {
      const error = getAccountLabelError(label, await listAccounts(transaction), id);
      if (error) throw new ValidationError(error);
      await updateAccount(transaction, id, { label: label.trim() });
    });
  }

  async function setSourceVisible(sourceId: string, visible: boolean): Promise<void> {
    const source = await database.write(async (transaction) => {
      await updateSource(transaction, sourceId, { visible });
      transaction.markChanged('items');
      return findSourceRow(transaction, sourceId);
    });
    if (source?.visible) void sync.syncSources(source.accountId, [sourceId]);
  }

  /** Removes the account's data, pending operations included. Nothing changes in Google. */
  async function disconnect(id: string): Promise<void> {
    await database.write(async (transaction) => {
      for (const source of await listSourceRows(transaction, id)) {
        await deleteSourceWithItems(transaction, source.id);
      }
      await deleteAccountOperations(transaction, id);
      await updateAccount(transaction, id, { status: 'disconnected' });
    });
    sync.forgetAccount(id);
    void sync.sendRevocations();
  }

  async function signOut(): Promise<void> {
    await session.retireToken();
    const accounts = await database.read(listAccounts);
    await database.write(deleteAllData);
    accounts.forEach((account) => sync.forgetAccount(account.id));
    void sync.sendRevocations();
  }

  return {
    connect,
    rename,
    setColor: (id: string, color: string) =>
      database.write((transaction) => updateAccount(transaction, id, { color })),
    setSourceVisible,
    disconnect,
    signOut,
    list: () => database.read(listAccounts),
    listSources: () => database.read(listSources),
  };
}
