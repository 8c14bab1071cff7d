import {
  createConnectedPlanner,
  createPlannerWithTask,
} from '../../../dev/testing/connectedPlanner';
import { createUndatedTask } from '../../../dev/testing/syncSteps';
import { createTestPlanner } from '../../../dev/testing/testPlanner';

describe('connect', () => {
  async function connectThreeAccounts() {
    const { planner, backend, connect } = await createConnectedPlanner();
    await connect(backend.addAccount('personal@example.com'));
    await connect(backend.addAccount('family@example.com'));
    return planner.accounts.list();
  }

  test('an account is labelled Work or Personal, or by its address when that is taken', async () => {
    const accounts = await connectThreeAccounts();

    expect(accounts.map(({ label }) => label)).toEqual(['Work', 'Personal', 'family@example.com']);
  });

  test('an account gets the next unused color', async () => {
    const accounts = await connectThreeAccounts();

    expect(accounts.map(({ color }) => color)).toEqual(['#3B6FB6', '#96559F', '#1F7A7A']);
  });

  test('connecting an account twice keeps its label and color', async () => {
    const { planner, work, connect } = await createConnectedPlanner();
    await planner.accounts.rename(work.id, ' Studio ');
    await planner.accounts.setColor(work.id, '#85690F');

    await connect(work);

    expect(await planner.accounts.list()).toMatchObject([{ label: 'Studio', color: '#85690F' }]);
  });

  test('reconnecting with a different account changes nothing', async () => {
    const { planner, backend, work } = await createConnectedPlanner();
    const { email } = backend.addAccount('personal@example.com');

    const connection = planner.accounts.connect({
      code: email,
      codeVerifier: '',
      expectedAccountId: work.id,
    });

    await expect(connection).rejects.toMatchObject({ code: 'account_mismatch' });
    expect(await planner.accounts.list()).toHaveLength(1);
  });

  test('a session that survived an uninstall is revoked, not joined', async () => {
    const { backend, secureStorage, connect } = await createTestPlanner();
    await secureStorage.setItem('sessionToken', 'earlier-install');

    await connect(backend.addAccount('work@example.com'));

    expect(backend.listRequests('DELETE /session')).toHaveLength(1);
  });
});

test('an empty label is refused', async () => {
  const { planner, work } = await createConnectedPlanner();

  await expect(planner.accounts.rename(work.id, ' ')).rejects.toThrow('Enter a label');
});

describe('reauth', () => {
  test('only the revoked account needs it', async () => {
    const { planner, backend, work, connect } = await createConnectedPlanner();
    await connect(backend.addAccount('personal@example.com'));
    backend.switches.revokedAccountIds.add(work.id);

    await planner.sync.syncAll();

    expect(await planner.accounts.list()).toMatchObject([
      { status: 'needs_reauth' },
      { status: 'active' },
    ]);
  });

  test('queued edits are sent once after reconnecting', async () => {
    const { planner, backend, work, connect, getTask, waitUntilIdle } =
      await createPlannerWithTask();
    backend.switches.revokedAccountIds.add(work.id);
    await planner.items.update(await getTask('Send quote'), { title: 'Send invoice' });
    await createUndatedTask(planner, work.taskListId, 'Pack');
    await waitUntilIdle();
    backend.clearRequests();

    await connect(work);

    expect(backend.listRequests('POST /ops').flatMap(({ operations }) => operations)).toHaveLength(
      2,
    );
    expect(backend.listItems(work.taskListId)).toMatchObject([
      { title: 'Send invoice' },
      { title: 'Pack' },
    ]);
  });

  async function editWithExpiredSession() {
    const fixture = await createPlannerWithTask();
    fixture.backend.switches.isSessionInvalid = true;
    await fixture.planner.items.update(await fixture.getTask('Send quote'), {
      title: 'Send invoice',
    });
    await fixture.waitUntilIdle();
    return fixture;
  }

  test('an expired session marks its account', async () => {
    const { planner } = await editWithExpiredSession();

    expect(await planner.accounts.list()).toMatchObject([{ status: 'needs_reauth' }]);
  });

  test('an expired session keeps the edited item and its pending operation', async () => {
    const { planner, listTitles } = await editWithExpiredSession();

    expect(await listTitles()).toEqual(['Send invoice']);
    expect(await planner.activity.countPending()).toBe(1);
  });
});

