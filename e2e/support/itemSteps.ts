import { expect, type Locator, type Page } from '@playwright/test';

/** A string `name` must match in full. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function getSentenceField(page: Page): Locator {
  return getField(page, 'Describe an event or task');
}

/** Filling a field while its sheet slides in would scroll the sheet's clipped parent. */
export async function waitForSheet(page: Page, title: string): Promise<void> {
  await expect(page.getByRole('dialog', { name: title })).toBeInViewport({ ratio: 0.95 });
}

/** Opens Item Detail from the first row whose text contains `title`. */
export async function openItem(page: Page, title: string): Promise<void> {
  await page.getByRole('button').filter({ hasText: title }).first().click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

export async function openEditForm(page: Page, title: string): Promise<void> {
  await openItem(page, title);
  await getButton(page, 'Edit').click();
  await expect(getField(page, 'Title')).toBeVisible();
}

export async function saveForm(page: Page): Promise<void> {
  await getButton(page, 'Save').click();
  await expect(getField(page, 'Title')).toBeHidden();
}

/** Ends on Item Detail. */
export async function renameItem(page: Page, title: string, newTitle: string): Promise<void> {
  await openEditForm(page, title);
  await getField(page, 'Title').fill(newTitle);
  await saveForm(page);
}

/** Presses the tab bar's button. An empty day has a second one of that name. */
export async function openQuickAdd(page: Page): Promise<void> {
  await getButton(page, 'Quick add').last().click();
  await waitForSheet(page, 'Quick add');
}

export async function typeSentence(page: Page, sentence: string): Promise<void> {
  await openQuickAdd(page);
  await getSentenceField(page).fill(sentence);
}

/** Goes from the Dashboard to Draft Review. */
export async function makeDraft(page: Page, sentence: string): Promise<void> {
  await typeSentence(page, sentence);
  await getButton(page, 'Make draft').click();
  await expect(getField(page, 'Title')).toBeVisible();
}

/** Presses the row that starts with `label`, then `option` in its sheet. */
export async function chooseOption(page: Page, label: string, option: string): Promise<void> {
  await getButton(page, new RegExp(`^${label} `)).click();
  const sheet = page.getByRole('dialog', { name: label });
  await sheet.getByRole('radio', { name: option }).click();
  await expect(sheet).toBeHidden();
}

/** Creates a group from the "Group" row of Item Detail or the form, which selects it. */
export async function createGroupFromChooser(page: Page, name: string): Promise<void> {
  await getButton(page, /^Group /).click();
  await getButton(page, 'New group').click();
  await getField(page, 'Name').fill(name);
  await getButton(page, 'Create group').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
