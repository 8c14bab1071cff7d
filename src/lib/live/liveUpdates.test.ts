import { createFakeSocket, type FakeSocket } from '../../../dev/testing/fakeSocket';
import { createRemoteTime, createTestPlanner } from '../../../dev/testing/testPlanner';
import { createVirtualClock } from '../../../dev/testing/virtualClock';
import { startLiveUpdates } from './liveUpdates';

async function createFixture({ isSignedIn = true } = {}) {
  const testPlanner = await createTestPlanner();
  const { planner, backend, connect, waitUntilIdle } = testPlanner;
  const work = backend.addAccount('work@example.com');
  if (isSignedIn) await connect(work);

  const sockets: FakeSocket[] = [];
  const timers = createVirtualClock(0, 'UTC');
  const stop = startLiveUpdates({
    planner,
    timers,
    openSocket(url) {
      const socket = createFakeSocket(url);
      sockets.push(socket);
      return socket;
    },
  });
  await waitUntilIdle();
  return { ...testPlanner, work, sockets, timers, stop, getSocket: () => sockets.at(-1)! };
}

afterEach(() => jest.restoreAllMocks());

describe('connecting', () => {
  test('the session token goes in the first message and not in the URL', async () => {
    const { planner, getSocket } = await createFixture();

    getSocket().emit('open');

    expect(getSocket().url).toBe('ws://backend.test/live');
    expect(getSocket().sentMessages).toEqual([{ sessionToken: await planner.session.getToken() }]);
  });

  test('the socket opens only after sign-in', async () => {
    const { sockets, connect, work } = await createFixture({ isSignedIn: false });
    expect(sockets).toHaveLength(0);

    await connect(work);

    expect(sockets).toHaveLength(1);
  });

  test('a change to an account keeps the socket', async () => {
    const { planner, work, sockets, waitUntilIdle } = await createFixture();

    await planner.accounts.rename(work.id, 'Office');
    await waitUntilIdle();

    expect(sockets).toMatchObject([{ isClosed: false }]);
  });

  test('signing out closes the socket', async () => {
    const { planner, sockets, waitUntilIdle } = await createFixture();

    await planner.accounts.signOut();
    await waitUntilIdle();

    expect(sockets).toMatchObject([{ isClosed: true }]);
  });

  test('stopping closes the socket', async () => {
    const { getSocket, stop } = await createFixture();

    stop();

    expect(getSocket().isClosed).toBe(true);
  });

  test('the close event that follows stopping schedules no reconnect', async () => {
    const { getSocket, timers, stop } = await createFixture();
    stop();

    getSocket().emit('close', { code: 1000 });

    expect(timers.listPendingDelays()).toEqual([]);
  });
});

describe('messages', () => {
  test('sources_changed syncs only the named sources', async () => {
    const { backend, work, getSocket, waitUntilIdle, listTitles } = await createFixture();
    backend.addEvent(work.calendarId, {
      title: 'Dentist',
      time: createRemoteTime('15:00', '16:00'),
    });
    backend.addTask(work.taskListId, { title: 'Pay rent' });
    getSocket().accept();

    getSocket().receive({
      type: 'sources_changed',
      accountId: work.id,
      sourceIds: [work.taskListId],
    });
    await waitUntilIdle();

    expect(await listTitles()).toEqual(['Pay rent']);
  });

  test('groups_changed syncs the groups', async () => {
    const { backend, planner, work, getSocket, waitUntilIdle } = await createFixture();
    const otherPhone = await createTestPlanner({ backend });
    await otherPhone.connect(work);
    await otherPhone.planner.groups.create({ name: 'Launch' });
    await waitUntilIdle();

    getSocket().receive({ type: 'groups_changed' });
    await waitUntilIdle();

    expect(await planner.groups.list()).toMatchObject([{ name: 'Launch' }]);
  });

  test.each(['<html>', 'null', '{"type":"from_a_later_version"}'])(
    '%s is ignored',
    async (data) => {
      const { backend, getSocket, waitUntilIdle } = await createFixture();
      const expectedCount = backend.listRequests('POST /sync').length;

      getSocket().emit('message', { data });
      await waitUntilIdle();

      expect(backend.listRequests('POST /sync')).toHaveLength(expectedCount);
      expect(getSocket().isClosed).toBe(false);
    },
  );
});

describe('reconnecting', () => {
  test('the delay doubles with each failure', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(0);
    const { getSocket, timers } = await createFixture();

    const actual = [1, 2, 3].map(() => {
      getSocket().emit('close', { code: 1006 });
      const [delayMs = 0] = timers.listPendingDelays();
      timers.advance(delayMs);
      return delayMs;
    });

    expect(actual).toEqual([2_000, 4_000, 8_000]);
  });

  test('an accepted connection resets the delay', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    const { getSocket, timers } = await createFixture();
    getSocket().emit('close', { code: 1006 });
    timers.advance(2_000);
    getSocket().accept();

    getSocket().emit('close', { code: 1012 });

    expect(timers.listPendingDelays()).toEqual([1_500]);
  });

  test('a change during the gap is synced after reconnecting', async () => {
    const { backend, work, getSocket, timers, waitUntilIdle, listTitles } = await createFixture();
    getSocket().accept();
    getSocket().emit('close', { code: 1012 });
    backend.addTask(work.taskListId, { title: 'Pay rent' });

    timers.advance(2_000);
    getSocket().accept();
    await waitUntilIdle();

    expect(await listTitles()).toEqual(['Pay rent']);
  });

  test('a socket that does not become ready is replaced', async () => {
    const { sockets, timers } = await createFixture();

    timers.advance(15_000);
    timers.advance(2_000);

    expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
  });

  test('an invalid session is not retried', async () => {
    const { backend, getSocket, timers, waitUntilIdle } = await createFixture();
    backend.switches.isSessionInvalid = true;

    getSocket().emit('close', { code: 4401 });
    await waitUntilIdle();

    expect(timers.listPendingDelays()).toEqual([]);
  });

  test('an invalid session marks its account for reauth', async () => {
    const { backend, planner, getSocket, waitUntilIdle } = await createFixture();
    backend.switches.isSessionInvalid = true;

    getSocket().emit('close', { code: 4401 });
    await waitUntilIdle();

    expect(await planner.accounts.list()).toMatchObject([{ status: 'needs_reauth' }]);
  });
});
