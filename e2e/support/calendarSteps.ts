import { expect, type Locator, type Page } from '@playwright/test';

import { drag, type DragOptions } from './gestures';

/** Longer than a Pressable's long-press delay. */
const LONG_PRESS_MS = 900;

async function waitForGrid(page: Page): Promise<void> {
  await expect(page.getByTestId('time-grid')).toHaveCSS('opacity', '1');
}

export async function openCalendar(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await waitForGrid(page);
}

export async function selectView(page: Page, name: 'Day' | '3 days' | 'Week'): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
  await waitForGrid(page);
}

/** The grid also holds the neighboring pages: check `toBeInViewport`, not `toBeVisible`. */
export function getGridEvent(page: Page, title: string): Locator {
  return page.getByTestId('time-grid').getByText(title, { exact: true });
}

/** Long-presses an event, then drags it. A point of `deltaY` is a minute. */
export async function dragGridEvent(
  page: Page,
  title: string,
  options: DragOptions = {},
): Promise<void> {
  await drag(getGridEvent(page, title), { holdMs: LONG_PRESS_MS, ...options });
}

export async function searchFor(page: Page, text: string): Promise<void> {
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill(text);
}
