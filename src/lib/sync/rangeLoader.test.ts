import { createDateRange } from '@/lib/date';

import { createConnectedPlanner } from '../../../dev/testing/connectedPlanner';
import { TEST_TIME_ZONE } from '../../../dev/testing/itemFactories';
import { createRemoteTime } from '../../../dev/testing/testPlanner';

const DISTANT_DAY = createDateRange('2029-05-05', 1);

function createPlannerWithDistantEvent() {
  return createConnectedPlanner((backend, work) =>
    backend.addEvent(work.calendarId, {
      title: 'Reunion',
      time: createRemoteTime('10:00', '11:00', '2029-05-05'),
    }),
  );
}

test('the downloaded range is 60 days back and 365 ahead', async () => {
  const { planner } = await createConnectedPlanner();

  expect(await planner.sync.getDownloadedRange()).toEqual({
    startDate: '2026-11-13',
    endDate: '2028-01-12',
  });
});

test('loading a day downloads its neighbors too', async () => {
  const { planner } = await createPlannerWithDistantEvent();

  await planner.sync.loadRange(DISTANT_DAY, TEST_TIME_ZONE);

  expect(
    await planner.sync.isRangeDownloaded(createDateRange('2029-05-12', 1), TEST_TIME_ZONE),
  ).toBe(true);
});

test('a failed load reports that the day is not stored', async () => {
  const { planner, backend } = await createPlannerWithDistantEvent();
  backend.switches.hasNetworkError = true;

  expect(await planner.sync.loadRange(DISTANT_DAY, TEST_TIME_ZONE)).toBe(false);
});

test('loaded events, which no sync updates, are evicted on the next launch', async () => {
  const { planner, relaunch, listTitles } = await createPlannerWithDistantEvent();
  await planner.sync.loadRange(DISTANT_DAY, TEST_TIME_ZONE);
  expect(await listTitles()).toEqual(['Reunion']);

  await relaunch().sync.start();

  expect(await listTitles()).toEqual([]);
});
