import { expect, type Locator, type Page } from '@playwright/test';

import type { ReadFault } from '../../dev/browser/previewState';
import { defineScene } from '../support';
import { searchFor } from '../support/calendarSteps';
import { createGroup } from '../support/groupSteps';
import { getButton } from '../support/itemSteps';
import { openAccount } from '../support/settingsSteps';
import type { Fixtures } from '../support/test';

type ReadState = { name: string; fault: ReadFault; getIndicator(page: Page): Locator };
type OpenScreen = (fixtures: Fixtures, fault: ReadFault) => Promise<void>;

const LOADING: ReadState = {
  name: 'read-loading',
  fault: 'hang',
  getIndicator: (page) => page.getByRole('progressbar', { name: 'Loading' }),
};

const ERROR: ReadState = {
  name: 'read-error',
  fault: 'fail',
  getIndicator: (page) => getButton(page, 'Try again'),
};

/** Restarts the app, which drops the data that its screens have already read. */
async function launchWithFault({ app, device }: Fixtures, fault: ReadFault): Promise<void> {
  await device.setReadFault(fault);
  await app.launch();
}

function createLinkOpener(route: string): OpenScreen {
  return async (fixtures, fault) => {
    await launchWithFault(fixtures, fault);
    await fixtures.device.openLink(route);
    await expect(fixtures.page).toHaveURL(route);
  };
}

function defineReadScenes(screenName: string, open: OpenScreen, states = [LOADING, ERROR]): void {
  for (const { name, fault, getIndicator } of states) {
    defineScene(`${screenName}-${name}`, async (fixtures) => {
      await fixtures.app.connect(await fixtures.google.createUser());
      await open(fixtures, fault);
      await expect(getIndicator(fixtures.page).last()).toBeVisible();
    });
  }
}

defineReadScenes('dashboard', launchWithFault);
// The Calendar shows its empty grid during a database read.
defineReadScenes('calendar', createLinkOpener('/calendar'), [ERROR]);

defineReadScenes('brief', createLinkOpener('/brief'));
defineReadScenes('groups', createLinkOpener('/groups'));
defineReadScenes('plan', createLinkOpener('/plan'));
defineReadScenes('sync-activity', createLinkOpener('/settings/sync-activity'));

// A read that never succeeds needs no real item id.
defineReadScenes('item-detail', createLinkOpener('/item/any'));
defineReadScenes('item-form', createLinkOpener('/item/any/edit'));

defineReadScenes('account', async (fixtures, fault) => {
  await launchWithFault(fixtures, fault);
  await openAccount(fixtures.page, 'Personal');
});

defineReadScenes('group', async (fixtures, fault) => {
  const groupId = await createGroup(fixtures, { name: 'Launch' });
  await launchWithFault(fixtures, fault);
  await fixtures.device.openLink(`/groups/${groupId}`);
  await expect(fixtures.page.getByRole('heading', { name: 'Launch' })).toBeVisible();
});

defineReadScenes('search', async ({ page, device }, fault) => {
  await device.setReadFault(fault);
  await searchFor(page, 'review');
});
