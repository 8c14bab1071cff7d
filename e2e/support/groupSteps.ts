import { expect, type Locator, type Page } from '@playwright/test';

import type { Device } from './device';
import { getButton, getField } from './itemSteps';

type GroupOptions = { name: string; color?: string; titles?: string[] };

/** The row of an event or a task, or the card of a group, on the visible screen. */
export function getRow(page: Page, title: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

/** Adds items to the open group through "Add existing". */
async function addExistingItems(page: Page, titles: string[]): Promise<void> {
  await getButton(page, 'Add existing').click();
  const sheet = page.getByRole('dialog');
  for (const title of titles) {
    await getField(page, 'Search events and tasks').fill(title);
    const row = sheet.getByRole('checkbox', { name: title }).first();
    await row.click();
    await expect(row).toBeChecked();
  }
  await getButton(page, 'Done').click();
  await expect(sheet).toHaveCount(0);
}

/** Creates a group in the Groups list and ends on its Group View. Returns the group's id. */
export async function createGroup(
  { page, device }: { page: Page; device: Device },
  { name, color, titles }: GroupOptions,
): Promise<string> {
  await device.openLink('/groups');
  await getButton(page, 'New group').click();
  await getField(page, 'Name').fill(name);
  if (color) await page.getByRole('radio', { name: color }).click();
  await getButton(page, 'Create group').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await getRow(page, name).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
  if (titles) await addExistingItems(page, titles);
  return page.url().slice(page.url().lastIndexOf('/') + 1);
}

export async function chooseGroupAction(page: Page, name: string, action: string): Promise<void> {
  await getButton(page, `Options for ${name}`).click();
  await page.getByRole('dialog', { name }).getByRole('button', { name: action }).click();
}

/** Lets the toast expire, so that it covers nothing. */
export async function skipToast(page: Page): Promise<void> {
  await page.clock.fastForward('00:10');
  await expect(page.getByRole('status')).toBeHidden();
}
