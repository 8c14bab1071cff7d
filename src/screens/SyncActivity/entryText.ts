import type { DateFormatter } from '@/lib/date';
import type { Group, PlainDate, Priority, Reply } from '@/lib/model';
import { toNoteText } from '@/lib/notes';
import type { ActivityEntry, ItemChanges } from '@/lib/planner';

const REPLY_LABELS: Record<Reply, string> = {
  accepted: 'Yes',
  tentative: 'Maybe',
  declined: 'No',
  needsAction: 'Not answered',
};

const REJECTION_TEXTS: Record<NonNullable<ActivityEntry['reason']>, string> = {
  forbidden: 'Google doesn’t let this account make this change.',
  source_not_found: 'Its calendar or list no longer exists in Google.',
  invalid: 'Google didn’t accept one of these values.',
  too_long: 'The text is longer than Google allows.',
  ignored: 'Google kept its own version and left this change out.',
};

type Edit = Pick<ActivityEntry, 'type' | 'kind' | 'changes'>;

type ChangeLine = { label: string; value: string };

type FormatContext = {
  formatter: DateFormatter;
  today: PlainDate;
  groups: readonly Pick<Group, 'id' | 'name'>[];
  priorityLabels: Record<Priority, string>;
};

/** "New task", "Edited event", "Deleted task". */
export function describeOperation({ type, kind }: ActivityEntry): string {
  const verbs = { create: 'New', update: 'Edited', delete: 'Deleted' };
  return `${verbs[type]} ${kind}`;
}

/** Why a conflicted or rejected edit is not in Google. */
export function describeFailure({ status, type, reason, isItemGone }: ActivityEntry): string {
  if (status === 'rejected') return REJECTION_TEXTS[reason ?? 'invalid'];
  if (isItemGone) return 'It was deleted in Google before your change arrived.';
  return type === 'delete'
    ? 'It changed in Google after you last saw it, so it wasn’t deleted.'
    : 'It was changed in Google too, and that version was kept.';
}

function formatGroup(
  groupId: string | null,
  groups: readonly Pick<Group, 'id' | 'name'>[],
): string {
  if (groupId === null) return 'None';
  return groups.find(({ id }) => id === groupId)?.name ?? 'A deleted group';
}

/** The title of a new item heads its entry, and its empty fields are not changes. */
function selectShownChanges({ type, changes }: Edit): ItemChanges {
  if (type !== 'create') return changes;
  return Object.fromEntries(
    Object.entries(changes).filter(([field, value]) => field !== 'title' && value),
  );
}

/** The values that the edit sets, in the order of the item form. */
export function listChangeLines(
  entry: Edit,
  { formatter, today, groups, priorityLabels }: FormatContext,
): ChangeLine[] {
  const { title, time, due, completed, location, notes, reply, groupId, priority } =
    selectShownChanges(entry);
  const lines: ChangeLine[] = [];
  function addLine(label: string, value: string | null): void {
    lines.push({ label, value: value || 'None' });
  }

  if (title !== undefined) addLine('Title', title);
  if (time !== undefined) addLine('When', formatter.formatEventTime(time, today));
  if (due !== undefined) addLine('Due', due && formatter.formatShortDate(due, today));
  if (completed !== undefined) addLine('Status', completed ? 'Done' : 'Not done');
  if (location !== undefined) addLine('Location', location);
  if (notes !== undefined) addLine('Notes', toNoteText(notes, entry.kind));
  if (reply !== undefined) addLine('Going', REPLY_LABELS[reply]);
  if (groupId !== undefined) addLine('Group', formatGroup(groupId, groups));
  if (priority !== undefined) addLine('Priority', priorityLabels[priority]);
  return lines;
}
