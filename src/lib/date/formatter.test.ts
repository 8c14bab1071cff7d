import type { EventTime } from '@/lib/model';

import { createDateFormatter } from './formatter';

const TODAY = '2027-01-12';
const options = { locale: 'en-US', timeZone: 'America/Chicago', uses24HourClock: true };
const formatter = createDateFormatter(options);

function parseChicagoTime(dateTime: string): number {
  return Date.parse(`${dateTime}-06:00`);
}

function createTimedTime(start: string, end: string): EventTime {
  return {
    allDay: false,
    timezone: '',
    start: parseChicagoTime(start),
    end: parseChicagoTime(end),
  };
}

test('the 24-hour clock writes the first hour as 00', () => {
  expect(formatter.formatTime(parseChicagoTime('2027-01-12T00:05'))).toBe('00:05');
});

test('the 12-hour clock overrides the default of the locale', () => {
  const british = createDateFormatter({ ...options, locale: 'en-GB', uses24HourClock: false });
  expect(british.formatTime(parseChicagoTime('2027-01-12T12:05'))).toMatch(/^12:05\spm$/);
});

test('a time holds no space at which a line could break', () => {
  const american = createDateFormatter({ ...options, uses24HourClock: false });
  expect(american.formatTime(parseChicagoTime('2027-01-12T13:00'))).toMatch(
    /^1:00[\u00A0\u202F]PM$/,
  );
});

test('a clock time is not shifted by the zone', () => {
  expect(formatter.formatClockTime('07:30')).toBe('07:30');
});

test('a compact range omits zero minutes', () => {
  const interval = {
    start: parseChicagoTime('2027-01-12T09:30'),
    end: parseChicagoTime('2027-01-12T11:00'),
  };
  expect(formatter.formatCompactTimeRange(interval)).toBe('09:30–11');
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a plain date is not shifted in %s',
  (timeZone) => {
    expect(createDateFormatter({ ...options, timeZone }).formatShortDate('2027-01-15')).toBe(
      'Fri, Jan 15',
    );
  },
);

test('a date follows the order and language of the locale', () => {
  expect(createDateFormatter({ ...options, locale: 'de-DE' }).formatLongDate(TODAY)).toBe(
    'Dienstag, 12. Januar',
  );
});

test('a date in another year includes the year', () => {
  expect(formatter.formatMonthDay('2028-01-03', TODAY)).toBe('January 3, 2028');
});

test('weekday index 1 is Monday', () => {
  expect(formatter.formatWeekdayIndex(1)).toBe('Monday');
});

test.each([
  ['2027-01-10', 'Jan 10'],
  ['2027-01-11', 'Yesterday'],
  ['2027-01-12', 'Today'],
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-18', 'Monday'],
  ['2027-01-19', 'Jan 19'],
])('on 12 January, %s reads "%s"', (date, expected) => {
  expect(formatter.formatRelativeDate(date, TODAY)).toBe(expected);
});

test.each<[string, EventTime]>([
  ['Today, 11:00 – 12:30', createTimedTime('2027-01-12T11:00', '2027-01-12T12:30')],
  ['Today, 11:00', createTimedTime('2027-01-12T11:00', '2027-01-12T11:00')],
  ['Today, 22:00 – Tomorrow, 02:00', createTimedTime('2027-01-12T22:00', '2027-01-13T02:00')],
  ['Sat, Feb 6, all day', { allDay: true, startDate: '2027-02-06', endDate: '2027-02-07' }],
  ['Mon, Feb 15 – Wed, Feb 17', { allDay: true, startDate: '2027-02-15', endDate: '2027-02-18' }],
])('an event time reads "%s"', (expected, time) => {
  expect(formatter.formatEventTime(time, TODAY)).toBe(expected);
});