describe('source visibility', () => {
  async function syncEditOfHiddenList() {
    const fixture = await createPlannerWithTask();
    const { planner, work, getTask } = fixture;
    planner.sync.setConnected(false);
    await planner.items.update(await getTask('Send quote'), { title: 'Send invoice' });
    await planner.accounts.setSourceVisible(work.taskListId, false);
    await planner.sync.syncAll();
    return fixture;
  }

  test('a hidden list is not pulled, even after its edit was sent', async () => {
    const { backend, work } = await syncEditOfHiddenList();

    expect(backend.listRequests('POST /sync')).toMatchObject([
      { sources: [{ id: work.calendarId }] },
    ]);
  });

  test("a hidden list's pending operations are still sent", async () => {
    const { backend } = await syncEditOfHiddenList();

    expect(backend.findItem('quote')?.title).toBe('Send invoice');
  });

  test('showing a list syncs it', async () => {
    const { planner, backend, work, listTitles, waitUntilIdle } = await createConnectedPlanner();
    const sourceId = backend.addSource(work.id, { kind: 'tasklist', isVisibleByDefault: false });
    backend.addTask(sourceId, { title: 'Pack' });
    await planner.sync.syncAll();
    expect(await listTitles()).toEqual([]);

    await planner.accounts.setSourceVisible(sourceId, true);
    await waitUntilIdle();

    expect(await listTitles()).toEqual(['Pack']);
  });
});

describe('disconnect', () => {
  test("removes the account's items here and not in Google", async () => {
    const { planner, backend, work, listTitles, waitUntilIdle } = await createPlannerWithTask();

    await planner.accounts.disconnect(work.id);
    await waitUntilIdle();

    expect(await listTitles()).toEqual([]);
    expect(backend.findItem('quote')).toBeDefined();
  });

  test('reaches the server once after an offline restart', async () => {
    const { planner, backend, work, relaunch, waitUntilIdle } = await createConnectedPlanner();
    backend.switches.hasNetworkError = true;
    await planner.accounts.disconnect(work.id);
    await waitUntilIdle();
    backend.switches.hasNetworkError = false;
    backend.clearRequests();
    const relaunched = relaunch();

    await relaunched.sync.start();
    await relaunched.sync.syncAll();

    expect(backend.listRequests('DELETE /accounts/{accountId}')).toHaveLength(1);
  });
});

describe('sign out', () => {
  test('clears the secure storage once the server has revoked the session', async () => {
    const { planner, backend, clock, secureStorage, waitUntilIdle } =
      await createConnectedPlanner();
    backend.switches.hasNetworkError = true;
    await planner.accounts.signOut();
    await waitUntilIdle();
    backend.switches.hasNetworkError = false;

    clock.advance(2_000);
    await waitUntilIdle();

    expect(backend.listRequests('DELETE /session')).toHaveLength(2);
    expect(secureStorage.values.size).toBe(0);
  });

  test('leaves every table empty, even when a sync answers afterwards', async () => {
    const { planner, backend, driver } = await createPlannerWithTask();
    await planner.groups.create({ name: 'Launch' });
    await planner.settings.update({ briefEnabled: false });
    backend.updateItem('quote', { title: 'Send invoice' });
    backend.overrideOnce('POST /sync', async (_, respond) => {
      await planner.accounts.signOut();
      return respond();
    });

    await planner.sync.syncAll();

    const tables = ['accounts', 'sources', 'items', 'operations', 'groups', 'settings', 'drafts'];
    expect(
      await driver.execute(
        tables.map((table) => `select '${table}' from ${table}`).join(' union '),
        [],
      ),
    ).toEqual([]);
  });
});
