import {
  buildAllDayEvent,
  buildEvent,
  buildTask,
  defineScene,
  expect,
  TOMORROW,
  YESTERDAY,
} from '../support';
import { dragGridEvent, getGridEvent, openCalendar, selectView } from '../support/calendarSteps';
import type { Fixtures } from '../support/test';

const LONG_TITLE = 'Quarterly planning with the extended leadership team 🎉 '.repeat(3).trim();

async function openDemoCalendar({ page, app, google }: Fixtures): Promise<void> {
  await app.connect(await google.createDemoUser('work'), await google.createDemoUser('personal'));
  await openCalendar(page);
}

async function openSmallCalendar({ page, app, google }: Fixtures): Promise<void> {
  const events = [buildEvent('Design review', '11:00', '12:30')];
  await app.connect(await google.createUser({ events, tasks: [buildTask('Write release notes')] }));
  await openCalendar(page);
}

async function openDistantDays({ page, device }: Fixtures): Promise<void> {
  await page.getByRole('button', { name: 'Choose a date' }).click();
  await device.pickDate('2026-09-07');
}

defineScene('calendar-3-days', openDemoCalendar);

defineScene('calendar-time-block', async (fixtures) => {
  const { page, device } = fixtures;
  await openSmallCalendar(fixtures);
  await page.getByRole('button', { name: /^Tuesday, January 12, today/ }).click();
  await page.getByRole('button', { name: 'Block time for Write release notes' }).click();
  await device.pickTime('13:00');
  await expect(getGridEvent(page, 'Write release notes')).toBeInViewport();
});

defineScene('calendar-day', async (fixtures) => {
  await openDemoCalendar(fixtures);
  await selectView(fixtures.page, 'Day');
});

defineScene('calendar-week', async (fixtures) => {
  await openDemoCalendar(fixtures);
  await selectView(fixtures.page, 'Week');
});

defineScene('calendar-day-sheet', async (fixtures) => {
  await openDemoCalendar(fixtures);
  await fixtures.page.getByRole('button', { name: /^Tuesday, January 12, today/ }).click();
  await expect(fixtures.page.getByRole('dialog')).toBeVisible();
});

defineScene('calendar-day-sheet-empty', async (fixtures) => {
  await openSmallCalendar(fixtures);
  await fixtures.page.getByRole('button', { name: 'Wednesday, January 13', exact: true }).click();
  await expect(fixtures.page.getByRole('dialog').getByText('Nothing planned')).toBeVisible();
});

defineScene('calendar-resizing', async (fixtures) => {
  await openSmallCalendar(fixtures);
  await dragGridEvent(fixtures.page, 'Design review');
  await expect(fixtures.page.getByTestId('end-handle').first()).toBeVisible();
});

defineScene('calendar-dragging', async (fixtures) => {
  await openSmallCalendar(fixtures);
  await dragGridEvent(fixtures.page, 'Design review', {
    deltaX: 110,
    deltaY: 50,
    shouldRelease: false,
  });
  await expect(getGridEvent(fixtures.page, 'Design review')).toHaveCount(2);
});

defineScene('calendar-long-text', async ({ page, app, google }) => {
  const events = [
    buildAllDayEvent(LONG_TITLE, YESTERDAY, 3),
    buildAllDayEvent('Team offsite'),
    buildAllDayEvent('Ana’s birthday'),
    buildAllDayEvent('Invoices due', TOMORROW),
    buildEvent(LONG_TITLE, '09:00', '11:00'),
    buildEvent('اجتماع الفريق الأسبوعي', '11:00', '12:00', TOMORROW),
    buildEvent('', '09:00', '09:10', TOMORROW),
  ];
  await app.connect(await google.createUser({ events }));
  await openCalendar(page);
  await expect(page.getByText('+1 more')).toBeVisible();
});

defineScene('calendar-200-items', async ({ page, app, google }) => {
  const events = Array.from({ length: 100 }, (_, index) => {
    const hour = 10 + (index % 10);
    return buildEvent(`Call ${index + 1}`, `${hour}:00`, `${hour}:45`);
  });
  const tasks = Array.from({ length: 100 }, (_, index) => buildTask(`Invoice ${index + 1}`));
  await app.connect(await google.createUser({ events, tasks }));
  await openCalendar(page);
  await selectView(page, 'Day');
});

defineScene('calendar-filtered', async ({ page, app, google }) => {
  await app.connect(
    await google.createUser({
      isWork: true,
      events: [buildEvent('Design review', '11:00', '12:30')],
    }),
    await google.createUser({ events: [buildEvent('Dentist', '09:30', '10:30', TOMORROW)] }),
  );
  await openCalendar(page);
  await page.getByRole('checkbox', { name: 'Only Personal' }).click();
  await expect(getGridEvent(page, 'Design review')).toHaveCount(0);
});

defineScene('calendar-offline-signed-out', async ({ page, app, device, google }) => {
  const work = await google.createUser({
    isWork: true,
    events: [buildEvent('Design review', '09:00', '10:30')],
  });
  const personal = await google.createUser({
    events: [buildEvent('Dentist', '09:30', '10:30', TOMORROW)],
  });
  await app.connect(work, personal);
  await personal.revokeAccess();
  await app.pullToRefresh();
  await device.goOffline();
  await openCalendar(page);
  await expect(page.getByRole('button', { name: 'Reconnect Personal' })).toBeVisible();
});

defineScene('calendar-downloading', async (fixtures) => {
  const { page, app, google } = fixtures;
  const user = await google.createUser();
  await app.connect(user);
  await openCalendar(page);
  await user.setLatency(10_000);
  await openDistantDays(fixtures);
  await expect(page.getByText('Getting events from Google…')).toBeVisible();
});

defineScene('calendar-not-downloaded', async (fixtures) => {
  await openSmallCalendar(fixtures);
  await fixtures.device.goOffline();
  await openDistantDays(fixtures);
  await expect(fixtures.page.getByText('These days aren’t downloaded')).toBeVisible();
});
