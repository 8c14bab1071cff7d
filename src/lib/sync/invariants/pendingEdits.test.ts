import { createPlannerWithTask } from '../../../../dev/testing/connectedPlanner';
import { answerNextOperation, answerNextSync } from '../../../../dev/testing/syncSteps';

describe('1: an edit and its operation commit together', () => {
  test('an edit whose operation cannot be stored leaves the item unchanged', async () => {
    const { planner, driver, getTask, listTitles } = await createPlannerWithTask();
    await driver.execute(
      "create trigger fail before insert on items begin select raise(abort, 'disk full'); end",
      [],
    );

    await expect(
      planner.items.update(await getTask('Send quote'), { title: 'Lost' }),
    ).rejects.toThrow();

    expect(await listTitles()).toEqual(['Send quote']);
    expect(await planner.activity.list()).toEqual([]);
  });

  test('an offline edit is sent after a restart', async () => {
    const { planner, backend, relaunch, getTask } = await createPlannerWithTask();
    planner.sync.setConnected(false);
    await planner.items.update(await getTask('Send quote'), { title: 'Send invoice' });

    await relaunch().sync.start();

    expect(backend.findItem('quote')?.title).toBe('Send invoice');
  });
});

describe('2: pending operations apply on top of the last remote version', () => {
  test('a pull hides no pending edit', async () => {
    const { planner, backend, getTask } = await createPlannerWithTask();
    answerNextOperation(backend, { status: 'retry' });
    await planner.items.update(await getTask('Send quote'), { title: 'Send invoice' });
    backend.updateItem('quote', { notes: 'add freight' });

    await planner.sync.syncAll();

    expect(await getTask('Send invoice')).toMatchObject({
      notes: 'add freight',
      pendingOp: 'update',
    });
  });

  test('a rejected edit falls back to the remote version', async () => {
    const { planner, backend, getTask, listTitles, waitUntilIdle } = await createPlannerWithTask();
    answerNextOperation(backend, { status: 'rejected', reason: 'forbidden' });

    await planner.items.update(await getTask('Send quote'), { title: 'Send invoice' });
    await waitUntilIdle();

    expect(await listTitles()).toEqual(['Send quote']);
  });

  test('an item deleted in Google is removed when its pending edit is rejected', async () => {
    const { planner, backend, clock, getTask, listTitles, waitUntilIdle } =
      await createPlannerWithTask();
    answerNextOperation(backend, { status: 'retry' });
    await planner.items.update(await getTask('Send quote'), { title: 'Send invoice' });
    backend.deleteItem('quote');
    await planner.sync.syncAll();
    answerNextOperation(backend, { status: 'rejected', reason: 'invalid' });

    clock.advance(2_000);
    await waitUntilIdle();

    expect(await listTitles()).toEqual([]);
  });

  test('the focus survives a full resync', async () => {
    const { planner, backend, work, getTask } = await createPlannerWithTask();
    await planner.items.setFocus((await getTask('Send quote')).id, '2027-01-12');
    backend.updateItem('quote', { notes: 'add freight' });
    answerNextSync(backend, work.taskListId, { startsFullSync: true, endsFullSync: true });

    await planner.sync.syncAll();

    expect((await getTask('Send quote')).focusDate).toBe('2027-01-12');
  });
});

describe('3: a sent operation never changes', () => {
  async function editAfterFailedRequest() {
    const { planner, backend, getTask, waitUntilIdle } = await createPlannerWithTask();
    backend.switches.hasNetworkError = true;
    await planner.items.update(await getTask('Send quote'), { title: 'Second' });
    await waitUntilIdle();
    backend.switches.hasNetworkError = false;
    await planner.items.update(await getTask('Second'), { title: 'Third' });
    await waitUntilIdle();
    return backend.listRequests('POST /ops');
  }

  test('a failed request is repeated unchanged after a later edit', async () => {
    const [failedRequest, repeatedRequest] = await editAfterFailedRequest();

    expect(repeatedRequest).toEqual(failedRequest);
  });

  test('a later edit queues behind the one that was sent', async () => {
    const [, , laterRequest] = await editAfterFailedRequest();

    expect(laterRequest?.operations).toMatchObject([
      { changes: { title: 'Third' }, base: { title: 'Second' } },
    ]);
  });

  test('the base is the version on screen when the form opened', async () => {
    const { planner, backend, getTask, waitUntilIdle } = await createPlannerWithTask();
    const opened = await getTask('Send quote');
    backend.updateItem('quote', { notes: 'add freight' });
    await planner.sync.syncAll();

    await planner.items.update(opened, { title: 'Send invoice' });
    await waitUntilIdle();

    expect(backend.listRequests('POST /ops')[0]?.operations).toMatchObject([
      { etag: opened.etag, base: { notes: '' } },
    ]);
  });

  test('an edit does not claim a remote version that a pending edit covered', async () => {
    const { planner, backend, getTask } = await createPlannerWithTask();
    const seen = await getTask('Send quote');
    answerNextOperation(backend, { status: 'retry' });
    await planner.items.update(seen, { title: 'Mine' });
    backend.updateItem('quote', { title: 'Theirs' });

    await planner.sync.syncAll();

    expect((await getTask('Mine')).etag).toBe(seen.etag);
  });
});
