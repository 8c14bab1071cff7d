import {
  ceilToQuarterHour,
  formatDuration,
  formatTimeSince,
  formatTimeUntil,
  MINUTE_MS,
} from './duration';

test.each([
  [0, '0 min'],
  [45, '45 min'],
  [59.6, '1 h'],
  [150, '2 h 30 min'],
  [26 * 60, '1 day 2 h'],
  [48 * 60, '2 days'],
])('%d minutes read "%s"', (minutes, expected) => {
  expect(formatDuration(minutes * MINUTE_MS)).toBe(expected);
});

test.each([
  [39.2, 'in 40 min'],
  [0, 'now'],
])('a start %d minutes ahead reads "%s"', (minutes, expected) => {
  expect(formatTimeUntil(minutes * MINUTE_MS, 0)).toBe(expected);
});

test.each([
  [-2, 'just now'],
  [0.9, 'just now'],
  [5.9, '5 min ago'],
  [200, '3 h ago'],
  [50 * 60, '2 days ago'],
])('%d elapsed minutes read "%s"', (minutes, expected) => {
  expect(formatTimeSince(0, minutes * MINUTE_MS)).toBe(expected);
});

test.each([
  ['2027-01-12T10:15:00Z', '2027-01-12T10:15:00Z'],
  ['2027-01-12T10:15:01Z', '2027-01-12T10:30:00Z'],
])('the first quarter hour from %s is %s', (instant, expected) => {
  expect(ceilToQuarterHour(Date.parse(instant))).toBe(Date.parse(expected));
});
