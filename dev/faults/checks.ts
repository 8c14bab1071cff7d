import { isDeepStrictEqual } from 'node:util';

import type { ActivityEntry } from '@/lib/items/types';

import {
  describeChanges,
  type Fields,
  getKey,
  type GoogleSnapshot,
  type Snapshot,
} from './snapshot';

/** A phone's index, or the user in Google's own app. */
export type Author = number | 'google';

/** `seen` is what the author had on screen. Titles, notes and dates are never written twice. */
export type Edit = { author: Author; key: string; seen: Partial<Fields> } & (
  { type: 'write'; field: keyof Fields; value: Fields[keyof Fields] } | { type: 'delete' }
);

export type FinalState = {
  edits: Edit[];
  google: GoogleSnapshot[];
  phones: { items: Snapshot[]; activity: ActivityEntry[] }[];
};

const UNIQUE_FIELDS: (keyof Fields)[] = ['title', 'notes', 'date'];

function findExistingItem({ google }: FinalState, key: string): Snapshot | undefined {
  return google.find((item) => !item.isDeleted && getKey(item.fields.title) === key);
}

function findDivergences({ google, phones }: FinalState): string[] {
  const expected = google
    .filter((item) => !item.isDeleted)
    .map(({ kind, remoteId, fields }) => ({ kind, remoteId, fields }));
  return phones.flatMap(({ items: actual }, index) =>
    isDeepStrictEqual(actual, expected)
      ? []
      : `diverged: phone ${index} has ${JSON.stringify(actual)}, Google has ${JSON.stringify(expected)}`,
  );
}

function findDuplicates({ google }: FinalState): string[] {
  const keys = google.map((item) => getKey(item.fields.title));
  return [...new Set(keys)].flatMap((key) => {
    const copyCount = keys.filter((other) => other === key).length;
    return copyCount > 1 ? `duplicated: Google has ${copyCount} copies of ${key}` : [];
  });
}

function findResurrections(state: FinalState): string[] {
  return state.edits
    .filter(
      (edit) =>
        edit.type === 'delete' && edit.author === 'google' && findExistingItem(state, edit.key),
    )
    .map((edit) => `resurrected: ${edit.key} was deleted in Google and exists again`);
}

function isInGoogle(state: FinalState, edit: Edit): boolean {
  const item = findExistingItem(state, edit.key);
  return edit.type === 'delete' ? item === undefined : item?.fields[edit.field] === edit.value;
}

function isInActivity({ phones }: FinalState, edit: Edit): boolean {
  const entries = edit.author === 'google' ? [] : (phones[edit.author]?.activity ?? []);
  return entries
    .filter((entry) => getKey(entry.title) === edit.key)
    .some((entry) =>
      edit.type === 'delete'
        ? entry.type === 'delete'
        : describeChanges(entry.changes)[edit.field] === edit.value,
    );
}

/** Whether the edit is in Google, or was replaced there by an author who had seen it. */
function hasReachedGoogle(state: FinalState, edit: Edit): boolean {
  if (isInGoogle(state, edit)) return true;
  return (
    edit.type === 'write' &&
    listLaterEdits(state, edit).some(
      (later) =>
        later.seen[edit.field] === edit.value &&
        (later.author === 'google' || hasReachedGoogle(state, later)),
    )
  );
}

/** Lists the later writes to the edit's field, and the later deletes of its item. */
function listLaterEdits({ edits }: FinalState, edit: Edit & { type: 'write' }): Edit[] {
  return edits
    .slice(edits.indexOf(edit) + 1)
    .filter(
      (later) => later.key === edit.key && (later.type === 'delete' || later.field === edit.field),
    );
}

function isAccountedFor(state: FinalState, edit: Edit): boolean {
  if (hasReachedGoogle(state, edit) || isInActivity(state, edit)) return true;
  if (edit.type === 'delete') return false;

  const isItemGone = findExistingItem(state, edit.key) === undefined;
  if (UNIQUE_FIELDS.includes(edit.field)) {
    // One phone's edits of an item that is gone become one entry, which holds the last values.
    const ownLaterEdits = listLaterEdits(state, edit).filter(
      (later) => later.author === edit.author,
    );
    return isItemGone && ownLaterEdits.some((later) => isAccountedFor(state, later));
  }
  // These values repeat, so the final one need only come from an edit that can have been last.
  const otherAuthorEdits = state.edits.filter(
    (other) =>
      other.key === edit.key &&
      other.type === 'write' &&
      other.field === edit.field &&
      other.author !== edit.author,
  );
  return (
    isItemGone ||
    [...otherAuthorEdits, ...listLaterEdits(state, edit)].some((other) => isInGoogle(state, other))
  );
}

function findLostEdits(state: FinalState): string[] {
  return state.edits
    .filter((edit) => !isAccountedFor(state, edit))
    .map((edit) => `lost: neither Google nor Sync activity has ${JSON.stringify(edit)}`);
}

/** Checks invariant 8 once edits and faults have stopped. Returns one line for each violation. */
export function findViolations(state: FinalState): string[] {
  return [
    ...findDuplicates(state),
    ...findResurrections(state),
    ...findDivergences(state),
    ...findLostEdits(state),
  ];
}
