import type { Instant } from './time';

export type Account = {
  id: string;
  email: string;
  label: string;
  color: string;
  /** A disconnected account remains only until the server has deleted its refresh token. */
  status: 'active' | 'needs_reauth' | 'disconnected';
  addedAt: Instant;
  lastSyncedAt: Instant | null;
};

/** A Google calendar or task list. */
export type Source = {
  id: string;
  accountId: string;
  kind: 'calendar' | 'tasklist';
  remoteId: string;
  title: string;
  visible: boolean;
  isWritable: boolean;
  /** The account's primary calendar or default task list. */
  isDefault: boolean;
  /** False for a colleague's or a subscribed calendar. */
  isOwned: boolean;
  lastSyncedAt: Instant | null;
};
