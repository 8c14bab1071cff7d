import { buildEvent, buildTask, expect, test, YESTERDAY } from './support';
import { getGridEvent, openCalendar } from './support/calendarSteps';

test.beforeEach(async ({ app, google }) => {
  await app.connect(
    await google.createUser({
      isWork: true,
      events: [buildEvent('Budget sync', '11:00', '12:00')],
    }),
    await google.createUser({
      events: [buildEvent('Dentist', '11:30', '12:30')],
      tasks: [buildTask('Pay rent', YESTERDAY)],
    }),
  );
});

test('account filter: the Dashboard shows only the chosen account', async ({ page }) => {
  const filter = page.getByRole('checkbox', { name: 'Only Work' });

  await filter.click();

  await expect(filter).toBeChecked();
  await expect(page.getByRole('button', { name: /Dentist|Pay rent/ })).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Budget sync' })).toBeVisible();
});

test('account filter: a second tap shows every account on the Dashboard', async ({ page }) => {
  const filter = page.getByRole('checkbox', { name: 'Only Work' });
  const personalRows = page.getByRole('button', { name: /Dentist|Pay rent/ });
  await filter.click();
  await expect(personalRows).toHaveCount(0);

  await filter.click();

  await expect(personalRows).toHaveCount(2);
});

test('account filter: an overlap with a hidden account is still marked', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Only Work' }).click();

  await expect(page.getByRole('button', { name: 'Dentist' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Budget sync' })).toContainText('Clash');
});

test('account filter: the Calendar shows one account until the filter is cleared', async ({
  page,
}) => {
  await openCalendar(page);
  const filter = page.getByRole('checkbox', { name: 'Only Personal' });

  await filter.click();
  await expect(getGridEvent(page, 'Budget sync')).toHaveCount(0);
  await expect(getGridEvent(page, 'Dentist')).toBeInViewport();

  await filter.click();
  await expect(getGridEvent(page, 'Budget sync')).toBeInViewport();
});
