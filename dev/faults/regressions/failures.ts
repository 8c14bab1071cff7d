import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE_MS } from '@/lib/date';

import { buildEvent, buildTask } from '../../../e2e/support/googleItems';
import type { Phone } from '../phone';
import type { Stack } from '../stack';
import { connectUser, editItem, getItem } from './steps';

async function listAccountStatuses({ planner }: Phone): Promise<string[]> {
  return (await planner.accounts.list()).map(({ status }) => status);
}

export function defineFailureRegressions(stack: Stack): void {
  test('a task whose response is lost exists once, with its notes', async () => {
    const { user, phone, planner } = await connectUser(stack, {});
    const list = (await planner.accounts.listSources()).find(({ kind }) => kind === 'tasklist');
    phone.network.faults.push({ type: 'lostResponse', path: '/ops' });
    await planner.items.create({
      kind: 'task',
      sourceId: list?.id ?? '',
      title: 'Order toner',
      notes: 'black',
      due: null,
    });
    await phone.waitUntilIdle();

    await planner.sync.syncAll();

    assert.deepEqual(
      (await user.listTasks()).map(({ notes }) => notes),
      ['black'],
    );
    assert.equal((await getItem(phone, 'Order toner')).pendingOp, 'none');
  });

  test('a restored offline rename keeps the notes that changed in Google', async () => {
    const { user, phone, planner } = await connectUser(stack, { tasks: [buildTask('Send quote')] });
    phone.setOnline(false);
    await editItem(phone, 'Send quote', { title: 'Send revised quote' });
    await user.updateTask('Send quote', { notes: 'add freight' });
    phone.setOnline(true);
    await phone.waitUntilIdle();
    const [entry] = await planner.activity.list();
    assert.equal(entry?.status, 'conflicted');

    await planner.activity.restore(entry.id);
    await phone.waitUntilIdle();

    assert.equal((await user.findTask('Send revised quote'))?.notes, 'add freight');
  });

  /** The first of two accounts lost its access, and then had two tasks edited. */
  async function editRevokedAccount() {
    const { user, phone, planner } = await connectUser(stack, {
      isWork: true,
      tasks: [buildTask('First'), buildTask('Second')],
    });
    await phone.connect((await stack.google.createUser()).email);
    await phone.waitUntilIdle();
    await user.revokeAccess();
    await editItem(phone, 'First', { notes: 'one' });
    await editItem(phone, 'Second', { notes: 'two' });
    await planner.sync.syncAll();
    return { user, phone };
  }

  test('only the revoked account needs reauth', async () => {
    const { phone } = await editRevokedAccount();

    assert.deepEqual(await listAccountStatuses(phone), ['needs_reauth', 'active']);
  });

  test('a revoked account sends its queued edits once after reconnecting', async () => {
    const { user, phone } = await editRevokedAccount();

    await phone.connect(user.email);
    await phone.waitUntilIdle();

    assert.deepEqual(await listAccountStatuses(phone), ['active', 'active']);
    assert.deepEqual(
      new Set(await user.listPatches()),
      new Set([{ notes: 'one' }, { notes: 'two' }]),
    );
  });

  test('a forbidden edit is rejected without reauth', async () => {
    const { phone, planner } = await connectUser(stack, {
      otherCalendars: [
        {
          entry: { summary: 'Club fixtures', accessRole: 'reader' },
          events: [buildEvent('Match', '15:00', '17:00')],
        },
      ],
    });

    await editItem(phone, 'Match', { title: 'Final' });

    assert.deepEqual(
      (await planner.activity.list()).map(({ reason }) => reason),
      ['forbidden'],
    );
    assert.deepEqual(await listAccountStatuses(phone), ['active']);
  });

  test('an edit that Google rate-limits with 403 is retried without reauth', async () => {
    const { user, phone, planner } = await connectUser(stack, {
      events: [buildEvent('Own', '09:00', '10:00')],
    });
    // The server's own three attempts fail, so that the phone has to retry.
    await user.addFault({ status: 403, reason: 'rateLimitExceeded', method: 'PATCH', count: 3 });
    await editItem(phone, 'Own', { title: 'Renamed' });
    assert.equal(await planner.activity.countPending(), 1);

    phone.clock.advance(MINUTE_MS);
    await phone.waitUntilIdle();

    assert.ok(await user.findEvent('Renamed'));
    assert.deepEqual(await listAccountStatuses(phone), ['active']);
  });
}
