import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { Schemas } from '@/lib/api/types';
import type { CalendarEvent, ClockTime, Item, PlainDate, Task } from '@/lib/model';
import { createPlanner, type Planner } from '@/lib/planner/createPlanner';

import { createFakeBackend, type FakeAccount, type FakeBackend } from '../fakeBackend';
import { openSqlJsDriver } from '../sqlJsDriver';
import { createInstant, TEST_DATE, TEST_TIME_ZONE } from './itemFactories';
import { createMemoryStorage } from './memoryStorage';
import { createVirtualClock } from './virtualClock';

type TestPlannerOptions = {
  now?: number;
  timeZone?: string;
  /** Another test planner's backend, to make this one a second phone. */
  backend?: FakeBackend;
};

export type TestPlanner = Awaited<ReturnType<typeof createTestPlanner>>;

/** The time of a remote event, from wall-clock times in `TEST_TIME_ZONE`. */
export function createRemoteTime(
  start: ClockTime,
  end: ClockTime,
  date: PlainDate = TEST_DATE,
): Schemas['EventTime'] {
  return {
    allDay: false,
    start: new Date(createInstant(start, date)).toISOString(),
    end: new Date(createInstant(end, date)).toISOString(),
    timezone: TEST_TIME_ZONE,
  };
}

/** The time of a remote all-day event. `end` is exclusive. */
export function createRemoteDates(start: PlainDate, end: PlainDate): Schemas['EventTime'] {
  return { allDay: true, start, end, timezone: '' };
}

/** A real planner on an in-memory database, a fake backend and a virtual clock (09:00 on `TEST_DATE`). */
export async function createTestPlanner(options: TestPlannerOptions = {}) {
  const clock = createVirtualClock(
    options.now ?? createInstant('09:00'),
    options.timeZone ?? TEST_TIME_ZONE,
  );
  const backend = options.backend ?? createFakeBackend(clock.getNow);
  const driver = await openSqlJsDriver();
  const secureStorage = createMemoryStorage();

  /** Another planner on the same database and storage, as after a restart of the app. */
  function relaunch(): Planner {
    const apiUrl = 'http://backend.test';
    return createPlanner({
      driver,
      apiUrl,
      secureStorage,
      clock,
      timers: clock,
      createId: randomUUID,
      adapter: backend.adapter,
    });
  }
  const planner = relaunch();

  /** Without a delay the fake backend answers in microtasks, which all run before this resolves. */
  async function waitUntilIdle(): Promise<void> {
    await yieldToEventLoop();
  }

  /** Connects the account and waits for its first sync. */
  async function connect({ email }: FakeAccount): Promise<void> {
    await planner.accounts.connect({ code: email, codeVerifier: 'verifier' });
    await waitUntilIdle();
  }

  async function listItems(): Promise<Item[]> {
    return (await planner.items.search({ text: '', limit: 10_000 })).items;
  }

  async function getItem<Found extends Item>(kind: Found['kind'], title: string): Promise<Found> {
    const matches = (await listItems()).filter(
      (item) => item.kind === kind && item.title === title,
    );
    if (matches.length !== 1)
      throw new Error(`Expected one ${kind} titled "${title}", found ${matches.length}`);
    return matches[0] as Found;
  }

  return {
    planner,
    backend,
    clock,
    driver,
    secureStorage,
    relaunch,
    connect,
    waitUntilIdle,
    listTitles: async () => (await listItems()).map((item) => item.title).sort(),
    getEvent: (title: string) => getItem<CalendarEvent>('event', title),
    getTask: (title: string) => getItem<Task>('task', title),
  };
}
