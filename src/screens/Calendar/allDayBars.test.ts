import { buildDayAgendas } from '@/lib/agenda';
import { createDateRange } from '@/lib/date';
import type { CalendarEvent } from '@/lib/model';

import {
  createAllDayEvent,
  createEvent,
  createInstant,
  TEST_DATE,
  TEST_TIME_ZONE,
} from '../../../dev/testing/itemFactories';
import { layOutAllDayBars } from './allDayBars';

function layOutThreeDays(...events: CalendarEvent[]) {
  return layOutAllDayBars(
    buildDayAgendas(events, createDateRange(TEST_DATE, 3), { timeZone: TEST_TIME_ZONE }),
  );
}

test('an event of several days is one bar, cut to the page', () => {
  const { rows } = layOutThreeDays(createAllDayEvent('trip', '2027-01-10', '2027-01-14'));

  expect(rows).toMatchObject([[{ columnIndex: 0, columnCount: 2 }]]);
});

test('events on different days share a row', () => {
  const { rows } = layOutThreeDays(
    createAllDayEvent('first', '2027-01-12', '2027-01-13'),
    createAllDayEvent('second', '2027-01-13', '2027-01-14'),
  );

  expect(rows).toMatchObject([[{ event: { id: 'first' } }, { event: { id: 'second' } }]]);
});

test('events beyond two rows are counted on their days', () => {
  const events = ['a', 'b', 'c'].map((id) => createAllDayEvent(id, '2027-01-13', '2027-01-14'));

  expect(layOutThreeDays(...events).hiddenCounts).toEqual([0, 1, 0]);
});

test('a timed event is a bar on the days that it fills', () => {
  const interval = { start: createInstant('22:00'), end: createInstant('02:00', '2027-01-14') };

  const { rows } = layOutThreeDays(createEvent('conference', interval));

  expect(rows).toMatchObject([[{ columnIndex: 1, columnCount: 1 }]]);
});
