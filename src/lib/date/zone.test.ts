import { HOUR_MS } from './duration';
import {
  getDayBounds,
  getEventDateRange,
  hasDifferentOffset,
  toClockTime,
  toInstant,
  toPlainDate,
} from './zone';

test.each([
  ['Australia/Brisbane', '2027-02-11T14:00:00Z'],
  ['Asia/Kathmandu', '2027-02-11T18:15:00Z'],
  ['America/Los_Angeles', '2027-02-12T08:00:00Z'],
])('12 February starts in %s at %s', (timeZone, expected) => {
  expect(getDayBounds('2027-02-12', timeZone).start).toBe(Date.parse(expected));
});

test.each([
  ['2027-03-14', 'America/Chicago', 23],
  ['2027-11-07', 'America/Chicago', 25],
  ['2027-10-03', 'Australia/Sydney', 23],
  ['2027-04-04', 'Australia/Sydney', 25],
  // In Havana the transitions skip and repeat midnight itself.
  ['2027-03-14', 'America/Havana', 23],
  ['2027-11-07', 'America/Havana', 25],
])('%s in %s lasts %i hours', (date, timeZone, expected) => {
  const { start, end } = getDayBounds(date, timeZone);
  expect((end - start) / HOUR_MS).toBe(expected);
});

test('a clock time that DST skips moves forward', () => {
  expect(toInstant('2027-03-14', '02:30', 'America/Chicago')).toBe(
    Date.parse('2027-03-14T03:30:00-05:00'),
  );
});

test('a clock time that DST repeats is its first occurrence', () => {
  expect(toInstant('2027-11-07', '01:30', 'America/Chicago')).toBe(
    Date.parse('2027-11-07T01:30:00-05:00'),
  );
});

test.each([
  ['Australia/Sydney', ['2027-02-10', '09:00']],
  ['America/Chicago', ['2027-02-09', '16:00']],
])('an instant has the date and clock time of %s', (timeZone, expected) => {
  const instant = Date.parse('2027-02-09T22:00:00Z');
  expect([toPlainDate(instant, timeZone), toClockTime(instant, timeZone)]).toEqual(expected);
});

test('converting to an unknown zone throws an error that names it', () => {
  expect(() => toPlainDate(0, 'Nowhere/City')).toThrow('"Nowhere/City"');
});

test('converting an invalid date throws an error that names it', () => {
  expect(() => toInstant('2027-02-30', '08:00', 'UTC')).toThrow('"2027-02-30"');
});

test.each([
  ['Europe/London', true],
  ['Europe/Paris', false],
  ['', false],
  ['Nowhere/City', false],
])('the offset of "%s" differs from that of Berlin: %p', (timeZone, expected) => {
  expect(hasDifferentOffset(Date.parse('2027-01-12'), timeZone, 'Europe/Berlin')).toBe(expected);
});

test('an event that ends at midnight does not touch the next date', () => {
  const interval = { start: Date.parse('2027-01-12T22:00Z'), end: Date.parse('2027-01-13T00:00Z') };
  const actual = getEventDateRange({ allDay: false, timezone: '', ...interval }, 'UTC');
  expect(actual).toEqual({ startDate: '2027-01-12', endDate: '2027-01-13' });
});
