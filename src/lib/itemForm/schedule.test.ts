import {
  createAllDaySchedule,
  moveStart,
  type Schedule,
  setAllDay,
  toEventTime,
  toSchedule,
} from './schedule';

const TIME_ZONE = 'America/Chicago';

function createSchedule(start: string | null, end: string | null): Schedule {
  const parse = (text: string | null) =>
    text === null ? null : { date: text.slice(0, 10), time: text.slice(11) };
  return { allDay: false, start: parse(start), end: parse(end) };
}

describe('all-day dates', () => {
  test('the form shows the last day, not the exclusive end', () => {
    const actual = toSchedule(
      { allDay: true, startDate: '2027-02-15', endDate: '2027-02-18' },
      TIME_ZONE,
    );
    expect(actual.end?.date).toBe('2027-02-17');
  });

  test('a one-day event is stored with the next day as its end', () => {
    const actual = toEventTime(createAllDaySchedule('2027-02-06'), TIME_ZONE);
    expect(actual).toEqual({ allDay: true, startDate: '2027-02-06', endDate: '2027-02-07' });
  });

  test('switching all day on and off again restores the times', () => {
    const expected = createSchedule('2027-01-15 22:00', '2027-01-16 00:00');
    expect(setAllDay(setAllDay(expected, true), false)).toEqual(expected);
  });

  test('an event that ends at midnight becomes one day, not two', () => {
    const actual = setAllDay(createSchedule('2027-01-15 22:00', '2027-01-16 00:00'), true);
    expect(actual.end?.date).toBe('2027-01-15');
  });
});

describe('moveStart', () => {
  test('keeps the length, also past midnight', () => {
    const schedule = createSchedule('2027-01-15 15:00', '2027-01-15 16:30');
    const actual = moveStart(schedule, { date: '2027-01-15', time: '23:00' }, TIME_ZONE);
    expect(actual.end).toEqual({ date: '2027-01-16', time: '00:30' });
  });

  test('keeps the elapsed length across a DST transition', () => {
    const schedule = createSchedule('2027-03-13 01:30', '2027-03-13 02:30');
    const actual = moveStart(schedule, { date: '2027-03-14', time: '01:30' }, TIME_ZONE);
    expect(actual.end).toEqual({ date: '2027-03-14', time: '03:30' });
  });

  test('keeps the day count of an all-day event', () => {
    const schedule = createAllDaySchedule('2027-02-15', '2027-02-17');
    const actual = moveStart(schedule, { date: '2027-02-27', time: '09:00' }, TIME_ZONE);
    expect(actual.end?.date).toBe('2027-03-01');
  });

  test('gives an event without an end one hour', () => {
    const actual = moveStart(
      createSchedule(null, null),
      { date: '2027-01-15', time: '09:00' },
      TIME_ZONE,
    );
    expect(actual.end).toEqual({ date: '2027-01-15', time: '10:00' });
  });

  test('leaves an end that was before the start', () => {
    const schedule = createSchedule('2027-01-15 15:00', '2027-01-15 14:00');
    const actual = moveStart(schedule, { date: '2027-01-15', time: '13:00' }, TIME_ZONE);
    expect(actual).toEqual(createSchedule('2027-01-15 13:00', '2027-01-15 14:00'));
  });
});
