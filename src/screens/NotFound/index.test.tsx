import { screen } from '@testing-library/react-native';
import type { Href } from 'expo-router';

import { createConnectedPlanner } from '../../../dev/testing/connectedPlanner';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl, pushRoute } from '../../../dev/testing/screenSteps';

test('"Go to today" shows today when another day was selected', async () => {
  await renderApp(await createConnectedPlanner());
  await pressControl('Next day');
  await pushRoute('/unknown' as Href);

  await pressControl('Go to today');

  expect(screen.getByText('Tuesday')).toBeOnTheScreen();
});
