import { replaceEqualDeep } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';

import type { Account } from '@/lib/model';

/** What a row shows of an account. A sync changes none of it. */
export type AccountProfile = Pick<Account, 'id' | 'email' | 'label' | 'color' | 'status'>;

const AccountProfilesContext = createContext<AccountProfile[]>([]);

function toProfile({ id, email, label, color, status }: Account): AccountProfile {
  return { id, email, label, color, status };
}

type AccountProfilesProviderProps = { accounts: Account[]; children: ReactNode };

/** Spares each row a query of its own, and a render after each sync. */
export function AccountProfilesProvider({
  accounts,
  children,
}: AccountProfilesProviderProps): ReactElement {
  const [previousProfiles, setPreviousProfiles] = useState(() => accounts.map(toProfile));
  const profiles = replaceEqualDeep(previousProfiles, accounts.map(toProfile));
  if (profiles !== previousProfiles) setPreviousProfiles(profiles);
  return <AccountProfilesContext value={profiles}>{children}</AccountProfilesContext>;
}

export function useAccountProfiles(): AccountProfile[] {
  return use(AccountProfilesContext);
}

export function useAccountProfile(accountId: string | null): AccountProfile | undefined {
  return useAccountProfiles().find(({ id }) => id === accountId);
}
