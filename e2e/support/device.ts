import { expect, type Page } from '@playwright/test';
import { differenceInCalendarMonths, format, parse, parseISO } from 'date-fns';

import type { ClockTime, PlainDate } from '@/lib/model';
import type { LocalNotification } from '@/lib/services';

import {
  NOTIFICATION_TAP_EVENT,
  OPEN_LINK_EVENT,
  PREVIEW_KEYS,
  type ReadFault,
} from '../../dev/browser/previewState';

/** What a user does with the phone itself: its network, dialogs, pickers and notifications. */
export class Device {
  constructor(private readonly page: Page) {}

  /** Airplane mode. The preview cannot restart in it: use `app.blockApi` for that. */
  async goOffline(): Promise<void> {
    await this.page.context().setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
  }

  async setForeground(isForeground: boolean): Promise<void> {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isForeground ? 'visible' : 'hidden',
    );
  }

  /** Opens `route` in the running app, as a `daybraid://` link does. */
  async openLink(route: string): Promise<void> {
    await this.dispatchEvent(OPEN_LINK_EVENT, route);
  }

  /** Presses a button of the open confirm dialog. */
  async answerDialog(buttonLabel: string): Promise<void> {
    await this.page
      .getByRole('alertdialog')
      .getByRole('button', { name: buttonLabel, exact: true })
      .click();
  }

  /** Chooses `date` in the open date picker. */
  async pickDate(date: PlainDate): Promise<void> {
    const day = parseISO(date);
    const monthTitle = this.page.getByTestId('picker-month');
    await monthTitle.waitFor();
    const shownMonth = parse(await monthTitle.innerText(), 'MMMM yyyy', day);
    const monthOffset = differenceInCalendarMonths(day, shownMonth);
    const arrowLabels = Array<string>(Math.abs(monthOffset)).fill(
      monthOffset > 0 ? 'Next month' : 'Previous month',
    );
    await this.finishPicker([...arrowLabels, format(day, 'MMMM d, yyyy')]);
  }

  /** Chooses `time`, a multiple of 5 minutes, in the open time picker. */
  async pickTime(time: ClockTime): Promise<void> {
    const [hour, minute] = time.split(':').map(Number);
    await this.finishPicker([`Hour ${hour}`, `Minute ${minute}`]);
  }

  async listScheduledNotifications(): Promise<LocalNotification[]> {
    const json = await this.page.evaluate(
      (key) => localStorage.getItem(key),
      PREVIEW_KEYS.notificationSchedule,
    );
    return JSON.parse(json ?? '[]');
  }

  async tapNotification(notification: LocalNotification): Promise<void> {
    await this.dispatchEvent(NOTIFICATION_TAP_EVENT, notification.route);
  }

  /** Makes the user refuse when the app asks for the notification permission. */
  async refuseNotifications(): Promise<void> {
    await this.setPreviewValue(PREVIEW_KEYS.notificationPromptAnswer, 'denied');
  }

  /** Applies to the screens' next database reads. Data that is already loaded stays. */
  async setReadFault(fault: ReadFault): Promise<void> {
    await this.setPreviewValue(PREVIEW_KEYS.readFault, fault);
  }

  private async setPreviewValue(key: string, value: string): Promise<void> {
    await this.page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value });
  }

  private async finishPicker(buttonLabels: string[]): Promise<void> {
    const picker = this.page.getByTestId('picker');
    for (const name of [...buttonLabels, 'Done']) {
      await picker.getByRole('button', { name, exact: true }).click();
    }
    await expect(picker).toBeHidden();
  }

  private async dispatchEvent(type: string, detail: string): Promise<void> {
    await this.page.evaluate((event) => window.dispatchEvent(new CustomEvent(event.type, event)), {
      type,
      detail,
    });
  }
}
