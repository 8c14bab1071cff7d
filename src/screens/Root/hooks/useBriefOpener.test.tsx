import { act } from '@testing-library/react-native';

import { HOUR_MS } from '@/lib/date';

import {
  type ConnectedPlanner,
  createPlannerWithTask,
} from '../../../../dev/testing/connectedPlanner';
import { flushUpdates, renderApp } from '../../../../dev/testing/renderApp';
import { pressControl } from '../../../../dev/testing/screenSteps';
import type { TestDevice } from '../../../../dev/testing/testDevice';

/** From 09:00 on the day of connecting to 01:00 on the next. */
const UNTIL_AFTER_MIDNIGHT_MS = 16 * HOUR_MS;

async function createPlannerOnNextDay(): Promise<ConnectedPlanner> {
  const fixture = await createPlannerWithTask();
  fixture.clock.advance(UNTIL_AFTER_MIDNIGHT_MS);
  return fixture;
}

async function returnToForeground(device: TestDevice): Promise<void> {
  act(() => device.setForeground(false));
  act(() => device.setForeground(true));
  await flushUpdates();
}

test('the Brief does not open on the day that the first account is connected', async () => {
  const app = await renderApp(await createPlannerWithTask());

  expect(app.getPathname()).toBe('/');
});

test('the first launch of a day opens the Brief', async () => {
  const app = await renderApp(await createPlannerOnNextDay());

  expect(app.getPathname()).toBe('/brief');
});

test('a second foregrounding on the same day does not open the Brief', async () => {
  const app = await renderApp(await createPlannerOnNextDay());
  await pressControl('Start day');

  await returnToForeground(app);

  expect(app.getPathname()).toBe('/');
});

test('an app that stayed open past midnight opens the Brief when foregrounded', async () => {
  const fixture = await createPlannerWithTask();
  const app = await renderApp(fixture);
  fixture.clock.advance(UNTIL_AFTER_MIDNIGHT_MS);

  await returnToForeground(app);

  expect(app.getPathname()).toBe('/brief');
});

test('a Brief that is switched off opens on neither launch nor foregrounding', async () => {
  const fixture = await createPlannerOnNextDay();
  await fixture.planner.settings.update({ briefEnabled: false });
  const app = await renderApp(fixture);

  await returnToForeground(app);

  expect(app.getPathname()).toBe('/');
});

test('the Brief waits until the user leaves the item of a tapped reminder', async () => {
  const fixture = await createPlannerWithTask();
  const route = `/item/${(await fixture.getTask('Send quote')).id}`;
  const app = await renderApp(fixture);
  fixture.clock.advance(UNTIL_AFTER_MIDNIGHT_MS);

  act(() => app.tapNotification(route));
  await returnToForeground(app);
  const pathnameAfterTap = app.getPathname();
  await pressControl('Back');

  expect([pathnameAfterTap, app.getPathname()]).toEqual([route, '/brief']);
});

test('tapping the Brief’s notification on the first launch opens one Brief', async () => {
  const app = await renderApp(await createPlannerOnNextDay());
  act(() => app.tapNotification('/brief'));
  await flushUpdates();

  await pressControl('Close');

  expect(app.getPathname()).toBe('/');
});
