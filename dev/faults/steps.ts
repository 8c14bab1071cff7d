import fc from 'fast-check';

import { NETWORK_FAULT_TYPES } from './network';

const STEP_COUNT = 24;

const phoneIndex = fc.constantFrom(0, 1);
const itemIndex = fc.nat(99);
const kind = fc.constantFrom('task', 'event');
const contentFields = ['title', 'notes', 'date', 'completed'] as const;

function defineAction<const Type extends string, Shape extends object>(
  type: Type,
  weight: number,
  shape: { [Key in keyof Shape]: fc.Arbitrary<Shape[Key]> },
) {
  return { weight, arbitrary: fc.record(shape).map((fields) => ({ type, ...(fields as Shape) })) };
}

const action = fc.oneof(
  defineAction('createOnPhone', 12, { phoneIndex, kind }),
  defineAction('editOnPhone', 22, {
    phoneIndex,
    itemIndex,
    field: fc.constantFrom(...contentFields, 'title', 'priority', 'groupId'),
    /** The form was opened at the phone's previous edit, so its base may be outdated. */
    hasOldBase: fc.constantFrom(false, false, true),
  }),
  defineAction('deleteOnPhone', 4, { phoneIndex, itemIndex }),
  defineAction('restoreEdit', 2, { phoneIndex }),
  defineAction('createInGoogle', 2, { kind }),
  defineAction('editInGoogle', 8, { itemIndex, field: fc.constantFrom(...contentFields) }),
  defineAction('deleteInGoogle', 3, { itemIndex }),
  defineAction('refresh', 8, { phoneIndex }),
  defineAction('advanceClock', 6, { seconds: fc.constantFrom(2, 30, 300) }),
  defineAction('setOnline', 6, { phoneIndex, isOnline: fc.boolean() }),
  defineAction('failNetwork', 12, {
    phoneIndex,
    faultType: fc.constantFrom(...NETWORK_FAULT_TYPES),
    path: fc.constantFrom('/ops', '/ops', '/ops', '/sync', '/groups'),
  }),
  defineAction('failGoogle', 9, {
    // Status 0 drops the connection.
    status: fc.constantFrom(0, 401, 429, 500, 503),
    method: fc.constantFrom('GET', 'POST', 'PATCH', 'DELETE'),
    path: fc.constantFrom('/events', '/tasks/v1'),
    count: fc.constantFrom(1, 1, 3),
    isAfterWrite: fc.boolean(),
  }),
  defineAction('expireSyncTokens', 2, {}),
  defineAction('expireAccessTokens', 1, {}),
  defineAction('revokeAccess', 1, {}),
  defineAction('reconnect', 3, { phoneIndex }),
  defineAction('restartApp', 4, { phoneIndex }),
  defineAction('restartServer', 2, {}),
);

const schedule = fc.record({
  googleSettings: fc.record({
    latencyMs: fc.constantFrom(0, 5, 15),
    pageSize: fc.constantFrom(0, 0, 2),
    emptyPages: fc.constantFrom(false, false, true),
  }),
  steps: fc.array(
    // A null `pauseMs` lets both phones finish; a number starts the next step amid their requests.
    fc.record({ action, pauseMs: fc.constantFrom(null, null, 0, 5, 20) }),
    { minLength: STEP_COUNT, maxLength: STEP_COUNT },
  ),
});

type ValueOf<Generator> = Generator extends fc.Arbitrary<infer Value> ? Value : never;

export type Action = ValueOf<typeof action>;
export type ActionOf<Type extends Action['type']> = Extract<Action, { type: Type }>;
export type Schedule = ValueOf<typeof schedule>;

/** One seed always gives the same steps. How their requests interleave is up to the machine. */
export function generateSchedule(seed: number): Schedule {
  return fc.sample(schedule, { seed, numRuns: 1 })[0] as Schedule;
}
