import { screen } from '@testing-library/react-native';

import { dismissToast } from '@/lib/toast';

import { createConnectedPlanner } from '../../../dev/testing/connectedPlanner';
import { renderApp } from '../../../dev/testing/renderApp';
import { navigateBack, pressControl, pushRoute, typeText } from '../../../dev/testing/screenSteps';

const SENTENCE = 'Dentist Friday 3pm for an hour';

async function renderDraft(text = SENTENCE) {
  const fixture = await createConnectedPlanner((backend, work) =>
    backend.addSource(work.id, { kind: 'calendar', title: 'Holidays', isWritable: false }),
  );
  const app = await renderApp(fixture);
  await fixture.planner.drafts.generate({ text });
  await pushRoute('/draft');
  return { ...fixture, ...app };
}

beforeEach(dismissToast);

test('a field that the AI left empty is highlighted until it is filled in', async () => {
  await renderDraft();
  expect(screen.getByText('Not filled in')).toBeOnTheScreen();

  await typeText('Notes', 'Bring the card');

  expect(screen.queryByText('Not filled in')).toBeNull();
});

test('switching to Task and back keeps what was entered', async () => {
  await renderDraft();
  await typeText('Location', 'High Street');

  await pressControl('Task', 'radio');
  await pressControl('Event', 'radio');

  expect(screen.getByLabelText('Location')).toHaveDisplayValue('High Street');
  expect(screen.getByRole('button', { name: 'Start time: 15:00' })).toBeOnTheScreen();
});

test('an event switched to Task is saved in the task list, due on its date', async () => {
  const { backend, work } = await renderDraft();

  await pressControl('Task', 'radio');
  await pressControl('Save');

  expect(backend.listItems(work.taskListId)).toMatchObject([
    { title: 'Dentist', due: '2027-01-15' },
  ]);
});

test('an event without a date can be saved once it has one', async () => {
  const { services } = await renderDraft('Renew the parking permit');
  await pressControl('Event', 'radio');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  jest.mocked(services.dateTimePicker.pickDate).mockResolvedValue('2027-01-20');

  await pressControl(/^Start date/);

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('a read-only calendar is not offered', async () => {
  await renderDraft();

  await pressControl(/^Calendar/);

  expect(screen.getByRole('radio', { name: /Main calendar/ })).toBeChecked();
  expect(screen.queryByRole('radio', { name: /Holidays/ })).toBeNull();
});

test('each change is stored with the draft', async () => {
  const { planner } = await renderDraft();

  await typeText('Title', 'Dentist check-up');

  expect(await planner.drafts.getOpen()).toMatchObject({ title: 'Dentist check-up' });
});

test.each(['Save', 'Discard'])('%s removes the stored draft', async (buttonName) => {
  const { planner } = await renderDraft();

  await pressControl(buttonName);

  expect(await planner.drafts.getOpen()).toBeNull();
});

test('going back asks before it discards the draft', async () => {
  const { planner, services } = await renderDraft();

  await navigateBack();

  expect(services.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Discard this draft?' }),
  );
  expect(await planner.drafts.getOpen()).toBeNull();
});

test('a draft that was open when the app was killed is offered at launch', async () => {
  const fixture = await createConnectedPlanner();
  await fixture.planner.drafts.generate({ text: SENTENCE });
  await renderApp(fixture);

  await pressControl('Review');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
});

test('after Save a toast says where the item went', async () => {
  await renderDraft();

  await pressControl('Save');

  expect(screen.getByText('Saved to Work · Main calendar')).toBeOnTheScreen();
});
