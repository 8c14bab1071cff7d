import { isApiError } from '@/lib/api/errors';
import { deleteAccount, listDisconnectedAccounts } from '@/lib/database/accountRepository';
import type { PlannerContext } from '@/lib/planner/context';

function ignoreAlreadyRevoked(error: unknown): void {
  if (!isApiError(error, 'session_invalid', 'account_needs_reauth', 'not_found')) throw error;
}

/** Makes the server delete the refresh tokens of signed-out sessions and disconnected accounts. */
export async function sendPendingRevocations({
  database,
  api,
  session,
}: PlannerContext): Promise<void> {
  for (const token of await session.listRetiredTokens()) {
    await api.revokeSession(token).catch(ignoreAlreadyRevoked);
    await session.deleteRetiredToken(token);
  }
  for (const account of await database.read(listDisconnectedAccounts)) {
    await api.disconnectAccount(account.id).catch(ignoreAlreadyRevoked);
    await database.write((transaction) => deleteAccount(transaction, account.id));
  }
}
