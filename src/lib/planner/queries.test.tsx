import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { createDateRange } from '@/lib/date';

import { TEST_DATE, TEST_TIME_ZONE } from '../../../dev/testing/itemFactories';
import { createRemoteTime, createTestPlanner } from '../../../dev/testing/testPlanner';
import { PlannerProvider, useAccounts, useItemsInRange, useRangeDownload } from '.';

async function createFixture() {
  const fixture = await createTestPlanner();
  const work = fixture.backend.addAccount('work@example.com');
  fixture.backend.addTask(work.taskListId, { title: 'Send quote', due: TEST_DATE });
  fixture.backend.addEvent(work.calendarId, {
    title: 'Reunion',
    time: createRemoteTime('10:00', '11:00', '2029-05-05'),
  });
  await fixture.connect(work);

  function wrapper({ children }: { children: ReactNode }) {
    return <PlannerProvider planner={fixture.planner}>{children}</PlannerProvider>;
  }
  return { ...fixture, wrapper };
}

function useDay(date: string) {
  return useItemsInRange(createDateRange(date, 1), TEST_TIME_ZONE).data;
}

function useDistantDay() {
  const { status } = useRangeDownload(createDateRange('2029-05-05', 1), TEST_TIME_ZONE);
  return { status, titles: useDay('2029-05-05')?.events.map((event) => event.title) };
}

test('a query shows an edit after its commit', async () => {
  const { planner, wrapper, getTask } = await createFixture();
  const { result } = renderHook(() => useDay(TEST_DATE), { wrapper });
  await waitFor(() => expect(result.current?.tasks).toHaveLength(1));

  await act(async () =>
    planner.items.update(await getTask('Send quote'), { title: 'Send invoice' }),
  );

  await waitFor(() =>
    expect(result.current?.tasks[0]).toMatchObject({ title: 'Send invoice', pendingOp: 'none' }),
  );
});

test('a commit does not refetch a query of another topic', async () => {
  const { planner, wrapper } = await createFixture();
  const { result } = renderHook(() => useAccounts().data, { wrapper });
  await waitFor(() => expect(result.current).toHaveLength(1));
  const listAccounts = jest.spyOn(planner.accounts, 'list');

  await act(() => planner.settings.update({ briefEnabled: false }));

  expect(listAccounts).not.toHaveBeenCalled();
});

test('the previous day stays on screen until the next has loaded', async () => {
  const { wrapper } = await createFixture();
  const { result, rerender } = renderHook(useDay, { wrapper, initialProps: TEST_DATE });
  await waitFor(() => expect(result.current).toBeDefined());

  rerender('2027-01-13');

  expect(result.current?.range.startDate).toBe(TEST_DATE);
  await waitFor(() => expect(result.current?.range.startDate).toBe('2027-01-13'));
});

test('a day outside the window loads when it is opened', async () => {
  const { wrapper } = await createFixture();

  const { result } = renderHook(useDistantDay, { wrapper });

  await waitFor(() =>
    expect(result.current).toEqual({ status: 'downloaded', titles: ['Reunion'] }),
  );
});

test('a day outside the window is unavailable offline', async () => {
  const { planner, wrapper } = await createFixture();
  planner.sync.setConnected(false);

  const { result } = renderHook(useDistantDay, { wrapper });

  await waitFor(() => expect(result.current).toEqual({ status: 'unavailable', titles: [] }));
});
