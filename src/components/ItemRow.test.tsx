import { fireEvent, screen } from '@testing-library/react-native';

import { createConnectedPlanner, createPlannerWithTask } from '../../dev/testing/connectedPlanner';
import { createInterval, TEST_DATE, TEST_TIME_ZONE } from '../../dev/testing/itemFactories';
import { flushUpdates, renderApp } from '../../dev/testing/renderApp';
import { createRemoteDates, createRemoteTime } from '../../dev/testing/testPlanner';

test('the screen-reader action completes a task', async () => {
  const fixture = await createPlannerWithTask();
  await renderApp(fixture);

  fireEvent(screen.getByRole('button', { name: 'Send quote' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'toggleCompleted' },
  });
  await flushUpdates();

  expect(fixture.backend.listItems(fixture.work.taskListId)).toMatchObject([{ completed: true }]);
});

test('a completion that cannot be saved is reported', async () => {
  const fixture = await createPlannerWithTask();
  jest.spyOn(fixture.planner.items, 'setCompleted').mockRejectedValue(new Error('disk full'));
  await renderApp(fixture);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Complete Send quote' }));
  await flushUpdates();

  expect(screen.getByText('That change wasn’t saved. Try again.')).toBeOnTheScreen();
});

test('a subtask names its parent', async () => {
  await renderApp(
    await createConnectedPlanner((backend, work) => {
      backend.addTask(work.taskListId, { remoteId: 'trip', title: 'Plan the trip' });
      backend.addTask(work.taskListId, {
        title: 'Book a hotel',
        due: TEST_DATE,
        parentRemoteId: 'trip',
      });
    }),
  );

  expect(screen.getByText('Part of Plan the trip')).toBeOnTheScreen();
});

test('a row shows the chip of its group', async () => {
  const fixture = await createPlannerWithTask();
  const group = await fixture.planner.groups.create({ name: 'Launch' });
  await fixture.planner.items.setGroup([await fixture.getTask('Send quote')], group.id);

  await renderApp(fixture);

  expect(screen.getByRole('button', { name: 'Send quote' })).toHaveTextContent(/Launch/);
});

test('a time block completes its task', async () => {
  const fixture = await createConnectedPlanner((backend, work) =>
    backend.addTask(work.taskListId, { title: 'Send quote' }),
  );
  const time = {
    allDay: false as const,
    timezone: TEST_TIME_ZONE,
    ...createInterval('10:00', '10:30'),
  };
  await fixture.planner.items.createTimeBlocks([
    { task: await fixture.getTask('Send quote'), time },
  ]);
  await renderApp(fixture);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Complete Send quote' }));
  await flushUpdates();

  expect(fixture.backend.listItems(fixture.work.taskListId)).toMatchObject([{ completed: true }]);
});

test('Join opens a Meet link as the invited account', async () => {
  const { services } = await renderApp(
    await createConnectedPlanner((backend, work) =>
      backend.addEvent(work.calendarId, {
        title: 'Review',
        time: createRemoteTime('09:30', '10:00'),
        conferenceUrl: 'https://meet.google.com/abc-defg-hij',
      }),
    ),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Join Review' }));

  expect(services.openUrl).toHaveBeenCalledWith(
    'https://meet.google.com/abc-defg-hij?authuser=work%40example.com',
  );
});

test('a meeting in two accounts is one row that names both', async () => {
  const meeting = { title: 'Review', iCalUID: 'review', time: createRemoteTime('14:00', '15:00') };
  const fixture = await createConnectedPlanner((backend, work) =>
    backend.addEvent(work.calendarId, meeting),
  );
  const personal = fixture.backend.addAccount('personal@example.com');
  fixture.backend.addEvent(personal.calendarId, meeting);
  await fixture.connect(personal);

  await renderApp(fixture);

  const row = screen.getByRole('button', { name: 'Review' });
  expect(row).toHaveTextContent(/Work/);
  expect(row).toHaveTextContent(/Personal/);
});

test('an event of several days says which day this is', async () => {
  await renderApp(
    await createConnectedPlanner((backend, work) =>
      backend.addEvent(work.calendarId, {
        title: 'Offsite',
        time: createRemoteDates('2027-01-11', '2027-01-14'),
      }),
    ),
  );

  expect(screen.getByText('Day 2 of 3')).toBeOnTheScreen();
});

test('a timed event from midnight to midnight reads "All day"', async () => {
  const { start } = createRemoteTime('00:00', '01:00');
  const time = { ...createRemoteTime('00:00', '00:00', '2027-01-13'), start };
  await renderApp(
    await createConnectedPlanner((backend, work) =>
      backend.addEvent(work.calendarId, { title: 'Out of office', time }),
    ),
  );

  expect(screen.getByRole('button', { name: 'Out of office' })).toHaveTextContent(/^All day/);
});
