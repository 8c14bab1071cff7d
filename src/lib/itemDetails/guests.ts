import type { CalendarEvent, Guest, Reply } from '@/lib/model';

const REPLY_WORDS: [Reply, string][] = [
  ['accepted', 'going'],
  ['tentative', 'maybe'],
  ['declined', 'no'],
  ['needsAction', 'waiting'],
];

export function hasOtherGuests({ guests }: CalendarEvent): boolean {
  return guests.some((guest) => !guest.isSelf);
}

/** "4 going · 1 maybe" */
export function summarizeReplies(guests: readonly Guest[]): string {
  return REPLY_WORDS.flatMap(([reply, word]) => {
    const guestCount = guests.filter((guest) => guest.reply === reply).length;
    return guestCount > 0 ? `${guestCount} ${word}` : [];
  }).join(' · ');
}
