import { screen } from '@testing-library/react-native';

import type { PlainDate } from '@/lib/model';

import {
  createConnectedPlanner,
  createPlannerWithTask,
} from '../../../dev/testing/connectedPlanner';
import { createInterval, TEST_DATE, TEST_TIME_ZONE } from '../../../dev/testing/itemFactories';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/screenSteps';
import { createRemoteTime } from '../../../dev/testing/testPlanner';

const OPTIONS = { route: '/plan' };
const CONFIRM_LABEL = 'Add 1 block to my calendar';

test('adjusting the plan writes nothing', async () => {
  const fixture = await createPlannerWithTask();
  await renderApp(fixture, OPTIONS);
  await pressControl('Length of Send quote: 30 min');

  await pressControl('45 min', 'radio');

  expect(await fixture.listTitles()).toEqual(['Send quote']);
});

test('a confirmed block has the chosen length and is linked to its task', async () => {
  const fixture = await createPlannerWithTask();
  await renderApp(fixture, OPTIONS);
  await pressControl('Length of Send quote: 30 min');
  await pressControl('45 min', 'radio');

  await pressControl(CONFIRM_LABEL);

  expect(await fixture.getEvent('Send quote')).toMatchObject({
    time: createInterval('09:00', '09:45'),
    linkedTaskId: (await fixture.getTask('Send quote')).id,
  });
});

test('removing the only task leaves nothing to confirm', async () => {
  await renderApp(await createPlannerWithTask(), OPTIONS);

  await pressControl('Remove Send quote from the plan');

  expect(screen.queryByRole('button', { name: CONFIRM_LABEL })).toBeNull();
});

test('a removed task can be put back', async () => {
  await renderApp(await createPlannerWithTask(), OPTIONS);
  await pressControl('Remove Send quote from the plan');

  await pressControl('Put back');

  expect(screen.getByRole('button', { name: CONFIRM_LABEL })).toBeOnTheScreen();
});

test('when nothing fits, confirming moves the tasks to tomorrow', async () => {
  const fixture = await createConnectedPlanner((backend, work) => {
    backend.addEvent(work.calendarId, { time: createRemoteTime('09:00', '20:00') });
    backend.addTask(work.taskListId, { remoteId: 'rent', due: TEST_DATE });
  });
  await renderApp(fixture, OPTIONS);

  await pressControl('Move 1 task to tomorrow');

  expect(fixture.backend.findItem('rent')).toMatchObject({ due: '2027-01-13' });
});

test('a task whose account has no visible calendar keeps the sheet open with the reason', async () => {
  const fixture = await createPlannerWithTask();
  await fixture.planner.accounts.setSourceVisible(fixture.work.calendarId, false);
  await renderApp(fixture, OPTIONS);

  await pressControl(CONFIRM_LABEL);

  expect(screen.getByRole('alert')).toHaveTextContent(/has no visible calendar/);
});

test('removing the task that was refused clears the reason', async () => {
  const fixture = await createConnectedPlanner((backend, work) => {
    backend.addTask(work.taskListId, { title: 'Send quote', due: TEST_DATE, priority: 3 });
    backend.addTask(work.taskListId, { title: 'Pay rent', due: TEST_DATE });
  });
  await fixture.planner.accounts.setSourceVisible(fixture.work.calendarId, false);
  await renderApp(fixture, OPTIONS);
  await pressControl('Add 2 blocks to my calendar');

  await pressControl('Remove Send quote from the plan');

  expect(screen.queryByRole('alert')).toBeNull();
});

/** The task "Send quote" is due on `due` and has a time block on `blockDate`. */
async function createPlannerWithBlock(due: PlainDate | undefined, blockDate: PlainDate) {
  const fixture = await createConnectedPlanner((backend, work) =>
    backend.addTask(work.taskListId, { title: 'Send quote', due }),
  );
  const interval = createInterval('10:00', '10:30', blockDate);
  const time = { allDay: false, timezone: TEST_TIME_ZONE, ...interval } as const;
  await fixture.planner.items.createTimeBlocks([
    { task: await fixture.getTask('Send quote'), time },
  ]);
  await fixture.planner.sync.syncAll();
  return fixture;
}

test('a task that has a block on a later day is not proposed', async () => {
  await renderApp(await createPlannerWithBlock(TEST_DATE, '2027-01-14'), OPTIONS);

  expect(screen.getByText('Nothing left to plan')).toBeOnTheScreen();
});

test('a carried-over task that has a block in six weeks is not proposed', async () => {
  await renderApp(await createPlannerWithBlock('2027-01-05', '2027-02-23'), OPTIONS);

  expect(screen.getByText('Nothing left to plan')).toBeOnTheScreen();
});

test('an undated focus that has a block on a later day is not proposed', async () => {
  const fixture = await createPlannerWithBlock(undefined, '2027-01-14');
  await fixture.planner.items.setFocus((await fixture.getTask('Send quote')).id, TEST_DATE);

  await renderApp(fixture, OPTIONS);

  expect(screen.getByText('Nothing left to plan')).toBeOnTheScreen();
});

test('a task whose only block was yesterday is proposed again', async () => {
  await renderApp(await createPlannerWithBlock('2027-01-11', '2027-01-11'), OPTIONS);

  expect(screen.getByRole('button', { name: CONFIRM_LABEL })).toBeOnTheScreen();
});
