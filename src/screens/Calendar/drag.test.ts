import { buildDayAgenda } from '@/lib/agenda';
import type { Interval, TimedEventTime } from '@/lib/model';

import {
  createEvent,
  createInstant,
  createInterval,
  TEST_DATE,
  TEST_TIME_ZONE,
} from '../../../dev/testing/itemFactories';
import { type Drop, getDroppedTime } from './drag';
import { getMidnightOffset, toGridEvents } from './gridEvents';

/** Drops the part of an event that lies on `date`. The event's own zone is Berlin. */
function dropEvent(
  interval: Interval,
  drop: Partial<Drop>,
  date = TEST_DATE,
): TimedEventTime | null {
  const time = { ...interval, allDay: false, timezone: 'Europe/Berlin' } as const;
  const agenda = buildDayAgenda([createEvent('event', interval, { time })], date, {
    timeZone: TEST_TIME_ZONE,
  });
  const [gridEvent] = toGridEvents([agenda], getMidnightOffset(date, TEST_TIME_ZONE));
  const defaults = { edge: null, date, startMinutes: 540, durationMinutes: 60 };
  return getDroppedTime(gridEvent!, { ...defaults, ...drop }, TEST_TIME_ZONE);
}

const NINE_TO_TEN = createInterval('09:00', '10:00');

test('a moved event starts on the nearest quarter hour and keeps its length', () => {
  const actual = dropEvent(NINE_TO_TEN, { date: '2027-01-13', startMinutes: 11 * 60 + 25 });

  expect(actual).toMatchObject(createInterval('11:30', '12:30', '2027-01-13'));
});

test('a moved event keeps its own zone', () => {
  expect(dropEvent(NINE_TO_TEN, { startMinutes: 600 })?.timezone).toBe('Europe/Berlin');
});

test('a drop within five minutes of the start changes nothing', () => {
  expect(dropEvent(createInterval('09:10', '10:10'), { startMinutes: 9 * 60 + 5 })).toBeNull();
});

test('a drop on the day that DST starts lands on the wall-clock time', () => {
  const actual = dropEvent(NINE_TO_TEN, { date: '2027-03-14', startMinutes: 10 * 60 });

  expect(actual).toMatchObject(createInterval('10:00', '11:00', '2027-03-14'));
});

test('a drop above midnight lands on the previous day', () => {
  const actual = dropEvent(NINE_TO_TEN, { startMinutes: -30 });

  expect(actual?.start).toBe(createInstant('23:30', '2027-01-11'));
});

test('moving the second part of an overnight event moves all of it', () => {
  const overnight = { start: createInstant('22:00', '2027-01-11'), end: createInstant('02:00') };

  const actual = dropEvent(overnight, { startMinutes: 60 });

  expect(actual).toMatchObject({
    start: createInstant('23:00', '2027-01-11'),
    end: createInstant('03:00'),
  });
});

test('dragging the bottom edge changes only the end', () => {
  const actual = dropEvent(NINE_TO_TEN, { edge: 'bottom', durationMinutes: 95 });

  expect(actual).toMatchObject(createInterval('09:00', '10:30'));
});

test('dragging the top edge changes only the start', () => {
  const actual = dropEvent(NINE_TO_TEN, { edge: 'top', durationMinutes: 90 });

  expect(actual).toMatchObject(createInterval('08:30', '10:00'));
});

test('a resized event lasts at least 15 minutes', () => {
  const actual = dropEvent(NINE_TO_TEN, { edge: 'bottom', durationMinutes: 5 });

  expect(actual).toMatchObject(createInterval('09:00', '09:15'));
});

test('touching the handle of an event without a duration changes nothing', () => {
  const actual = dropEvent(createInterval('09:00', '09:00'), {
    edge: 'bottom',
    durationMinutes: 15,
  });

  expect(actual).toBeNull();
});

test('an event that is drawn early on a 25-hour day keeps its time when released in place', () => {
  const date = '2027-11-07';

  const actual = dropEvent(
    createInterval('23:30', '23:45', date),
    { startMinutes: 22 * 60 + 55 },
    date,
  );

  expect(actual).toBeNull();
});
