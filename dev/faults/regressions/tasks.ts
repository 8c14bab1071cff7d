import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Task } from '@/lib/model';

import { buildTask } from '../../../e2e/support/googleItems';
import type { Stack } from '../stack';
import { connectUser, editItem, getItem } from './steps';

export function defineTaskRegressions(stack: Stack): void {
  test('a due date saved three times in Brisbane does not drift', async () => {
    const { user, phone } = await connectUser(
      stack,
      { tasks: [buildTask('Renew permit', null)] },
      'Australia/Brisbane',
    );

    for (let saveCount = 0; saveCount < 3; saveCount += 1) {
      await editItem(phone, 'Renew permit', { due: '2027-02-12' });
      assert.equal((await user.findTask('Renew permit'))?.due, '2027-02-12T00:00:00.000Z');
    }
  });

  test("editing a task's notes does not write its due date, which may have a time", async () => {
    const { user, phone } = await connectUser(stack, {
      tasks: [buildTask('Ring clinic', '2027-02-12')],
    });

    await editItem(phone, 'Ring clinic', { notes: 'ask for results', due: '2027-02-12' });

    assert.deepEqual(await user.listPatches(), [{ notes: 'ask for results' }]);
  });

  test('grouping a task whose notes have no room for the tag truncates nothing', async () => {
    const notes = 'x'.repeat(8185);
    const { user, phone, planner } = await connectUser(stack, {
      tasks: [{ ...buildTask('Essay'), notes }],
    });
    const group = await planner.groups.create({ name: 'Study' });

    await editItem(phone, 'Essay', { groupId: group.id });

    const { groupId, pendingOp } = await getItem(phone, 'Essay');
    assert.deepEqual({ groupId, pendingOp }, { groupId: group.id, pendingOp: 'none' });
    assert.equal((await user.findTask('Essay'))?.notes, notes);
  });

  test("notes past Google's limit are rejected and stay on the phone", async () => {
    const notes = 'x'.repeat(8205);
    const { phone, planner } = await connectUser(stack, { tasks: [buildTask('Essay')] });

    await editItem(phone, 'Essay', { notes });

    const [entry] = await planner.activity.list();
    assert.deepEqual([entry?.reason, entry?.changes], ['too_long', { notes }]);
  });

  test("a task completed and hidden in Google's app is completed", async () => {
    const { user, phone, planner } = await connectUser(stack, {
      tasks: [buildTask('File receipts')],
    });
    await user.updateTask('File receipts', { status: 'completed', hidden: true });

    await planner.sync.syncAll();

    assert.equal(((await getItem(phone, 'File receipts')) as Task).completed, true);
  });

  test("a task deleted in Google's app is removed", async () => {
    const { user, phone, planner } = await connectUser(stack, {
      tasks: [buildTask('File receipts'), buildTask('Return drill')],
    });
    await user.deleteTask('Return drill');

    await planner.sync.syncAll();

    assert.deepEqual(
      (await phone.listItems()).map(({ title }) => title),
      ['File receipts'],
    );
  });

  test("a repeating task's successor comes from Google only, and once", async () => {
    const { user, phone, planner } = await connectUser(stack, {
      tasks: [buildTask('Water ferns', '2027-01-12')],
    });
    await planner.items.setCompleted((await getItem(phone, 'Water ferns')) as Task, true);
    await phone.waitUntilIdle();
    await user.createTask(buildTask('Water ferns', '2027-01-19'));

    await planner.sync.syncAll();

    const tasks = (await phone.listItems()) as Task[];
    assert.deepEqual(await user.listPatches(), [{ status: 'completed' }]);
    assert.deepEqual(
      tasks.map(({ due }) => due),
      ['2027-01-12', '2027-01-19'],
    );
  });

  test('an assigned task is grouped without writing notes', async () => {
    const task = { ...buildTask('Check figures'), assignmentInfo: { surfaceType: 'DOCUMENT' } };
    const { user, phone, planner } = await connectUser(stack, { tasks: [task] });
    const group = await planner.groups.create({ name: 'Budget' });

    await editItem(phone, 'Check figures', { groupId: group.id });

    const { groupId, pendingOp, isAssigned } = (await getItem(phone, 'Check figures')) as Task;
    assert.deepEqual([groupId, pendingOp, isAssigned], [group.id, 'none', true]);
    assert.deepEqual(await user.listPatches(), []);
  });
}
