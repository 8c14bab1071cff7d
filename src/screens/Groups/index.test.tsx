import { screen } from '@testing-library/react-native';

import {
  type ConnectedPlanner,
  createConnectedPlanner,
  createPlannerWithTask,
} from '../../../dev/testing/connectedPlanner';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl, typeText } from '../../../dev/testing/screenSteps';

const OPTIONS = { route: '/groups' };

/** The group "Launch" holds the task "Send quote". */
async function createPlannerWithGroup(): Promise<ConnectedPlanner> {
  const fixture = await createPlannerWithTask();
  const { id } = await fixture.planner.groups.create({ name: 'Launch' });
  await fixture.planner.items.setGroup([await fixture.getTask('Send quote')], id);
  return fixture;
}

async function chooseAction(name: string | RegExp): Promise<void> {
  await pressControl('Options for Launch');
  await pressControl(name);
}

test('without groups the list invites to create one', async () => {
  await renderApp(await createConnectedPlanner(), OPTIONS);

  expect(screen.getByText('Create a group for a project')).toBeOnTheScreen();
});

test('a card shows the counts and the next item', async () => {
  await renderApp(await createPlannerWithGroup(), OPTIONS);

  expect(screen.getByRole('button', { name: /^Launch/ })).toHaveTextContent(
    /1 item · 1 open task.*Next.*Send quote.*Today/,
  );
});

test('a renamed group shows its new name', async () => {
  await renderApp(await createPlannerWithGroup(), OPTIONS);
  await chooseAction('Rename or recolor');
  await typeText('Name', 'Release');

  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Options for Release' })).toBeOnTheScreen();
});

test('an archived group keeps its items', async () => {
  await renderApp(await createPlannerWithGroup(), OPTIONS);

  await chooseAction(/^Archive/);

  expect(screen.getByText('1 item · 1 open task')).toBeOnTheScreen();
});

test('an archived group can be restored', async () => {
  await renderApp(await createPlannerWithGroup(), OPTIONS);
  await chooseAction(/^Archive/);

  await pressControl('Restore Launch');

  expect(screen.queryByText('Archived')).toBeNull();
});

test('a deletion that is not confirmed keeps the group', async () => {
  const fixture = await createPlannerWithGroup();
  await renderApp(fixture, { ...OPTIONS, services: { confirm: async () => false } });

  await chooseAction('Delete group');

  expect(await fixture.planner.groups.list()).toMatchObject([{ name: 'Launch' }]);
});

test('deleting a group ungroups its task', async () => {
  const fixture = await createPlannerWithGroup();
  await renderApp(fixture, OPTIONS);

  await chooseAction('Delete group');

  expect(await fixture.getTask('Send quote')).toMatchObject({ groupId: null });
});
