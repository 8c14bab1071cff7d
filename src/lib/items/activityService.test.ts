import {
  createConnectedPlanner,
  createPlannerWithTask,
} from '../../../dev/testing/connectedPlanner';
import { answerNextOperation } from '../../../dev/testing/syncSteps';
import { createRemoteTime } from '../../../dev/testing/testPlanner';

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

test('on a conflict the remote version wins', async () => {
  const { getTask } = await createConflict();

  expect((await getTask('Send quote')).notes).toBe('add freight');
});

test('a conflicted edit is reported to subscribers', async () => {
  const { onFailedEdit } = await createConflict();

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
});

test('a restored edit is removed from the activity', async () => {
  const { planner, entry, waitUntilIdle } = await createConflict();

  await planner.activity.restore(entry!.id);
  await waitUntilIdle();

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

/** The phone edited the task twice offline while it was deleted in Google. */
async function createEditsOfDeletedTask() {
  const fixture = await createPlannerWithTask();
  const { planner, backend, getTask } = fixture;
  planner.sync.setConnected(false);
  await planner.items.update(await getTask('Send quote'), { title: 'Send invoice' });
  await planner.items.update(await getTask('Send invoice'), { notes: 'by post' });
  backend.deleteItem('quote');
  await planner.sync.syncAll();
  return { ...fixture, entries: await planner.activity.list() };
}

test('the edits of an item deleted in Google become one entry', async () => {
  const { entries } = await createEditsOfDeletedTask();

  expect(entries).toMatchObject([{ status: 'conflicted', isItemGone: true }]);
});

test('the edits of an item deleted in Google are saved as one new item', async () => {
  const { planner, backend, work, entries } = await createEditsOfDeletedTask();

  await planner.activity.saveAsNew(entries[0]!.id);
  await planner.sync.syncAll();

  expect(backend.listItems(work.taskListId)).toMatchObject([
    { title: 'Send invoice', notes: 'by post', due: '2027-01-12' },
  ]);
});

test('a time block that is saved as new keeps the link that makes it private', async () => {
  const { planner, backend, work, getEvent, waitUntilIdle } = await createConnectedPlanner(
    (backend, work) => {
      backend.addTask(work.taskListId, { remoteId: 'clinic', title: 'Ring clinic' });
      backend.addEvent(work.calendarId, {
        remoteId: 'block',
        title: 'Ring clinic',
        time: createRemoteTime('10:00', '10:30'),
        linkedTaskRemoteId: 'clinic',
      });
    },
  );
  backend.deleteItem('block');
  await planner.items.update(await getEvent('Ring clinic'), { notes: 'ask for results' });
  await waitUntilIdle();

  await planner.activity.saveAsNew((await planner.activity.list())[0]!.id);
  await waitUntilIdle();

  expect(backend.listItems(work.calendarId)).toMatchObject([{ linkedTaskRemoteId: 'clinic' }]);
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

async function createRejectedTask() {
  const fixture = await createConnectedPlanner();
  answerNextOperation(fixture.backend, { status: 'rejected', reason: 'too_long' });
  await fixture.planner.items.create({
    kind: 'task',
    sourceId: fixture.work.taskListId,
    title: 'Essay',
    notes: 'Long text',
    due: null,
  });
  await fixture.waitUntilIdle();
  return fixture;
}

test('a rejected create leaves no item', async () => {
  const { listTitles } = await createRejectedTask();

  expect(await listTitles()).toEqual([]);
});

test('a rejected create keeps its text and its reason', async () => {
  const { planner } = await createRejectedTask();

  expect(await planner.activity.list()).toMatchObject([
    { status: 'rejected', reason: 'too_long', changes: { notes: 'Long text' } },
  ]);
});
