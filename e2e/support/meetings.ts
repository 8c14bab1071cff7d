import type { GoogleUser } from './fakeGoogle';
import { buildEvent, type GoogleEvent } from './googleItems';

/** Today, 11:00 to 12:30, with a room, three guests, a Meet link, a reminder and HTML notes. */
export function buildMeeting(summary: string): GoogleEvent {
  return {
    ...buildEvent(summary, '11:00', '12:30'),
    location: 'Room 4B, second floor',
    description:
      'Walk through the <b>new checkout</b> and agree on what ships Friday. <a href="https://example.com/prototype">Prototype</a>',
    hangoutLink: 'https://meet.google.com/abc-defg-hij',
    reminders: { useDefault: false, overrides: [{ method: 'popup', minutes: 15 }] },
    attendees: [
      { email: 'tomas@example.com', displayName: 'Tomas Lind', responseStatus: 'accepted' },
      { email: 'amara@example.com', displayName: 'Amara Obi', responseStatus: 'accepted' },
      { email: 'jun@example.com', responseStatus: 'tentative' },
    ],
  };
}

/** Gives `user` an unanswered invitation for today, 14:00 to 15:00. */
export async function inviteUser(user: GoogleUser, summary: string): Promise<void> {
  await user.api.post('/calendar/v3/calendars/primary/events/import', {
    ...buildEvent(summary, '14:00', '15:00'),
    iCalUID: `invitation-${user.email}`,
    organizer: { email: 'tomas@example.com' },
    attendees: [
      { email: 'tomas@example.com', displayName: 'Tomas Lind', responseStatus: 'accepted' },
      { email: user.email, responseStatus: 'needsAction' },
    ],
  });
}
