import type { CalendarEvent, Item, ReadOnlyReason, Task } from '@/lib/model';
import { formatCount } from '@/lib/text';

import { hasOtherGuests } from './guests';

export const REPEATING_EVENT_NOTE =
  'Changes apply to this event only. Edit the whole series in Google Calendar.';

export const READ_ONLY_EXPLANATIONS: Record<ReadOnlyReason, string> = {
  read_only_calendar: 'You can view this calendar, but not change it.',
  not_organizer: 'Only the organizer can change this event.',
  birthday: 'Birthdays are changed in Google Contacts or Google Calendar.',
  from_gmail: 'Gmail added this event and keeps its details up to date.',
  locked: 'The details of this event are locked in Google Calendar.',
};

export function isEditable(item: Item): boolean {
  return item.kind === 'task' || item.readOnlyReason === null;
}

/** An invitation and an event from Gmail cannot be edited, but the user's copy can be removed. */
export function isDeletable(item: Item): boolean {
  if (item.kind === 'task' || item.readOnlyReason === null) return true;
  return item.isOwnCopy && ['not_organizer', 'from_gmail'].includes(item.readOnlyReason);
}

export function canReply({ reply, guests, isOwnCopy }: CalendarEvent): boolean {
  const isOrganizer = guests.some((guest) => guest.isSelf && guest.isOrganizer);
  return reply !== null && isOwnCopy && !isOrganizer;
}

function describeTaskDeletion({ isAssigned }: Task, subtaskCount: number): string {
  const sentence = isAssigned
    ? 'This task was assigned to you. Deleting it also removes it from the document or chat it came from.'
    : 'It will be deleted in Google Tasks too.';
  return subtaskCount === 0
    ? sentence
    : `${sentence} Its ${formatCount(subtaskCount, 'subtask')} will be deleted with it.`;
}

/** The consequences that the confirmation of a delete lists. */
export function describeDeletion(item: Item, subtaskCount = 0): string {
  if (item.kind === 'task') return describeTaskDeletion(item, subtaskCount);
  const isInvitation = canReply(item);
  const sentences = [
    isInvitation
      ? 'It will leave your Google Calendar, and the organizer will be told that you’re not going.'
      : 'It will be deleted in Google Calendar too.',
    !isInvitation && hasOtherGuests(item) && 'Guests will be told.',
    item.seriesId !== null && 'The rest of the series stays.',
  ];
  return sentences.filter(Boolean).join(' ');
}
