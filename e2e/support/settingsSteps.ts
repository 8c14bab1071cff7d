import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './itemSteps';

type UploadedFile = { name: string; content: string };

export async function openSettings(page: Page): Promise<void> {
  await getButton(page, 'Settings').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
}

/** Goes from the Dashboard to the screen of the account labelled `label`. */
export async function openAccount(page: Page, label: string): Promise<void> {
  await openSettings(page);
  await getButton(page, new RegExp(`^${label}, `)).click();
  await expect(page.getByRole('heading', { name: label, exact: true })).toBeVisible();
}

export async function openSyncActivity(page: Page): Promise<void> {
  await openSettings(page);
  await getButton(page, /^Sync activity/).click();
  await expect(page.getByRole('heading', { name: 'Sync activity' })).toBeVisible();
}

export async function openImport(page: Page): Promise<void> {
  await openSettings(page);
  await getButton(page, 'Import a calendar file').click();
}

export async function returnToDashboard(page: Page): Promise<void> {
  while (new URL(page.url()).pathname !== '/') {
    const url = page.url();
    await getButton(page, 'Back').click();
    await expect(page).not.toHaveURL(url);
  }
}

/** Completes a task from its row, and waits until the row has left. */
export async function completeTask(page: Page, title: string): Promise<void> {
  const checkbox = page.getByRole('checkbox', { name: `Complete ${title}`, checked: false });
  await checkbox.click();
  await expect(checkbox).toBeHidden();
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export async function chooseFile(page: Page, { name, content }: UploadedFile): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose a file').click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'text/calendar', buffer: Buffer.from(content) });
}
