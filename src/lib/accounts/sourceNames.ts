import type { Account, Source } from '@/lib/model';

/** Google titles a primary calendar with the account's address, which the account's label says. */
export function getSourceName(
  source: Pick<Source, 'title'>,
  account: Pick<Account, 'email'>,
): string {
  return source.title === account.email ? 'Main calendar' : source.title;
}
