import type { Group } from '@/lib/model';
import { getLengthError, includesIgnoringCase } from '@/lib/text';

const MAX_GROUP_NAME_LENGTH = 40;

/** Returns the text to show at the name field, or null. `ownId` is the group being renamed. */
export function getGroupNameError(
  name: string,
  groups: readonly Group[],
  ownId?: string,
): string | null {
  const trimmedName = name.trim();
  if (trimmedName === '') return 'Enter a name';
  const lengthError = getLengthError(trimmedName, MAX_GROUP_NAME_LENGTH);
  if (lengthError) return lengthError;
  const otherNames = groups.filter((group) => group.id !== ownId).map((group) => group.name);
  return includesIgnoringCase(otherNames, trimmedName)
    ? 'You already have a group with this name'
    : null;
}

/** Returns `name`, with the lowest free number appended when it is taken. */
export function createUniqueName(name: string, takenNames: readonly string[]): string {
  let candidate = name;
  for (let number = 2; includesIgnoringCase(takenNames, candidate); number += 1) {
    const suffix = ` ${number}`;
    candidate =
      Array.from(name)
        .slice(0, MAX_GROUP_NAME_LENGTH - suffix.length)
        .join('') + suffix;
  }
  return candidate;
}
