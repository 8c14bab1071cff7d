import {
  addDays,
  countDaysBetween,
  createDateRange,
  getDayOfMonth,
  getWeekRange,
  isPlainDate,
  listDates,
} from './plainDate';

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-03-14', 1, '2027-03-15'],
  ['2027-11-07', 1, '2027-11-08'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('the day count is negative when the end date comes first', () => {
  expect(countDaysBetween('2027-03-16', '2027-03-13')).toBe(-3);
});

test('a range lists its dates without the end date', () => {
  expect(listDates(createDateRange('2027-02-27', 3))).toEqual([
    '2027-02-27',
    '2027-02-28',
    '2027-03-01',
  ]);
});

test.each([
  [0, { startDate: '2027-01-10', endDate: '2027-01-17' }],
  [1, { startDate: '2027-01-04', endDate: '2027-01-11' }],
  [6, { startDate: '2027-01-09', endDate: '2027-01-16' }],
] as const)('the week of a Sunday follows week start %i', (weekStart, expected) => {
  expect(getWeekRange('2027-01-10', weekStart)).toEqual(expected);
});

test('the day of the month has no leading zero', () => {
  expect(getDayOfMonth('2027-02-01')).toBe(1);
});

test('a leap day is a plain date', () => {
  expect(isPlainDate('2028-02-29')).toBe(true);
});

test.each(['2027-02-29', '2027-2-1', '2027-02-01T00:00', '', undefined])(
  '%p is not a plain date',
  (value) => {
    expect(isPlainDate(value)).toBe(false);
  },
);
