import { screen } from '@testing-library/react-native';

import { createConnectedPlanner } from '../../../dev/testing/connectedPlanner';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/screenSteps';

const route = '/item/new';

test('the heading names the selected kind', async () => {
  await renderApp(await createConnectedPlanner(), { route });

  await pressControl('Task', 'radio');

  expect(screen.getByRole('heading', { name: 'New task' })).toBeOnTheScreen();
});

test('an untouched empty title disables Save without an error', async () => {
  await renderApp(await createConnectedPlanner(), { route });

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.queryByText('Enter a title')).toBeNull();
});
