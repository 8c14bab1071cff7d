import type { Item } from '@/lib/model';

import {
  createEvent,
  createInstant,
  createInterval,
  TEST_DATE,
  TEST_TIME_ZONE,
} from '../../../dev/testing/itemFactories';
import { buildDayAgenda } from './dayAgenda';
import { findEventOverlaps, findNearestFreeSlot, findOverlaps } from './overlaps';

function listOverlappingIds(items: Item[]): string[] {
  const { timedEvents } = buildDayAgenda(items, TEST_DATE, { timeZone: TEST_TIME_ZONE });
  return timedEvents.filter(({ hasOverlap }) => hasOverlap).map(({ item }) => item.id);
}

describe("a day's overlaps", () => {
  test('a long event overlaps each event inside it', () => {
    const actual = listOverlappingIds([
      createEvent('long', createInterval('09:00', '13:00')),
      createEvent('a', createInterval('09:30', '10:00')),
      createEvent('b', createInterval('12:00', '12:30')),
      createEvent('later', createInterval('14:00', '15:00')),
    ]);
    expect(actual).toEqual(['long', 'a', 'b']);
  });

  test.each([
    ['only touches', createEvent('b', createInterval('10:00', '11:00'))],
    ['is marked free', createEvent('b', createInterval('09:00', '10:00'), { isFree: true })],
    ['has zero length', createEvent('b', createInterval('09:30', '09:30'))],
  ])('an event that %s is no overlap', (_, event) => {
    expect(listOverlappingIds([createEvent('a', createInterval('09:00', '10:00')), event])).toEqual(
      [],
    );
  });
});

describe("one event's overlaps", () => {
  const interval = createInterval('15:00', '16:00');
  const other = createEvent('other', interval, { accountId: 'personal' });

  test('the other event is named with its account, and copies of the event are not', () => {
    const event = createEvent('a', interval);
    const copy = createEvent('copy', interval, { iCalUID: event.iCalUID });
    expect(findEventOverlaps(event, [event, copy, other])).toEqual([
      { item: other, accountIds: ['personal'] },
    ]);
  });

  test('an event that is marked free has none', () => {
    expect(findEventOverlaps(createEvent('a', interval, { isFree: true }), [other])).toEqual([]);
  });

  test('a proposed time overlaps the events that it intersects', () => {
    const later = createEvent('later', createInterval('16:00', '17:00'));
    expect(findOverlaps(createInterval('15:30', '16:00'), [later, other])).toMatchObject([
      { item: other },
    ]);
  });
});

describe('findNearestFreeSlot', () => {
  const options = {
    range: { startDate: TEST_DATE, endDate: '2027-01-14' },
    now: createInstant('07:00'),
    timeZone: TEST_TIME_ZONE,
  };
  const proposed = createInterval('15:00', '16:00');

  test('of two equally near slots the later is offered', () => {
    expect(findNearestFreeSlot(proposed, [createEvent('a', proposed)], options)).toEqual(
      createInterval('16:00', '17:00'),
    );
  });

  test('an earlier slot is offered when another account is busy later', () => {
    const items = [
      createEvent('a', proposed),
      createEvent('b', createInterval('16:00', '18:00'), { accountId: 'personal' }),
    ];
    expect(findNearestFreeSlot(proposed, items, options)).toEqual(createInterval('14:00', '15:00'));
  });

  test('a slot in the past is not offered', () => {
    const items = [createEvent('a', createInterval('15:00', '17:50'))];
    const actual = findNearestFreeSlot(proposed, items, {
      ...options,
      now: createInstant('14:10'),
    });
    expect(actual).toEqual(createInterval('18:00', '19:00'));
  });

  test('the current time of the edited event is available', () => {
    const excludedEvent = createEvent('edited', createInterval('16:00', '17:00'));
    const actual = findNearestFreeSlot(proposed, [createEvent('a', proposed), excludedEvent], {
      ...options,
      excludedEvent,
    });
    expect(actual).toEqual(createInterval('16:00', '17:00'));
  });

  test('a full day offers the next morning instead of the night', () => {
    const items = [createEvent('a', createInterval('08:00', '20:00'))];
    expect(findNearestFreeSlot(proposed, items, options)).toEqual(
      createInterval('08:00', '09:00', '2027-01-13'),
    );
  });

  test('an evening proposal is offered an evening slot', () => {
    const evening = createInterval('21:00', '22:00');
    expect(findNearestFreeSlot(evening, [createEvent('a', evening)], options)).toEqual(
      createInterval('22:00', '23:00'),
    );
  });

  test('a full range has no slot', () => {
    const event = createEvent('a', {
      start: createInstant('00:00'),
      end: createInstant('00:00', '2027-01-14'),
    });
    expect(findNearestFreeSlot(proposed, [event], options)).toBeNull();
  });
});
