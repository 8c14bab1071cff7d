import { getNearestPageStart, getPageRange, getPreloadedRange } from './pages';

test('a 3-day page starts on the selected date', () => {
  const expected = { startDate: '2027-01-12', endDate: '2027-01-15' };

  expect(getPageRange('2027-01-12', 3, 1)).toEqual(expected);
});

test('a week page starts on the week start', () => {
  const expected = { startDate: '2027-01-09', endDate: '2027-01-16' };

  expect(getPageRange('2027-01-12', 7, 6)).toEqual(expected);
});

test('the weeks before and after a week page are preloaded', () => {
  const actual = getPreloadedRange({ startDate: '2027-01-11', endDate: '2027-01-18' }, 7);

  expect(actual).toEqual({ startDate: '2027-01-04', endDate: '2027-01-25' });
});

test.each([
  ['2027-01-14', '2027-01-11'],
  ['2027-01-15', '2027-01-18'],
])('with %s leftmost, the nearest week starts on %s', (columnDate, expected) => {
  expect(getNearestPageStart(columnDate, 7, 1)).toBe(expected);
});
