import { act, screen } from '@testing-library/react-native';

import { ErrorResponse } from '../../../dev/fakeBackend';
import { createConnectedPlanner } from '../../../dev/testing/connectedPlanner';
import { flushUpdates, renderApp } from '../../../dev/testing/renderApp';
import { navigateBack, pressControl, pushRoute, typeText } from '../../../dev/testing/screenSteps';

const FIELD_LABEL = 'Describe an event or task';
const SENTENCE = 'Dentist Friday 3pm for an hour';

async function renderQuickAdd() {
  const fixture = await createConnectedPlanner();
  const app = await renderApp(fixture);
  await pushRoute('/quick-add');
  return { ...fixture, ...app };
}

async function makeDraft(text = SENTENCE): Promise<void> {
  await typeText(FIELD_LABEL, text);
  await pressControl('Make draft');
}

test('a sentence opens Draft Review without a question', async () => {
  const { getPathname, services } = await renderQuickAdd();

  await makeDraft();

  expect(getPathname()).toBe('/draft');
  expect(services.confirm).not.toHaveBeenCalled();
});

test('text past 500 characters stays, with an error and no request', async () => {
  const { backend } = await renderQuickAdd();

  await makeDraft('a'.repeat(503));

  expect(screen.getByText('503/500')).toBeOnTheScreen();
  expect(screen.getByText('Use 500 characters or fewer (3 too many)')).toBeOnTheScreen();
  expect(backend.listRequests('POST /drafts')).toEqual([]);
});

test('after an outage, Retry makes the draft from the same text', async () => {
  const { backend } = await renderQuickAdd();
  backend.overrideOnce('POST /drafts', () => {
    throw new ErrorResponse(502, 'upstream_unavailable');
  });
  await makeDraft();

  await pressControl('Retry');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
});

test('Cancel keeps the text', async () => {
  const { backend } = await renderQuickAdd();
  backend.switches.delayMs = 2000;
  await makeDraft();

  await pressControl('Cancel');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(SENTENCE);
});

test('a response that arrives after Cancel makes no draft', async () => {
  const { backend, planner } = await renderQuickAdd();
  backend.switches.delayMs = 2000;
  await makeDraft();
  await pressControl('Cancel');

  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(await planner.drafts.getOpen()).toBeNull();
});

test('offline, the field and "Make draft" are disabled with a note', async () => {
  const { setConnected } = await renderQuickAdd();
  await typeText(FIELD_LABEL, SENTENCE);

  act(() => setConnected(false));
  await flushUpdates();

  expect(screen.getByText('AI drafts need a connection')).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Make draft' })).toBeDisabled();
});

test('"Add manually" carries the typed text into the title', async () => {
  await renderQuickAdd();
  await typeText(FIELD_LABEL, 'Tea & cake, 50% off?');

  await pressControl('Add manually');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tea & cake, 50% off?');
});

test('closing with typed text stays open when the user keeps editing', async () => {
  const { services, getPathname } = await renderQuickAdd();
  jest.mocked(services.confirm).mockResolvedValue(false);
  await typeText(FIELD_LABEL, SENTENCE);

  await navigateBack();

  expect(getPathname()).toBe('/quick-add');
});

test('an example does not replace typed text unless the user agrees', async () => {
  const { services } = await renderQuickAdd();
  jest.mocked(services.confirm).mockResolvedValue(false);
  await typeText(FIELD_LABEL, SENTENCE);

  await pressControl('Pay rent by the 1st');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(SENTENCE);
});

test('a new draft does not replace an unsaved one unless the user agrees', async () => {
  const { planner, services } = await renderQuickAdd();
  jest.mocked(services.confirm).mockResolvedValue(false);
  await act(() => planner.drafts.generate({ text: 'Pay rent' }));

  await makeDraft();

  expect(await planner.drafts.getOpen()).toMatchObject({ inputText: 'Pay rent' });
});

test('a preset group wins over the suggested one', async () => {
  const fixture = await createConnectedPlanner();
  const preset = await fixture.planner.groups.create({ name: 'Launch' });
  const suggested = await fixture.planner.groups.create({ name: 'Dentist' });
  fixture.backend.overrideOnce('POST /drafts', (_, respond) => ({
    ...respond(),
    suggestedGroupId: suggested.id,
  }));
  await renderApp(fixture, { route: `/quick-add?groupId=${preset.id}` });

  await makeDraft();
  await pressControl('Save');

  expect((await fixture.getEvent('Dentist')).groupId).toBe(preset.id);
});
