import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createDateRange, toInstant } from '@/lib/date';
import type { Item } from '@/lib/model';

import { buildAllDayEvent, buildEvent } from '../../../e2e/support/googleItems';
import { TIMEZONE } from '../../../e2e/support/time';
import type { Phone } from '../phone';
import type { Stack } from '../stack';
import { connectUser, editItem } from './steps';

const EVENTS_PATH = '/calendar/v3/calendars/primary/events';

async function listEventStarts(phone: Phone, date: string): Promise<unknown[]> {
  const { events } = await phone.planner.items.listInRange(createDateRange(date, 1), TIMEZONE);
  return events.map(({ time }) => (time.allDay ? time.startDate : time.start));
}

function buildWeeklyEvent(id: string, summary: string) {
  return {
    ...buildEvent(summary, '10:00', '11:00', '2027-02-08'),
    id,
    recurrence: ['RRULE:FREQ=WEEKLY;COUNT=3'],
  };
}

export function defineEventRegressions(stack: Stack): void {
  test('an occurrence moved in Google is one row, and the next stays', async () => {
    const { user, phone, planner } = await connectUser(stack, {
      events: [buildWeeklyEvent('design', 'Design check')],
    });
    await user.api.patch(
      `${EVENTS_PATH}/design_20270208T150000Z`,
      buildEvent('Design check', '13:00', '14:00', '2027-02-08'),
    );

    await planner.sync.syncAll();

    assert.deepEqual(await listEventStarts(phone, '2027-02-08'), [
      toInstant('2027-02-08', '13:00', TIMEZONE),
    ]);
    assert.deepEqual(await listEventStarts(phone, '2027-02-15'), [
      toInstant('2027-02-15', '10:00', TIMEZONE),
    ]);
  });

  test('a deleted occurrence stays deleted after a full resync, and its series remains', async () => {
    const { user, phone, planner } = await connectUser(stack, {
      events: [buildWeeklyEvent('class', 'Spanish class')],
    });
    const { events } = await planner.items.listInRange(createDateRange('2027-02-08', 1), TIMEZONE);
    await planner.items.delete(events[0] as Item);
    await phone.waitUntilIdle();
    await user.control.post('/expire-sync-tokens');

    await planner.sync.syncAll();

    const days = ['2027-02-08', '2027-02-15', '2027-02-22'].map((date) =>
      listEventStarts(phone, date),
    );
    assert.deepEqual(
      (await Promise.all(days)).map((starts) => starts.length),
      [0, 1, 1],
    );
  });

  test('renaming an event keeps its guests, call link and reminder', async () => {
    const event = {
      ...buildEvent('Budget review', '10:00', '11:00'),
      attendees: ['ana', 'ben', 'cy'].map((name) => ({
        email: `${name}@example.com`,
        responseStatus: 'accepted',
      })),
      hangoutLink: 'https://meet.google.com/abc-defg-hij',
      reminders: { overrides: [{ method: 'popup', minutes: 15 }] },
    };
    const { user, phone } = await connectUser(stack, { events: [event] });

    await editItem(phone, 'Budget review', { title: 'Budget sign-off' });

    assert.deepEqual(await user.listPatches(), [{ summary: 'Budget sign-off' }]);
  });

  test('a working location is not an event', async () => {
    const location = { ...buildAllDayEvent('Annex'), eventType: 'workingLocation' };

    const { phone } = await connectUser(stack, {
      events: [location, buildEvent('Standup', '09:00', '09:30')],
    });

    assert.deepEqual(
      (await phone.listItems()).map(({ title }) => title),
      ['Standup'],
    );
  });
}
