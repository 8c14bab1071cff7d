import {
  createConnectedPlanner,
  createPlannerWithTask,
} from '../../../dev/testing/connectedPlanner';

/** The phone renamed the task offline while its notes changed in Google. */
async function createConflict() {
  const fixture = await createPlannerWithTask();
  const { planner, backend, getTask } = fixture;
  const onFailedEdit = jest.fn();
  planner.sync.subscribeToFailedEdits(onFailedEdit);
  planner.sync.setConnected(false);
  await planner.items.update(await getTask('Send quote'), { title: 'Send revised quote' });
  backend.updateItem('quote', { notes: 'add freight' });
  backend.switches.forcesConflict = true;
  planner.sync.setConnected(true);
  await fixture.waitUntilIdle();
  backend.switches.forcesConflict = false;
  const [entry] = await planner.activity.list();
  return { ...fixture, entry, onFailedEdit };
}

test('on a conflict the remote version wins and the edit is reported', async () => {
  const { getTask, onFailedEdit } = await createConflict();

  expect((await getTask('Send quote')).notes).toBe('add freight');
  expect(onFailedEdit.mock.calls).toMatchObject([
    [{ status: 'conflicted', title: 'Send revised quote', isItemGone: false }],
  ]);
});

test('restoring an edit keeps the newer remote fields', async () => {
  const { planner, backend, entry, waitUntilIdle } = await createConflict();

  await planner.activity.restore(entry!.id);
  await waitUntilIdle();

  expect(backend.findItem('quote')).toMatchObject({
    title: 'Send revised quote',
    notes: 'add freight',
  });
  expect(await planner.activity.list()).toEqual([]);
});

test('dismissing an edit removes it', async () => {
  const { planner, entry } = await createConflict();

  await planner.activity.dismiss(entry!.id);

  expect(await planner.activity.list()).toEqual([]);
});

test('a pending operation cannot be dismissed', async () => {
  const { planner, getTask } = await createPlannerWithTask();
  planner.sync.setConnected(false);
  await planner.items.update(await getTask('Send quote'), { priority: 3 });

  await planner.activity.dismiss((await planner.activity.list())[0]!.id);

  expect(await planner.activity.countPending()).toBe(1);
});

test('restoring a conflicted delete deletes the item', async () => {
  const { planner, backend, getTask, waitUntilIdle } = await createPlannerWithTask();
  backend.switches.forcesConflict = true;
  await planner.items.delete(await getTask('Send quote'));
  await waitUntilIdle();
  backend.switches.forcesConflict = false;

  await planner.activity.restore((await planner.activity.list())[0]!.id);
  await waitUntilIdle();

  expect(backend.findItem('quote')).toBeUndefined();
});

test('the edits of an item deleted in Google are saved as one new item', async () => {
  const { planner, backend, work, getTask } = await createPlannerWithTask();
  planner.sync.setConnected(false);
  await planner.items.update(await getTask('Send quote'), { title: 'Send invoice' });
  await planner.items.update(await getTask('Send invoice'), { notes: 'by post' });
  backend.deleteItem('quote');
  await planner.sync.syncAll();
  const entries = await planner.activity.list();
  expect(entries).toMatchObject([{ status: 'conflicted', isItemGone: true }]);

  await planner.activity.saveAsNew(entries[0]!.id);
  await planner.sync.syncAll();

  expect(backend.listItems(work.taskListId)).toMatchObject([
    { title: 'Send invoice', notes: 'by post', due: '2027-01-12' },
  ]);
});

test('saving a form whose item was deleted meanwhile keeps the edit', async () => {
  const { planner, backend, getTask } = await createPlannerWithTask();
  const opened = await getTask('Send quote');
  backend.deleteItem('quote');
  await planner.sync.syncAll();

  await planner.items.update(opened, { title: 'Send invoice' });

  expect(await planner.activity.list()).toMatchObject([
    { status: 'conflicted', title: 'Send invoice', isItemGone: true },
  ]);
});

test('a rejected create keeps its text and its reason', async () => {
  const { planner, backend, work, listTitles, waitUntilIdle } = await createConnectedPlanner();
  backend.overrideOnce('POST /ops', ({ operations }) => ({
    results: [{ operationId: operations[0]!.id, status: 'rejected', reason: 'too_long' }],
  }));

  await planner.items.create({
    kind: 'task',
    sourceId: work.taskListId,
    title: 'Essay',
    notes: 'Long text',
    due: null,
  });
  await waitUntilIdle();

  expect(await listTitles()).toEqual([]);
  expect(await planner.activity.list()).toMatchObject([
    { status: 'rejected', reason: 'too_long', changes: { notes: 'Long text' } },
  ]);
});
