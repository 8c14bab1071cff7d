import { buildEvent, buildTask, defineScene, expect } from '../support';
import { getButton, getVisibleText } from '../support/itemSteps';
import { openAccount, returnToDashboard } from '../support/settingsSteps';
import type { Fixtures } from '../support/test';

const LONG_TITLE = 'Prepare the figures for the quarterly review with the board 📈 '.repeat(3);

async function openDemoPlan({ page, app, google }: Fixtures): Promise<void> {
  await app.connect(await google.createDemoUser('work'), await google.createDemoUser('personal'));
  await getButton(page, 'Plan my day').click();
}

defineScene('plan', async (fixtures) => {
  await openDemoPlan(fixtures);
  await expect(getButton(fixtures.page, 'Add 4 blocks to my calendar')).toBeVisible();
});

defineScene('plan-duration', async (fixtures) => {
  await openDemoPlan(fixtures);
  await getButton(fixtures.page, /^Length of Write release notes/).click();
  await expect(fixtures.page.getByRole('radio', { name: '45 min' })).toBeVisible();
});

defineScene('plan-not-everything-fits', async ({ page, app, google }) => {
  await app.connect(
    await google.createUser({
      events: [buildEvent('Workshop', '11:00', '20:00')],
      tasks: [
        { ...buildTask(LONG_TITLE), notes: '[grp:none p:3]' },
        ...['Call the bank', 'Order toner', 'Water the ferns'].map((title) => buildTask(title)),
      ],
    }),
  );
  await getButton(page, 'Plan my day').click();
  await getButton(page, 'Remove Order toner from the plan').click();
  await expect(getVisibleText(page, '1 task left out')).toBeVisible();
});

defineScene('plan-nothing-fits-200-items', async ({ page, app, google }) => {
  const tasks = Array.from({ length: 200 }, (_, index) => buildTask(`Answer request ${index + 1}`));
  await app.connect(
    await google.createUser({ events: [buildEvent('Workshop', '08:00', '20:00')], tasks }),
  );
  await getButton(page, 'Plan my day').click();
  await expect(getButton(page, 'Move 200 tasks to tomorrow')).toBeVisible();
});

defineScene('plan-save-refused', async ({ page, app, google }) => {
  await app.connect(await google.createUser({ tasks: [buildTask('Call the bank')] }));
  await openAccount(page, 'Personal');
  await page
    .getByRole('switch', { name: /^Show / })
    .first()
    .click();
  await returnToDashboard(page);
  await getButton(page, 'Plan my day').click();
  await getButton(page, 'Add 1 block to my calendar').click();
  await expect(page.getByText(/has no visible calendar/)).toBeVisible();
});

defineScene('plan-empty', async ({ page, app, device, google }) => {
  await app.connect(await google.createUser());
  await device.openLink('/plan');
  await expect(getVisibleText(page, 'Nothing left to plan')).toBeVisible();
});
