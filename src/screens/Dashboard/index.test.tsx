import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { useSelectionStore } from '@/lib/selection';
import { dismissToast } from '@/lib/toast';

import {
  createConnectedPlanner,
  createInterruptedPlanner,
  createPlannerWithTask,
} from '../../../dev/testing/connectedPlanner';
import { createInstant, TEST_DATE } from '../../../dev/testing/itemFactories';
import { flushUpdates, renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/screenSteps';
import { createRemoteTime } from '../../../dev/testing/testPlanner';

beforeEach(() => {
  useSelectionStore.setState(useSelectionStore.getInitialState());
  dismissToast();
});

test('an empty day invites adding something', async () => {
  await renderApp(await createConnectedPlanner());

  expect(screen.getByText('Nothing planned – add something?')).toBeOnTheScreen();
});

test('the workload counts event hours and half an hour for each open task', async () => {
  await renderApp(
    await createConnectedPlanner((backend, work) => {
      backend.addEvent(work.calendarId, {
        title: 'Workshop',
        time: createRemoteTime('10:00', '13:30'),
      });
      backend.addTask(work.taskListId, { title: 'Send quote', due: TEST_DATE });
    }),
  );

  expect(screen.getByText('3.5 h of events · 1 open task')).toBeOnTheScreen();
  expect(screen.getByText('Moderate · 4 h')).toBeOnTheScreen();
});

test('the next arrow shows the next day', async () => {
  await renderApp(
    await createConnectedPlanner((backend, work) =>
      backend.addEvent(work.calendarId, {
        title: 'Demo',
        time: createRemoteTime('10:00', '11:00', '2027-01-13'),
      }),
    ),
  );

  await pressControl('Next day');

  expect(screen.getByText('January 13')).toBeOnTheScreen();
  expect(screen.getByText('Demo')).toBeOnTheScreen();
});

test('two presses of the next arrow before a render move two days', async () => {
  await renderApp(await createConnectedPlanner());
  const nextButton = screen.getByRole('button', { name: 'Next day' });

  act(() => {
    fireEvent.press(nextButton);
    fireEvent.press(nextButton);
  });
  await flushUpdates();

  expect(screen.getByText('January 14')).toBeOnTheScreen();
});

test('Today returns from a day chosen in the week strip', async () => {
  await renderApp(await createConnectedPlanner());
  await pressControl(/^Friday, January 15/);

  await pressControl('Today');

  expect(screen.getByText('January 12')).toBeOnTheScreen();
});

test('tasks without a date stay collapsed until their section is opened', async () => {
  await renderApp(
    await createConnectedPlanner((backend, work) =>
      backend.addTask(work.taskListId, { title: 'Learn Go' }),
    ),
  );
  expect(screen.queryByText('Learn Go')).toBeNull();

  await pressControl('No date');

  expect(screen.getByText('Learn Go')).toBeOnTheScreen();
});

test('a task overdue by more than 7 days is under "Overdue (older)"', async () => {
  await renderApp(
    await createConnectedPlanner((backend, work) =>
      backend.addTask(work.taskListId, { title: 'File taxes', due: '2027-01-04' }),
    ),
  );

  await pressControl('Overdue (older)');

  expect(screen.getByText('File taxes')).toBeOnTheScreen();
  expect(screen.queryByText('Carried over')).toBeNull();
});

test('a free gap opens the form at its start', async () => {
  await renderApp(
    await createConnectedPlanner((backend, work) => {
      backend.addEvent(work.calendarId, {
        title: 'Review',
        time: createRemoteTime('11:00', '12:30'),
      });
      backend.addEvent(work.calendarId, {
        title: 'Budget',
        time: createRemoteTime('15:00', '16:00'),
      });
    }),
  );
  const pushSpy = jest.spyOn(router, 'push').mockImplementationOnce(() => undefined);

  await pressControl('2 h 30 min free. Add an event at 12:30');

  expect(pushSpy).toHaveBeenCalledWith({
    pathname: '/item/new',
    params: {
      kind: 'event',
      date: TEST_DATE,
      start: createInstant('12:30'),
      end: createInstant('13:30'),
    },
  });
});

test('Unpin removes the focus card', async () => {
  const fixture = await createPlannerWithTask();
  await fixture.planner.items.setFocus((await fixture.getTask('Send quote')).id, TEST_DATE);
  await renderApp(fixture);

  await pressControl('Unpin');

  expect(screen.queryByText('Do first')).toBeNull();
});

test('a day outside the downloaded range says so while the server is unreachable', async () => {
  const fixture = await createConnectedPlanner();
  fixture.backend.switches.hasNetworkError = true;
  const { services } = await renderApp(fixture);
  jest.mocked(services.dateTimePicker.pickDate).mockResolvedValue('2026-06-01');

  await pressControl(/Choose a date/);

  expect(screen.getByText('This day isn’t downloaded')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing planned – add something?')).toBeNull();
});

describe('after a first sync that did not reach the server', () => {
  test('no day claims that nothing is planned', async () => {
    await renderApp(await createInterruptedPlanner());

    expect(screen.getByText('This day isn’t downloaded')).toBeOnTheScreen();
    expect(screen.queryAllByText(/Nothing planned|No events/)).toEqual([]);
  });

  test('"Try again" finishes the sync', async () => {
    const fixture = await createInterruptedPlanner();
    await renderApp(fixture);
    fixture.backend.switches.hasNetworkError = false;

    await pressControl('Try again');

    expect(screen.getByText('Send quote')).toBeOnTheScreen();
  });
});

test('tasks without a date are in priority order', async () => {
  await renderApp(
    await createConnectedPlanner((backend, work) => {
      backend.addTask(work.taskListId, { title: 'Learn Go' });
      backend.addTask(work.taskListId, { title: 'Learn SQL', priority: 3 });
    }),
  );

  await pressControl('No date');

  const actual = screen.getAllByText(/^Learn/).map((title) => title.props.children);
  expect(actual).toEqual(['Learn SQL', 'Learn Go']);
});

test('"Coming up" of a past day calls today "Today"', async () => {
  await renderApp(await createPlannerWithTask());

  await pressControl('Previous day');

  expect(screen.getByRole('button', { name: 'Today', expanded: false })).toHaveTextContent(
    /1 task/,
  );
});

test('a failed count of overdue tasks is reported instead of hiding them', async () => {
  const fixture = await createPlannerWithTask();
  jest.spyOn(fixture.planner.items, 'countBacklog').mockRejectedValue(new Error('disk I/O error'));

  await renderApp(fixture);

  expect(screen.getByText('Your day didn’t load')).toBeOnTheScreen();
});

test('a failed read can be tried again', async () => {
  const fixture = await createPlannerWithTask();
  const readSpy = jest
    .spyOn(fixture.planner.items, 'listInRange')
    .mockRejectedValue(new Error('disk I/O error'));
  await renderApp(fixture);
  readSpy.mockRestore();

  await pressControl('Try again');

  expect(screen.getByText('Send quote')).toBeOnTheScreen();
});

test('an offline edit is counted in the banner and marked on its row', async () => {
  const fixture = await createPlannerWithTask();
  fixture.backend.switches.hasNetworkError = true;
  const task = await fixture.getTask('Send quote');
  await renderApp(fixture);

  await act(() => fixture.planner.items.update(task, { title: 'Send invoice' }));
  await flushUpdates();

  expect(screen.getByText('Offline – changes will sync')).toBeOnTheScreen();
  expect(screen.getByText('1 waiting')).toBeOnTheScreen();
  expect(screen.getByText('Waiting')).toBeOnTheScreen();
});

test('"Restore my edit" applies an overwritten edit again', async () => {
  const fixture = await createPlannerWithTask();
  const task = await fixture.getTask('Send quote');
  await renderApp(fixture);
  fixture.backend.switches.forcesConflict = true;
  await act(() => fixture.planner.items.update(task, { title: 'Send invoice' }));
  await flushUpdates();
  expect(screen.getByText('Your edit was overwritten by a newer change')).toBeOnTheScreen();

  fixture.backend.switches.forcesConflict = false;
  await pressControl('Restore my edit');

  expect(fixture.backend.listItems(fixture.work.taskListId)).toMatchObject([
    { title: 'Send invoice' },
  ]);
});

test('a rejected edit is reported', async () => {
  const fixture = await createPlannerWithTask();
  await renderApp(fixture);
  fixture.backend.overrideOnce('POST /ops', ({ operations }) => ({
    results: operations.map(({ id }) => ({
      operationId: id,
      status: 'rejected',
      reason: 'forbidden',
    })),
  }));

  fireEvent.press(screen.getByRole('checkbox', { name: 'Complete Send quote' }));
  await flushUpdates();

  expect(screen.getByText('Google didn’t accept your change')).toBeOnTheScreen();
});

test('a completed task leaves the list before its edit is stored', async () => {
  const fixture = await createPlannerWithTask();
  jest.spyOn(fixture.planner.items, 'setCompleted').mockReturnValue(new Promise(() => undefined));
  await renderApp(fixture);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Complete Send quote' }));
  await flushUpdates();

  expect(screen.queryByText('Send quote')).toBeNull();
});

test('a task returns to the list when its completion cannot be stored', async () => {
  const fixture = await createPlannerWithTask();
  jest.spyOn(fixture.planner.items, 'setCompleted').mockRejectedValue(new Error('disk I/O error'));
  await renderApp(fixture);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Complete Send quote' }));
  await flushUpdates();

  expect(screen.getByText('Send quote')).toBeOnTheScreen();
});
