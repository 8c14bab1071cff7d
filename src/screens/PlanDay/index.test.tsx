import { screen } from '@testing-library/react-native';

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

test('a removed task can be put back', async () => {
  await renderApp(await createPlannerWithTask(), OPTIONS);
  await pressControl('Remove Send quote from the plan');
  expect(screen.queryByRole('button', { name: CONFIRM_LABEL })).toBeNull();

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

test('a task that has a block on a later day is not proposed', async () => {
  const fixture = await createPlannerWithTask();
  const interval = createInterval('10:00', '10:30', '2027-01-14');
  const time = { allDay: false, timezone: TEST_TIME_ZONE, ...interval } as const;
  await fixture.planner.items.createTimeBlocks([
    { task: await fixture.getTask('Send quote'), time },
  ]);

  await renderApp(fixture, OPTIONS);

  expect(screen.getByText('Nothing left to plan')).toBeOnTheScreen();
});
