import { useState } from 'react';

import { isApiError } from '@/lib/api/errors';
import type { Account } from '@/lib/model';
import { MAX_ACCOUNT_COUNT, useAccounts, usePlanner } from '@/lib/planner';
import { useServices } from '@/lib/services';

const ACCESS_NEEDED_MESSAGE = 'Access needed to show your calendar and tasks';
const LIMIT_MESSAGE = `You can connect up to ${MAX_ACCOUNT_COUNT} accounts. Disconnect one to add another.`;
const FAILURE_MESSAGE = 'Google sign-in didn’t finish. Try again.';

function describeConnectError(error: unknown, expectedAccount: Account | undefined): string {
  if (isApiError(error, 'consent_incomplete')) return ACCESS_NEEDED_MESSAGE;
  if (isApiError(error, 'account_limit_reached')) return LIMIT_MESSAGE;
  if (isApiError(error, 'account_mismatch') && expectedAccount) {
    return `That’s a different Google account. Choose ${expectedAccount.email} to reconnect ${expectedAccount.label}.`;
  }
  if (isApiError(error, 'network', 'timeout'))
    return 'Daybraid can’t be reached. Check your connection and try again.';
  if (isApiError(error, 'rate_limited')) return 'Too many tries. Wait a minute and try again.';
  return FAILURE_MESSAGE;
}

type AccountConnector = {
  /** Adds an account, or reconnects `account`. Never rejects. */
  connectAccount: (account?: Account) => Promise<void>;
  isConnecting: boolean;
  /** Why the last attempt failed, in the user's words. */
  errorMessage: string | null;
};

/** Runs Google's consent flow. `onError` gets the same text as `errorMessage`. */
export function useConnectAccount(onError?: (message: string) => void): AccountConnector {
  const services = useServices();
  const planner = usePlanner();
  const { data: accounts = [] } = useAccounts();
  const [isConnecting, setIsConnecting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  /** Resolves to an error message, or to null on success and when the user closes the browser. */
  async function attemptConnection(account: Account | undefined): Promise<string | null> {
    if (!account && accounts.length >= MAX_ACCOUNT_COUNT) return LIMIT_MESSAGE;
    try {
      const consent = await services.requestGoogleConsent({ loginHint: account?.email });
      if (consent.status === 'cancelled') return null;
      if (consent.status === 'refused') return ACCESS_NEEDED_MESSAGE;
      if (consent.status !== 'granted') return FAILURE_MESSAGE;
      const { code, codeVerifier } = consent;
      await planner.accounts.connect({ code, codeVerifier, expectedAccountId: account?.id });
      return null;
    } catch (error) {
      return describeConnectError(error, account);
    }
  }

  async function connectAccount(account?: Account): Promise<void> {
    if (isConnecting) return;
    setIsConnecting(true);
    setErrorMessage(null);
    const message = await attemptConnection(account);
    setErrorMessage(message);
    setIsConnecting(false);
    if (message !== null) onError?.(message);
  }

  return { connectAccount, isConnecting, errorMessage };
}
