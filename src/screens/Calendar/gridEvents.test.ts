import { buildDayAgendas } from '@/lib/agenda';
import { createDateRange } from '@/lib/date';
import type { Interval } from '@/lib/model';

import {
  createEvent,
  createInstant,
  createInterval,
  TEST_DATE,
  TEST_TIME_ZONE,
} from '../../../dev/testing/itemFactories';
import { getMidnightOffset, toGridEvents } from './gridEvents';

function listDrawnTimes(interval: Interval, pageStart = TEST_DATE): string[][] {
  const agendas = buildDayAgendas([createEvent('event', interval)], createDateRange(pageStart, 3), {
    timeZone: TEST_TIME_ZONE,
  });
  return toGridEvents(agendas, getMidnightOffset(pageStart, TEST_TIME_ZONE)).map(
    ({ start, end }) => [start.dateTime, end.dateTime],
  );
}

test('an event is drawn from its start to its end', () => {
  const actual = listDrawnTimes(createInterval('09:00', '10:00'));

  expect(actual).toEqual([['2027-01-12T15:00:00.000Z', '2027-01-12T16:00:00.000Z']]);
});

test('an event without a duration is drawn 15 minutes long', () => {
  const actual = listDrawnTimes(createInterval('09:00', '09:00'));

  expect(actual).toEqual([['2027-01-12T15:00:00.000Z', '2027-01-12T15:15:00.000Z']]);
});

test('an event that ends at midnight stays within its day', () => {
  const actual = listDrawnTimes({
    start: createInstant('23:00'),
    end: createInstant('00:00', '2027-01-13'),
  });

  expect(actual).toEqual([['2027-01-13T05:00:00.000Z', '2027-01-13T05:59:59.999Z']]);
});

test('an event over three days is drawn on its first and last day only', () => {
  const actual = listDrawnTimes({
    start: createInstant('22:00'),
    end: createInstant('02:00', '2027-01-14'),
  });

  expect(actual).toEqual([
    ['2027-01-13T04:00:00.000Z', '2027-01-13T05:59:59.999Z'],
    ['2027-01-14T06:00:00.000Z', '2027-01-14T08:00:00.000Z'],
  ]);
});

test('after DST starts, an event just past midnight is drawn no earlier than its column', () => {
  const actual = listDrawnTimes(createInterval('00:30', '02:00', '2027-03-15'), '2027-03-14');

  expect(actual).toEqual([['2027-03-15T06:00:00.000Z', '2027-03-15T07:00:00.000Z']]);
});

test('after DST ends, an event just before midnight is drawn no later than its column', () => {
  const actual = listDrawnTimes(createInterval('23:15', '23:45', '2027-11-08'), '2027-11-07');

  expect(actual).toEqual([['2027-11-09T04:59:00.000Z', '2027-11-09T05:45:00.000Z']]);
});
