import fc from 'fast-check';

import { createDateRange, getDayBounds, MINUTE_MS } from '@/lib/date';
import type { Interval } from '@/lib/model';

import { createEvent, createTask } from '../../../dev/testing/itemFactories';
import { buildDayAgenda } from './dayAgenda';
import { findNearestFreeSlot } from './overlaps';
import { type DayPlan, planDay } from './plan';

fc.configureGlobal({ seed: 20270112, numRuns: 500 });

const dayArbitrary = fc.constantFrom(
  { date: '2027-01-12', timeZone: 'Asia/Kathmandu' },
  { date: '2027-03-14', timeZone: 'America/Chicago' },
  { date: '2027-11-07', timeZone: 'America/Chicago' },
  { date: '2027-04-04', timeZone: 'Australia/Sydney' },
);

const scheduleArbitrary = dayArbitrary.chain(({ date, timeZone }) => {
  const bounds = getDayBounds(date, timeZone);
  const stepMs = 5 * MINUTE_MS;
  const intervalArbitrary = fc
    .tuple(fc.integer({ min: -24, max: 300 }), fc.integer({ min: 1, max: 36 }))
    .map(([startStep, stepCount]) => ({
      start: bounds.start + startStep * stepMs,
      end: bounds.start + (startStep + stepCount) * stepMs,
    }));
  return fc.record({
    date: fc.constant(date),
    timeZone: fc.constant(timeZone),
    now: fc.integer({ min: bounds.start, max: bounds.end - 1 }),
    proposed: intervalArbitrary,
    eventIntervals: fc.array(intervalArbitrary, { maxLength: 12 }),
    taskInputs: fc.array(
      fc.record({
        priority: fc.constantFrom(0, 1, 2, 3),
        minutes: fc.constantFrom(15, 30, 45, 120),
      }),
      { maxLength: 12 },
    ),
  });
});

type Schedule = typeof scheduleArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function assertProperty(assertion: (schedule: Schedule) => void): void {
  fc.assert(fc.property(scheduleArbitrary, assertion));
}

function createEvents({ eventIntervals }: Schedule) {
  return eventIntervals.map((interval, index) =>
    createEvent(`event-${index}`, interval, { accountId: `account-${index % 3}` }),
  );
}

function planSchedule(schedule: Schedule): DayPlan {
  const { date, now, timeZone, taskInputs } = schedule;
  const tasks = taskInputs.map(({ priority }, index) =>
    createTask(`task-${index}`, { priority, due: date }),
  );
  const durationMinutesByTaskId = Object.fromEntries(
    taskInputs.map(({ minutes }, index) => [`task-${index}`, minutes]),
  );
  return planDay([...createEvents(schedule), ...tasks], { now, timeZone, durationMinutesByTaskId });
}

function findSlot(schedule: Schedule): Interval {
  const { date, now, timeZone, proposed } = schedule;
  const range = createDateRange(date, 2);
  const slot = findNearestFreeSlot(proposed, createEvents(schedule), { range, now, timeZone });
  if (!slot) throw new Error('Expected a slot: no generated event reaches the second daytime');
  return slot;
}

/** Compares every pair, independently of the code under test. */
function listIntersecting(interval: Interval, others: Interval[]): Interval[] {
  return others.filter(
    (other) => other !== interval && other.start < interval.end && interval.start < other.end,
  );
}

test('a plan never overlaps a timed event', () => {
  assertProperty((schedule) => {
    const { blocks } = planSchedule(schedule);
    expect(
      blocks.flatMap(({ interval }) => listIntersecting(interval, schedule.eventIntervals)),
    ).toEqual([]);
  });
});

test('a plan never overlaps itself', () => {
  assertProperty((schedule) => {
    const intervals = planSchedule(schedule).blocks.map(({ interval }) => interval);
    expect(intervals.flatMap((interval) => listIntersecting(interval, intervals))).toEqual([]);
  });
});

test('a plan never starts in the past', () => {
  assertProperty((schedule) => {
    expect(
      planSchedule(schedule).blocks.filter(({ interval }) => interval.start < schedule.now),
    ).toEqual([]);
  });
});

test('a plan keeps priority order in time', () => {
  assertProperty((schedule) => {
    const actual = planSchedule(schedule)
      .blocks.sort((a, b) => a.interval.start - b.interval.start)
      .map(({ task }) => task.priority);
    expect(actual).toEqual([...actual].sort((a, b) => b - a));
  });
});

test('a plan schedules or reports each task exactly once', () => {
  assertProperty((schedule) => {
    const { blocks, unscheduled } = planSchedule(schedule);
    const actual = [...blocks, ...unscheduled].map(({ task }) => task.id).sort();
    expect(actual).toEqual(schedule.taskInputs.map((_, index) => `task-${index}`).sort());
  });
});

test('a suggested slot is free in every account', () => {
  assertProperty((schedule) => {
    expect(listIntersecting(findSlot(schedule), schedule.eventIntervals)).toEqual([]);
  });
});

test('a suggested slot is never in the past', () => {
  assertProperty((schedule) => {
    expect(findSlot(schedule).start).toBeGreaterThanOrEqual(schedule.now);
  });
});

test('a suggested slot keeps the proposed duration', () => {
  assertProperty((schedule) => {
    const { start, end } = findSlot(schedule);
    expect(end - start).toBe(schedule.proposed.end - schedule.proposed.start);
  });
});

test("a day's overlap marks equal those of comparing every pair", () => {
  assertProperty((schedule) => {
    const { date, timeZone } = schedule;
    const { timedEvents } = buildDayAgenda(createEvents(schedule), date, { timeZone });
    const intervals = timedEvents.map(({ interval }) => interval);
    const expected = intervals.map((interval) => listIntersecting(interval, intervals).length > 0);
    expect(timedEvents.map(({ hasOverlap }) => hasOverlap)).toEqual(expected);
  });
});
