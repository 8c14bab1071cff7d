import { buildTask, defineScene, expect } from '../support';
import { getButton, getField, getVisibleText } from '../support/itemSteps';
import { completeTask, getHeading, openAccount, openSettings } from '../support/settingsSteps';
import type { Fixtures } from '../support/test';

const LONG_NAME = 'Neighborhood association events and volunteer shifts 🎉 (shared with everyone)';

async function connectWithSignedOutAccount({ app, google }: Fixtures): Promise<void> {
  const personal = await google.createUser();
  await app.connect(await google.createUser({ isWork: true }), personal);
  await personal.revokeAccess();
  await app.pullToRefresh();
}

async function openSettingsOfOneAccount({ page, app, google }: Fixtures): Promise<void> {
  await app.connect(await google.createUser({ isWork: true }));
  await openSettings(page);
}

defineScene('settings', async (fixtures) => {
  await connectWithSignedOutAccount(fixtures);
  await openSettings(fixtures.page);
});

defineScene('settings-consent-refused', async (fixtures) => {
  await openSettingsOfOneAccount(fixtures);
  await fixtures.app.refuseConsent(getButton(fixtures.page, 'Add Google account'));
  await expect(getVisibleText(fixtures.page, 'Access needed')).toBeVisible();
});

defineScene('settings-notifications-refused', async (fixtures) => {
  await fixtures.app.launch();
  await fixtures.device.refuseNotifications();
  await openSettingsOfOneAccount(fixtures);
  await expect(getButton(fixtures.page, 'Open settings')).toBeVisible();
});

defineScene('settings-offline-sign-out', async ({ page, app, device, google }) => {
  await app.connect(await google.createUser({ tasks: [buildTask('Pay rent')] }));
  await device.goOffline();
  await completeTask(page, 'Pay rent');
  await openSettings(page);
  await getButton(page, 'Sign out and delete local data').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
});

for (const [name, label] of [
  ['reminders', 'Event reminders'],
  ['week-start', 'Week starts on'],
  ['appearance', 'Appearance'],
] as const) {
  defineScene(`settings-${name}-sheet`, async (fixtures) => {
    await openSettingsOfOneAccount(fixtures);
    await getButton(fixtures.page, new RegExp(`^${label}`)).click();
    await expect(fixtures.page.getByRole('dialog', { name: label })).toBeVisible();
  });
}

defineScene('account', async ({ page, app, google }) => {
  const otherCalendars = [
    { entry: { summary: 'Product team' } },
    { entry: { summary: LONG_NAME, accessRole: 'reader', hidden: true } },
  ];
  await app.connect(await google.createUser({ isWork: true, otherCalendars }));
  await openAccount(page, 'Work');
});

defineScene('account-signed-out', async (fixtures) => {
  await connectWithSignedOutAccount(fixtures);
  await openAccount(fixtures.page, 'Personal');
});

defineScene('account-rename-error', async ({ page, app, google }) => {
  await app.connect(await google.createUser());
  await openAccount(page, 'Personal');
  await getButton(page, /^Label/).click();
  await getField(page, 'Label').fill(LONG_NAME);
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Use 40 characters or fewer')).toBeVisible();
});

defineScene('account-missing', async ({ page, app, device, google }) => {
  await app.connect(await google.createUser());
  await device.openLink('/settings/account/unknown');
  await expect(getHeading(page, 'This account isn’t connected')).toBeVisible();
});
