import { act, screen } from '@testing-library/react-native';

import {
  createConnectedPlanner,
  createPlannerWithTask,
} from '../../../dev/testing/connectedPlanner';
import { TEST_DATE } from '../../../dev/testing/itemFactories';
import { flushUpdates, renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/screenSteps';
import { createRemoteTime } from '../../../dev/testing/testPlanner';

const OPTIONS = { route: '/brief' };

test('Top 3 lists the three tasks of highest priority, in order', async () => {
  const fixture = await createConnectedPlanner((backend, work) =>
    ['None', 'Low', 'Medium', 'High'].forEach((title, priority) =>
      backend.addTask(work.taskListId, { title, priority, due: TEST_DATE }),
    ),
  );

  await renderApp(fixture, OPTIONS);

  const actual = screen.getAllByLabelText(/^Open: /).map(({ props }) => props.accessibilityLabel);
  expect(actual).toEqual(['Open: High', 'Open: Medium', 'Open: Low']);
});

async function renderMorningReview(): Promise<void> {
  const fixture = await createConnectedPlanner((backend, work) =>
    backend.addEvent(work.calendarId, {
      title: 'Review',
      time: createRemoteTime('11:00', '12:30'),
    }),
  );
  await renderApp(fixture, OPTIONS);
}

test('the overview names the first event', async () => {
  await renderMorningReview();

  expect(screen.getByText('11:00 Review')).toBeOnTheScreen();
});

test('the overview lists the free blocks around an event', async () => {
  await renderMorningReview();

  expect(screen.getByText('08–11')).toBeOnTheScreen();
  expect(screen.getByText('12:30–20')).toBeOnTheScreen();
});

test('the counts follow a sync', async () => {
  const fixture = await createPlannerWithTask();
  await renderApp(fixture, OPTIONS);
  fixture.backend.addEvent(fixture.work.calendarId, { time: createRemoteTime('11:00', '12:00') });

  await act(() => fixture.planner.sync.syncAll());
  await flushUpdates();

  expect(screen.getByText('1 event and 1 task.')).toBeOnTheScreen();
});

test('"Move to today" makes a carried-over task due today', async () => {
  const fixture = await createConnectedPlanner((backend, work) =>
    backend.addTask(work.taskListId, { remoteId: 'rent', title: 'Pay rent', due: '2027-01-10' }),
  );
  await renderApp(fixture, OPTIONS);

  await pressControl('Move to today: Pay rent');

  expect(fixture.backend.findItem('rent')).toMatchObject({ due: TEST_DATE });
});

test('"Do first" on an event replaces the task that was the focus', async () => {
  const fixture = await createConnectedPlanner((backend, work) => {
    backend.addTask(work.taskListId, { title: 'Pay rent', due: TEST_DATE });
    backend.addEvent(work.calendarId, { title: 'Pitch', time: createRemoteTime('11:00', '12:00') });
  });
  await renderApp(fixture, OPTIONS);
  await pressControl('Do first: Pay rent', 'checkbox');

  await pressControl('Do first: Pitch', 'checkbox');

  expect(screen.getByRole('checkbox', { name: /^Do first/, checked: true })).toHaveAccessibleName(
    'Do first: Pitch',
  );
});

test('"Move to tomorrow" takes the focus off the task', async () => {
  const fixture = await createPlannerWithTask();
  await renderApp(fixture, OPTIONS);
  await pressControl('Do first: Send quote', 'checkbox');

  await pressControl('Move to tomorrow: Send quote');

  expect((await fixture.getTask('Send quote')).focusDate).toBeNull();
});

test('Undo of "Move to tomorrow" makes the task the focus again', async () => {
  const fixture = await createPlannerWithTask();
  await renderApp(fixture, OPTIONS);
  await pressControl('Do first: Send quote', 'checkbox');
  await pressControl('Move to tomorrow: Send quote');

  await pressControl('Undo');

  expect((await fixture.getTask('Send quote')).focusDate).toBe(TEST_DATE);
});

async function renderOvernightEvent(): Promise<void> {
  const { start } = createRemoteTime('22:00', '23:00', '2027-01-11');
  const fixture = await createConnectedPlanner((backend, work) =>
    backend.addEvent(work.calendarId, { time: { ...createRemoteTime('05:00', '06:00'), start } }),
  );
  await renderApp(fixture, OPTIONS);
}

test('an event that began yesterday names both of its days', async () => {
  await renderOvernightEvent();

  expect(screen.getByText('Yesterday, 22:00 – Today, 06:00')).toBeOnTheScreen();
});

test('a day whose only event began yesterday is not said to have none', async () => {
  await renderOvernightEvent();

  expect(screen.getByText('No meeting starts today')).toBeOnTheScreen();
});

test('"Open" opens the item', async () => {
  const fixture = await createPlannerWithTask();
  const app = await renderApp(fixture, OPTIONS);

  await pressControl('Open: Send quote');

  expect(app.getPathname()).toBe(`/item/${(await fixture.getTask('Send quote')).id}`);
});

test('an empty day offers Quick add', async () => {
  await renderApp(await createConnectedPlanner(), OPTIONS);

  expect(screen.getByRole('button', { name: 'Quick add' })).toBeOnTheScreen();
});

test('a day without tasks offers no plan', async () => {
  await renderApp(await createConnectedPlanner(), OPTIONS);

  expect(screen.queryByRole('button', { name: 'Plan my day' })).toBeNull();
});

test('a failed read can be retried', async () => {
  const fixture = await createPlannerWithTask();
  const read = jest.spyOn(fixture.planner.items, 'listInRange').mockRejectedValue(new Error('I/O'));
  await renderApp(fixture, OPTIONS);
  read.mockRestore();

  await pressControl('Try again');

  expect(screen.getByText('1 task.')).toBeOnTheScreen();
});
