import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/lib/api/types';
import { dismissToast } from '@/lib/toast';

import {
  createConnectedPlanner,
  createPlannerWithTask,
} from '../../../dev/testing/connectedPlanner';
import { flushUpdates, renderApp } from '../../../dev/testing/renderApp';
import { navigateBack, pressControl, pushRoute, typeText } from '../../../dev/testing/screenSteps';
import { createRemoteDates, createRemoteTime } from '../../../dev/testing/testPlanner';

async function renderForm(fields: Partial<Schemas['RemoteEvent']> = {}) {
  const event = {
    remoteId: 'review',
    title: 'Review',
    time: createRemoteTime('11:00', '12:30'),
    ...fields,
  };
  const fixture = await createConnectedPlanner((backend, work) =>
    backend.addEvent(work.calendarId, event),
  );
  const { id } = await fixture.getEvent(event.title);
  const app = await renderApp(fixture);
  await pushRoute(`/item/${id}/edit`);
  return { ...fixture, ...app, id };
}

beforeEach(dismissToast);

test('a skeleton shows while the item is read', async () => {
  const fixture = await createConnectedPlanner();
  jest.spyOn(fixture.planner.items, 'get').mockReturnValue(new Promise(() => undefined));

  await renderApp(fixture, { route: '/item/review/edit' });

  expect(screen.getAllByRole('progressbar', { name: 'Loading' })).toHaveLength(2);
});

test('a failed read shows the form after "Try again"', async () => {
  const fixture = await createPlannerWithTask();
  const { id } = await fixture.getTask('Send quote');
  jest.spyOn(fixture.planner.items, 'get').mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp(fixture, { route: `/item/${id}/edit` });

  await pressControl('Try again');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Send quote');
});

test('HTML notes say that a change removes their formatting', async () => {
  await renderForm({ notes: '<b>Agenda</b>' });

  expect(screen.getByText('Changing these notes removes their formatting.')).toBeOnTheScreen();
});

test('clearing the title shows its error and disables Save', async () => {
  await renderForm();

  await typeText('Title', '');

  expect(screen.getByText('Enter a title')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('an event with an over-long title and HTML notes takes a new location and keeps both', async () => {
  const untouched = { title: 'a'.repeat(600), notes: '<b>Agenda</b>' };
  const { backend } = await renderForm(untouched);

  await typeText('Location', 'Room 4B');
  await pressControl('Save');

  expect(backend.findItem('review')).toMatchObject({ ...untouched, location: 'Room 4B' });
});

test('an all-day event shows its last day as the end', async () => {
  await renderForm({ time: createRemoteDates('2027-02-15', '2027-02-18') });

  expect(screen.getByRole('button', { name: 'End date: Wed, Feb 17' })).toBeOnTheScreen();
});

test('moving the start keeps the duration', async () => {
  const { services } = await renderForm();
  jest.mocked(services.dateTimePicker.pickTime).mockResolvedValue('14:00');

  await pressControl(/^Start time/);

  expect(screen.getByRole('button', { name: 'End time: 15:30' })).toBeOnTheScreen();
});

test('an event with guests says that they are told about changes', async () => {
  const guest = {
    email: 'jun@example.com',
    name: '',
    reply: 'accepted',
    isOrganizer: false,
    isSelf: false,
  } as const;
  await renderForm({ guests: [guest] });

  expect(screen.getByText(/^Guests will be told/)).toBeOnTheScreen();
});

test('a repeating event says that only this occurrence changes', async () => {
  await renderForm({ seriesId: 'series' });

  expect(screen.getByText(/^Changes apply to this event only/)).toBeOnTheScreen();
});

test('pressing Save twice sends one operation', async () => {
  const { backend } = await renderForm();
  await typeText('Title', 'Sign-off');

  const saveButton = screen.getByRole('button', { name: 'Save' });
  act(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await flushUpdates();

  expect(backend.listRequests('POST /ops').flatMap(({ operations }) => operations)).toHaveLength(1);
});

test('an edit is based on the version that the form opened with, whatever syncs meanwhile', async () => {
  const { backend, planner } = await renderForm();
  await typeText('Title', 'Sign-off');
  backend.updateItem('review', { title: 'Final review' });
  await act(() => planner.sync.syncAll());
  await flushUpdates();

  await pressControl('Save');

  expect(backend.listRequests('POST /ops')).toMatchObject([
    { operations: [{ base: { title: 'Review' }, changes: { title: 'Sign-off' } }] },
  ]);
});

test('a failed save says so and keeps the typed text', async () => {
  const { planner } = await renderForm();
  jest.spyOn(planner.items, 'update').mockRejectedValue(new Error('database or disk is full'));
  await typeText('Title', 'Sign-off');

  await pressControl('Save');

  expect(screen.getByText('That wasn’t saved. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sign-off');
});

test('going back with an edit stays on the form when the user keeps editing', async () => {
  const { services, getPathname, id } = await renderForm();
  jest.mocked(services.confirm).mockResolvedValue(false);
  await typeText('Title', 'Sign-off');

  await navigateBack();

  expect(getPathname()).toBe(`/item/${id}/edit`);
});

test('going back without an edit asks nothing', async () => {
  const { services, getPathname } = await renderForm();

  await navigateBack();

  expect(services.confirm).not.toHaveBeenCalled();
  expect(getPathname()).toBe('/');
});

test('the edit link of a read-only event opens its details', async () => {
  const { getPathname, id } = await renderForm({ readOnlyReason: 'not_organizer' });

  expect(getPathname()).toBe(`/item/${id}`);
});
