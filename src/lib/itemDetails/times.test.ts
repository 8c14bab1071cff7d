import type { TimedEventTime } from '@/lib/model';

import { createInstant, createInterval, TEST_TIME_ZONE } from '../../../dev/testing/itemFactories';
import { describeDuration, describeForeignTime } from './times';

const PHONE = { locale: 'en-US', timeZone: TEST_TIME_ZONE, uses24HourClock: true };

function createTime(timezone: string): TimedEventTime {
  return { allDay: false, timezone, ...createInterval('11:00', '12:30') };
}

test('an event from another zone also shows that zone’s date and time', () => {
  expect(describeForeignTime(createTime('Australia/Lord_Howe'), PHONE)).toBe(
    'Wed, Jan 13, 04:00 – 05:30 in Lord Howe',
  );
});

test('a zone with the phone’s own clock adds no second time', () => {
  expect(describeForeignTime(createTime('America/Winnipeg'), PHONE)).toBeNull();
});

test.each([
  ['08:00', '1 h 30 min'],
  ['10:20', '1 h 30 min · starts in 40 min'],
  ['12:00', '1 h 30 min · ends in 30 min'],
  ['12:30', '1 h 30 min · ended'],
])('at %s an 11:00 to 12:30 event reads "%s"', (time, expected) => {
  expect(describeDuration(createTime(''), createInstant(time))).toBe(expected);
});

test('an all-day event of several days counts them', () => {
  expect(
    describeDuration({ allDay: true, startDate: '2027-02-15', endDate: '2027-02-18' }, 0),
  ).toBe('3 days');
});
