import type { Account } from '@/lib/model';
import { getLengthError, includesIgnoringCase } from '@/lib/text';

export const MAX_ACCOUNT_COUNT = 5;
const MAX_LABEL_LENGTH = 40;

function isLabelTaken(label: string, accounts: readonly Account[]): boolean {
  return includesIgnoringCase(
    accounts.map((account) => account.label),
    label,
  );
}

export function getDefaultLabel(
  { email, hasHostedDomain }: { email: string; hasHostedDomain: boolean },
  accounts: readonly Account[],
): string {
  const label = hasHostedDomain ? 'Work' : 'Personal';
  return isLabelTaken(label, accounts) ? email : label;
}

/** Returns the text to show at the label field, or null. `ownId` is the account being renamed. */
export function getAccountLabelError(
  label: string,
  accounts: readonly Account[],
  ownId: string,
): string | null {
  const trimmedLabel = label.trim();
  if (trimmedLabel === '') return 'Enter a label';
  const lengthError = getLengthError(trimmedLabel, MAX_LABEL_LENGTH);
  if (lengthError) return lengthError;
  const otherAccounts = accounts.filter((account) => account.id !== ownId);
  return isLabelTaken(trimmedLabel, otherAccounts) ? 'Another account has this label' : null;
}
