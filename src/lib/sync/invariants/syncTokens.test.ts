import type { Schemas } from '@/lib/api/types';

import { createNetworkError } from '../../../../dev/fakeBackend';
import {
  createConnectedPlanner,
  createPlannerWithTask,
} from '../../../../dev/testing/connectedPlanner';
import { answerNextSync } from '../../../../dev/testing/syncSteps';
import { createRemoteTime, createTestPlanner } from '../../../../dev/testing/testPlanner';

describe('6: a token advances with its page', () => {
  test('a page that cannot be stored is requested again', async () => {
    const { planner, backend, driver, work, listTitles } = await createConnectedPlanner();
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    backend.addTask(work.taskListId, { title: 'Send quote' });
    await driver.execute(
      "create trigger fail before insert on items begin select raise(abort, 'disk full'); end",
      [],
    );
    await planner.sync.syncAll();
    await driver.execute('drop trigger fail', []);

    await planner.sync.syncAll();

    expect(await listTitles()).toEqual(['Send quote']);
  });

  test('an unfinished full resync removes nothing', async () => {
    const { planner, backend, work, listTitles } = await createPlannerWithTask();
    answerNextSync(backend, work.taskListId, { startsFullSync: true, hasMore: true });
    backend.overrideOnce('POST /sync', () => Promise.reject(createNetworkError()));

    await planner.sync.syncAll();

    expect(await listTitles()).toEqual(['Send quote']);
  });

  test('a full resync keeps an unchanged item that an earlier page held', async () => {
    const { planner, backend, work, listTitles } = await createPlannerWithTask();
    const tasks = backend.listItems(work.taskListId) as Schemas['RemoteTask'][];
    answerNextSync(backend, work.taskListId, { startsFullSync: true, hasMore: true, tasks });
    answerNextSync(backend, work.taskListId, { endsFullSync: true });

    await planner.sync.syncAll();

    expect(await listTitles()).toEqual(['Send quote']);
  });

  test('a full resync removes absent events only inside its range or in a group', async () => {
    const { planner, backend, work, listTitles } = await createConnectedPlanner((backend, work) => {
      const earlier = createRemoteTime('10:00', '11:00', '2026-12-01');
      backend.addEvent(work.calendarId, {
        title: 'Inside',
        time: createRemoteTime('10:00', '11:00'),
      });
      backend.addEvent(work.calendarId, { title: 'Outside', time: earlier });
      backend.addEvent(work.calendarId, { title: 'Grouped', time: earlier, groupId: 'group' });
    });
    answerNextSync(backend, work.calendarId, {
      startsFullSync: true,
      endsFullSync: true,
      listedRange: { start: '2027-01-01', end: '2028-01-01' },
    });

    await planner.sync.syncAll();

    expect(await listTitles()).toEqual(['Outside']);
  });

  test('the first page is stored before the next is requested', async () => {
    const { backend, connect, listTitles } = await createTestPlanner();
    const work = backend.addAccount('work@example.com');
    backend.addEvent(work.calendarId, { title: 'Today', time: createRemoteTime('10:00', '11:00') });
    answerNextSync(backend, work.calendarId, { hasMore: true, endsFullSync: false });
    backend.overrideOnce('POST /sync', () => new Promise(() => undefined));

    await connect(work);

    expect(await listTitles()).toEqual(['Today']);
  });
});
