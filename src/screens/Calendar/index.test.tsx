import { CalendarContainer } from '@howljs/calendar-kit';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { useSelectionStore } from '@/lib/selection';

import { createInterruptedPlanner } from '../../../dev/testing/connectedPlanner';
import { createInstant, TEST_DATE } from '../../../dev/testing/itemFactories';
import { flushUpdates, renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/screenSteps';
import {
  createRemoteDates,
  createRemoteTime,
  createTestPlanner,
} from '../../../dev/testing/testPlanner';

async function renderCalendar() {
  const fixture = await createTestPlanner();
  const { backend } = fixture;
  const account = backend.addAccount('work@example.com');
  backend.addEvent(account.calendarId, {
    title: 'Stand-up',
    time: createRemoteTime('09:00', '10:00'),
  });
  backend.addEvent(account.calendarId, {
    title: 'Offsite',
    time: createRemoteDates('2027-01-14', '2027-01-15'),
  });
  backend.addTask(account.taskListId, { title: 'Pay rent', due: TEST_DATE });
  await fixture.connect(account);
  return { ...fixture, account, app: await renderApp(fixture, { route: '/calendar' }) };
}

function listDayLabels(): string[] {
  return screen
    .getAllByLabelText(/^\w+day, \w+ \d+/)
    .map((button) => button.props['aria-label'] ?? button.props.accessibilityLabel);
}

async function reportLeftmostDate(date: string): Promise<void> {
  const dateTime = new Date(createInstant('00:00', date)).toISOString();
  act(() => screen.UNSAFE_getByType(CalendarContainer as never).props.onChange(dateTime));
  await flushUpdates();
}

beforeEach(() => useSelectionStore.setState({ date: null, accountId: null }));

test('each day’s button says what the day holds', async () => {
  await renderCalendar();

  expect(listDayLabels()).toEqual([
    'Tuesday, January 12, today, 1 event · 1 task',
    'Wednesday, January 13',
    'Thursday, January 14, 1 event',
  ]);
});

test('the week view starts on the week start setting', async () => {
  const { planner } = await renderCalendar();
  await act(() => planner.settings.update({ weekStart: 6 }));

  await pressControl('Week', 'radio');

  expect(listDayLabels()[0]).toBe('Saturday, January 9');
});

test('Next moves by a whole page', async () => {
  await renderCalendar();

  await pressControl('Next 3 days');

  expect(listDayLabels()[0]).toBe('Friday, January 15');
});

test('a swipe selects the day that it reaches', async () => {
  await renderCalendar();
  fireEvent(screen.getByTestId('time-grid', { includeHiddenElements: true }), 'touchStart');

  await reportLeftmostDate('2027-01-13');

  expect(useSelectionStore.getState().date).toBe('2027-01-13');
});

test('scrolling that the user did not start keeps the selected day', async () => {
  await renderCalendar();

  await reportLeftmostDate('2027-01-13');

  expect(useSelectionStore.getState().date).toBeNull();
});

test('a day’s sheet lists its events for screen readers', async () => {
  await renderCalendar();

  await pressControl(/^Tuesday/);

  expect(screen.getByRole('button', { name: /Stand-up/ })).toBeOnTheScreen();
});

test('a time block is suggested at the first free time', async () => {
  const { app } = await renderCalendar();
  await pressControl(/^Tuesday/);

  await pressControl('Block time for Pay rent');

  expect(app.services.dateTimePicker.pickTime).toHaveBeenCalledWith(
    expect.objectContaining({ value: '10:00' }),
  );
});

test('a time block that has no visible calendar says why', async () => {
  const { planner, account, app } = await renderCalendar();
  await act(() => planner.accounts.setSourceVisible(account.calendarId, false));
  jest.mocked(app.services.dateTimePicker.pickTime).mockResolvedValueOnce('13:00');
  await pressControl(/^Tuesday/);

  await pressControl('Block time for Pay rent');

  expect(screen.getByText(/has no visible calendar/)).toBeOnTheScreen();
});

test('a past day offers no time block', async () => {
  const { planner, getTask } = await renderCalendar();
  await act(async () => planner.items.moveTasks([await getTask('Pay rent')], '2027-01-11'));
  await pressControl('Previous 3 days');

  await pressControl(/^Monday/);

  expect(screen.getByRole('checkbox', { name: 'Complete Pay rent' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Block time for Pay rent' })).toBeNull();
});

test('a day with several all-day events lists them', async () => {
  const { planner, backend, account } = await renderCalendar();
  backend.addEvent(account.calendarId, {
    title: 'Birthday',
    time: createRemoteDates('2027-01-14', '2027-01-15'),
  });
  await act(() => planner.sync.syncAll());
  await flushUpdates();

  await pressControl(/^2 all-day events on Thursday/);

  expect(screen.getByRole('button', { name: /Birthday/ })).toBeOnTheScreen();
});

test('after an interrupted first sync, the days are not downloaded', async () => {
  await renderApp(await createInterruptedPlanner(), { route: '/calendar' });

  expect(screen.getByText('These days aren’t downloaded')).toBeOnTheScreen();
});

test('"Try again" finishes an interrupted first sync', async () => {
  const fixture = await createInterruptedPlanner();
  await renderApp(fixture, { route: '/calendar' });
  fixture.backend.switches.hasNetworkError = false;

  await pressControl('Try again');

  expect(listDayLabels()[0]).toBe('Tuesday, January 12, today, 1 task');
});

test('a failed read is shown', async () => {
  const { planner } = await renderCalendar();
  jest.spyOn(planner.items, 'listInRange').mockRejectedValueOnce(new Error('disk I/O error'));

  await pressControl('Week', 'radio');

  expect(screen.getByText('Your calendar didn’t load')).toBeOnTheScreen();
});
