import type { Instant, Item } from '@/lib/model';

import {
  createAllDayEvent,
  createEvent,
  createInstant,
  createInterval,
  TEST_DATE,
  TEST_TIME_ZONE,
} from '../../../dev/testing/itemFactories';
import { buildDayAgenda } from './dayAgenda';
import { buildTimeline, getEventPhase, shouldShowJoin, type TimelineRow } from './timeline';

const events = [
  createEvent('standup', createInterval('09:00', '09:30')),
  createEvent('review', createInterval('11:00', '12:30')),
  createEvent('pickup', createInterval('15:00', '15:30')),
];

function buildRows(items: Item[], now: Instant): TimelineRow[] {
  return buildTimeline(buildDayAgenda(items, TEST_DATE, { timeZone: TEST_TIME_ZONE }), now);
}

function listLabels(items: Item[], now: Instant): string[] {
  return buildRows(items, now).map((row) => ('entry' in row ? row.entry.item.id : row.kind));
}

test('a future day has gaps between its events and no current-time line', () => {
  expect(listLabels(events, createInstant('10:00', '2027-01-11'))).toEqual([
    'standup',
    'gap',
    'review',
    'gap',
    'pickup',
  ]);
});

test('a past day has no gaps', () => {
  expect(listLabels(events, createInstant('10:00', '2027-01-13'))).toEqual([
    'standup',
    'review',
    'pickup',
  ]);
});

test('the current-time line replaces the gap before an imminent event', () => {
  expect(listLabels(events, createInstant('10:20'))).toEqual([
    'standup',
    'now',
    'review',
    'gap',
    'pickup',
  ]);
});

test('the current-time line follows an event that starts at that moment', () => {
  expect(listLabels(events, createInstant('15:00'))).toEqual([
    'standup',
    'review',
    'pickup',
    'now',
  ]);
});

test('the gap in progress starts at the next quarter hour', () => {
  const gaps = buildRows(events, createInstant('12:50')).filter(({ kind }) => kind === 'gap');
  expect(gaps).toMatchObject([{ interval: createInterval('13:00', '15:00') }]);
});

test('a day with only all-day events has no current-time line', () => {
  expect(
    listLabels([createAllDayEvent('fair', TEST_DATE, '2027-01-13')], createInstant('10:00')),
  ).toEqual(['fair']);
});

test.each([
  ['09:59', 'upcoming'],
  ['10:00', 'imminent'],
  ['11:00', 'ongoing'],
  ['12:00', 'ended'],
])('at %s an event from 11:00 to 12:00 is %s', (time, expected) => {
  expect(getEventPhase(createInterval('11:00', '12:00'), createInstant(time))).toBe(expected);
});

test.each([
  ['09:59', false],
  ['10:20', true],
  ['11:59', true],
  ['12:00', false],
])('at %s a call from 11:00 to 12:00 shows Join: %p', (time, expected) => {
  const event = createEvent('a', createInterval('11:00', '12:00'), {
    conferenceUrl: 'https://meet.google.com/abc',
  });
  expect(shouldShowJoin(event, createInstant(time))).toBe(expected);
});

test('an event without a call shows no Join', () => {
  expect(
    shouldShowJoin(createEvent('a', createInterval('11:00', '12:00')), createInstant('11:00')),
  ).toBe(false);
});
