import { createDateFormatter, HOUR_MS } from '@/lib/date';

import {
  createAllDayEvent,
  createEvent,
  createInstant,
  createInterval,
  createTask,
  TEST_TIME_ZONE,
} from '../../../dev/testing/itemFactories';
import { planNotifications } from './notificationPlan';

const settings = { briefEnabled: false, briefTime: '07:30', reminderMinutes: 10 } as const;
const options = {
  settings,
  now: createInstant('10:20'),
  formatter: createDateFormatter({
    locale: 'en-US',
    timeZone: TEST_TIME_ZONE,
    uses24HourClock: true,
  }),
};
const briefOptions = { ...options, settings: { ...settings, briefEnabled: true } };
const interval = createInterval('11:00', '12:30');

test('the Brief repeats daily at its time and opens the Brief', () => {
  expect(planNotifications([], briefOptions)).toMatchObject([
    { route: '/brief', trigger: { type: 'daily', time: '07:30' } },
  ]);
});

test('a reminder precedes its event and opens it', () => {
  const event = createEvent('a', interval, { title: 'Design review', location: 'Room 4B' });
  expect(planNotifications([event], options)).toEqual([
    {
      id: 'reminder-a',
      title: 'Design review',
      body: '11:00 – 12:30 · Room 4B',
      route: '/item/a',
      trigger: { type: 'date', at: createInstant('10:50') },
    },
  ]);
});

test('a meeting in two accounts reminds once', () => {
  const copies = ['work', 'personal'].map((accountId) =>
    createEvent(accountId, interval, { accountId, iCalUID: 'shared' }),
  );
  expect(planNotifications(copies, options)).toHaveLength(1);
});

test.each([
  ['a task', createTask('a')],
  ['an all-day event', createAllDayEvent('a', '2027-01-13', '2027-01-14')],
  ['a declined event', createEvent('a', interval, { reply: 'declined' })],
  ['an event whose reminder time has come', createEvent('a', createInterval('10:30', '11:00'))],
])('%s has no reminder', (_, item) => {
  expect(planNotifications([item], options)).toEqual([]);
});

test('reminders can be switched off', () => {
  const actual = planNotifications([createEvent('a', interval)], {
    ...options,
    settings: { ...settings, reminderMinutes: null },
  });
  expect(actual).toEqual([]);
});

test('the Brief and the 63 soonest reminders fill the limit of 64', () => {
  const events = Array.from({ length: 100 }, (_, index) =>
    createEvent(String(index), {
      start: interval.start + index * HOUR_MS,
      end: interval.end + index * HOUR_MS,
    }),
  );
  const ids = planNotifications(events.reverse(), briefOptions).map(({ id }) => id);
  expect([ids.length, ids[0], ids[63]]).toEqual([64, 'brief', 'reminder-62']);
});
