import { buildTask, defineScene, expect, YESTERDAY } from '../support';
import { getButton } from '../support/itemSteps';
import { completeTask, getHeading, openSyncActivity } from '../support/settingsSteps';

const LONG_TITLE =
  'Ask the landlord about the boiler, the hallway lights and the bike shed 🔧 '.repeat(2);

defineScene('sync-activity-empty', async ({ page, app, google }) => {
  await app.connect(await google.createUser());
  await openSyncActivity(page);
  await expect(getHeading(page, 'Every change is in Google')).toBeVisible();
});

defineScene('sync-activity-failed', async ({ page, app, device, google }) => {
  const titles = ['Book the venue', 'Return the drill', 'Send the quote'];
  const user = await google.createUser({
    isWork: true,
    tasks: titles.map((title) => buildTask(title)),
  });
  await app.connect(user);
  await device.goOffline();
  for (const title of titles) await completeTask(page, title);
  await user.addFault({
    status: 403,
    reason: 'forbidden',
    method: 'PATCH',
    path: (await user.findTask('Book the venue'))?.id,
  });
  await user.deleteTask('Return the drill');
  await user.updateTask('Send the quote', { notes: 'Add freight' });
  await openSyncActivity(page);
  await device.goOnline();
  await expect(getHeading(page, 'To review · 3')).toBeVisible();
});

defineScene('sync-activity-offline', async ({ page, app, device, google }) => {
  const tasks = Array.from({ length: 199 }, (_, index) =>
    buildTask(`Call supplier ${index + 1}`, YESTERDAY),
  );
  await app.connect(
    await google.createUser({ tasks: [...tasks, buildTask(LONG_TITLE, YESTERDAY)] }),
  );
  await device.goOffline();
  await getButton(page, 'Move all to today').click();
  await openSyncActivity(page);
  await expect(getHeading(page, 'Waiting · 200')).toBeVisible();
});
