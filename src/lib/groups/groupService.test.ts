import { ErrorResponse } from '../../../dev/fakeBackend';
import {
  createConnectedPlanner,
  createPlannerWithTask,
} from '../../../dev/testing/connectedPlanner';
import { TEST_TIME_ZONE } from '../../../dev/testing/itemFactories';
import { createTestPlanner } from '../../../dev/testing/testPlanner';

/** Two phones on one account, whose task is in the group "Launch". */
async function createTwoPhones() {
  const first = await createPlannerWithTask();
  const group = await first.planner.groups.create({ name: 'Launch' });
  await first.planner.items.setGroup([await first.getTask('Send quote')], group.id);
  await first.waitUntilIdle();
  const second = await createTestPlanner({ backend: first.backend });
  await second.connect(first.work);
  return { first, second, group };
}

test.each([
  ['  ', 'Enter a name'],
  ['x'.repeat(41), 'Use 40 characters or fewer (1 too many)'],
  [' LAUNCH ', 'You already have a group with this name'],
])('the name %j is refused', async (name, expected) => {
  const { planner } = await createConnectedPlanner();
  await planner.groups.create({ name: 'Launch' });

  await expect(planner.groups.create({ name })).rejects.toThrow(expected);
});

test('a group and its members return on another phone', async () => {
  const { second } = await createTwoPhones();

  const summaries = await second.planner.groups.listSummaries(
    second.clock.getNow(),
    TEST_TIME_ZONE,
  );

  expect(summaries).toMatchObject([{ group: { name: 'Launch' }, itemCount: 1, openTaskCount: 1 }]);
});

test('a rename, a color and archiving reach another phone', async () => {
  const { first, second, group } = await createTwoPhones();
  await first.planner.groups.update(group.id, {
    name: 'Release',
    color: '#1F7A7A',
    archived: true,
  });
  await first.waitUntilIdle();

  await second.planner.sync.syncGroups();

  expect(await second.planner.groups.list()).toMatchObject([
    { name: 'Release', color: '#1F7A7A', archived: true },
  ]);
});

test('an operation that assigns a new group waits for the backup of that group', async () => {
  const { planner, backend, clock, getTask, waitUntilIdle } = await createPlannerWithTask();
  backend.overrideOnce('PUT /groups', () => Promise.reject(new ErrorResponse(500, 'internal')));
  const group = await planner.groups.create({ name: 'Launch' });
  await planner.items.setGroup([await getTask('Send quote')], group.id);
  await waitUntilIdle();
  expect(backend.listRequests('POST /ops')).toEqual([]);

  clock.advance(2_000);
  await waitUntilIdle();

  expect(backend.findItem('quote')?.groupId).toBe(group.id);
});

test('deleting a group ungroups its items in Google and deletes none', async () => {
  const { first, group } = await createTwoPhones();

  await first.planner.groups.delete(group.id);
  await first.waitUntilIdle();

  expect(first.backend.findItem('quote')).toMatchObject({
    title: 'Send quote',
    groupId: undefined,
  });
});

test('a leftover tag of a deleted group reads as no group', async () => {
  const { first, second, group } = await createTwoPhones();
  await first.planner.groups.delete(group.id);
  await first.waitUntilIdle();

  await second.planner.sync.syncGroups();

  expect((await second.getTask('Send quote')).groupId).toBeNull();
});

test('an unknown group id is kept', async () => {
  const { getTask } = await createConnectedPlanner((backend, work) =>
    backend.addTask(work.taskListId, { title: 'Pack', groupId: 'unknown' }),
  );

  expect((await getTask('Pack')).groupId).toBe('unknown');
});

test('a deletion wins over a later rename on another phone', async () => {
  const { first, second, group } = await createTwoPhones();
  second.clock.advance(60_000);
  await second.planner.groups.update(group.id, { name: 'Release' });
  await second.waitUntilIdle();

  await first.planner.groups.delete(group.id);
  await first.waitUntilIdle();

  expect(first.backend.groups.get(group.id)?.deleted).toBe(true);
});

test('a restored group whose name is taken gets a number', async () => {
  const { first, second } = await createTwoPhones();
  await first.planner.groups.create({ name: 'Garden' });
  await first.waitUntilIdle();

  await second.planner.groups.create({ name: 'garden' });
  await second.waitUntilIdle();

  expect((await second.planner.groups.list()).map((group) => group.name)).toEqual([
    'garden',
    'Garden 2',
    'Launch',
  ]);
});

test('a new session backs up the groups of the expired one again', async () => {
  const { planner, backend, work, connect, waitUntilIdle } = await createConnectedPlanner();
  const group = await planner.groups.create({ name: 'Launch' });
  await waitUntilIdle();
  backend.switches.isSessionInvalid = true;
  backend.groups.clear();

  await connect(work);

  expect(backend.groups.get(group.id)?.name).toBe('Launch');
});

test('a rename that the server ignored is sent again with the next sync', async () => {
  const { planner, backend, waitUntilIdle } = await createConnectedPlanner();
  const group = await planner.groups.create({ name: 'Launch' });
  await waitUntilIdle();
  backend.overrideOnce('PUT /groups', () => Promise.resolve({ groups: [] }));
  await planner.groups.update(group.id, { name: 'Relaunch' });
  await waitUntilIdle();

  await planner.sync.syncAll();

  expect(backend.groups.get(group.id)?.name).toBe('Relaunch');
});
