import { fireEvent, screen } from '@testing-library/react-native';

import {
  type ConnectedPlanner,
  createConnectedPlanner,
  createPlannerWithTask,
} from '../../../dev/testing/connectedPlanner';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/screenSteps';

function renderWorkAccount(fixture: ConnectedPlanner, services = {}) {
  return renderApp(fixture, { route: `/settings/account/${fixture.work.id}`, services });
}

test('a label that another account has is refused, and the typed text stays', async () => {
  const fixture = await createConnectedPlanner();
  await fixture.connect(fixture.backend.addAccount('personal@example.com'));
  await renderWorkAccount(fixture);
  await pressControl(/^Label/);

  fireEvent.changeText(screen.getByDisplayValue('Work'), 'personal');
  await pressControl('Save');

  expect(screen.getByText('Another account has this label')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('personal')).toBeOnTheScreen();
});

test('hiding a task list hides its tasks', async () => {
  const fixture = await createPlannerWithTask();
  await renderWorkAccount(fixture);

  await pressControl('Show My Tasks', 'switch');

  expect(await fixture.listTitles()).toEqual([]);
});

test('a failed read of the calendars and lists shows one error', async () => {
  const fixture = await createConnectedPlanner();
  jest
    .spyOn(fixture.planner.accounts, 'listSources')
    .mockRejectedValue(new Error('disk I/O error'));

  await renderWorkAccount(fixture);

  expect(screen.getAllByRole('button', { name: 'Try again' })).toHaveLength(1);
});

test('"Try again" shows the calendars after a failed read', async () => {
  const fixture = await createConnectedPlanner();
  const listSources = jest
    .spyOn(fixture.planner.accounts, 'listSources')
    .mockRejectedValue(new Error('disk I/O error'));
  await renderWorkAccount(fixture);
  listSources.mockRestore();

  await pressControl('Try again');

  expect(screen.getByRole('switch', { name: 'Show Main calendar' })).toBeOnTheScreen();
});

test('disconnecting warns about the account’s pending operation', async () => {
  const fixture = await createPlannerWithTask();
  fixture.backend.switches.hasNetworkError = true;
  await fixture.planner.items.setCompleted(await fixture.getTask('Send quote'), true);
  const confirm = jest.fn().mockResolvedValue(false);
  await renderWorkAccount(fixture, { confirm });

  await pressControl('Disconnect this account');

  expect(confirm.mock.lastCall[0].message).toMatch(
    /^1 change hasn’t reached Google and will be lost\./,
  );
});

test('a cancelled disconnect keeps the account', async () => {
  const fixture = await createConnectedPlanner();
  await renderWorkAccount(fixture, { confirm: jest.fn().mockResolvedValue(false) });

  await pressControl('Disconnect this account');

  expect(await fixture.planner.accounts.list()).toHaveLength(1);
});

test('a link to an unknown account leads on to Settings', async () => {
  const app = await renderApp(await createConnectedPlanner(), {
    route: '/settings/account/unknown',
  });

  await pressControl('Go to Settings');

  expect(app.getPathname()).toBe('/settings');
});
