import {
  buildAllDayEvent,
  buildEvent,
  buildTask,
  defineScene,
  expect,
  YESTERDAY,
} from '../support';
import { getButton, getVisibleText } from '../support/itemSteps';
import type { Fixtures } from '../support/test';

const LONG_TITLE = 'Prepare the figures for the quarterly review with the board 📈 '.repeat(3);

async function openDemoBrief({ page, app, google }: Fixtures): Promise<void> {
  await app.connect(await google.createDemoUser('work'), await google.createDemoUser('personal'));
  await getButton(page, 'Daily Brief').click();
}

defineScene('brief', async (fixtures) => {
  await openDemoBrief(fixtures);
  await fixtures.page.getByRole('checkbox', { name: 'Do first: Review the hiring plan' }).click();
  await expect(fixtures.page.getByRole('checkbox', { checked: true })).toBeVisible();
});

defineScene('brief-scrolled', async (fixtures) => {
  const { page } = fixtures;
  await openDemoBrief(fixtures);
  await page.getByRole('heading', { name: 'Top 3' }).hover();
  await page.mouse.wheel(0, 660);
  await expect(page.getByRole('heading', { name: 'Events' })).toBeInViewport();
});

defineScene('brief-empty', async ({ page, app, google }) => {
  await app.connect(await google.createUser());
  await getButton(page, 'Daily Brief').click();
  await expect(getVisibleText(page, 'Your day is clear.')).toBeVisible();
});

defineScene('brief-offline-long-text', async ({ page, app, device, google }) => {
  await app.connect(
    await google.createUser({
      events: [buildEvent(LONG_TITLE, '08:00', '20:00'), buildAllDayEvent('מסיבת יום הולדת')],
      tasks: [buildTask(LONG_TITLE)],
    }),
  );
  await device.goOffline();
  await getButton(page, 'Daily Brief').click();
  await expect(getVisibleText(page, 'No free half hour today')).toBeVisible();
});

defineScene('brief-signed-out-200-items', async ({ page, app, google }) => {
  const tasks = Array.from({ length: 200 }, (_, index) =>
    buildTask(`Answer request ${index + 1}`, YESTERDAY),
  );
  const user = await google.createUser({ isWork: true, tasks });
  await app.connect(user);
  await user.revokeAccess();
  await app.launch('/brief');
  await expect(getButton(page, 'Reconnect Work')).toBeVisible();
});
