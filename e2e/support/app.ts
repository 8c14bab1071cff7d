import { expect, type Locator, type Page, type Request } from '@playwright/test';

import type { Device } from './device';
import type { GoogleUser } from './fakeGoogle';
import { drag } from './gestures';

/** The sync engine sends its next request well within this time after a response. */
const IDLE_INTERVAL_MS = 400;
const SYNC_TIMEOUT_MS = 60_000;

/** The steps in Daybraid that many tests share. */
export class App {
  private readonly pendingRequests = new Set<Request>();
  private lastRequestTime = 0;

  constructor(
    private readonly page: Page,
    private readonly device: Device,
    private readonly apiUrl: string,
  ) {
    page.on('request', (request) => {
      if (request.url().startsWith(apiUrl)) this.pendingRequests.add(request);
    });
    page.on('requestfinished', (request) => this.removeRequest(request));
    page.on('requestfailed', (request) => this.removeRequest(request));
    page.on('domcontentloaded', () => this.pendingRequests.clear());
  }

  /** Starts the app, or kills and restarts it. Its data is kept. */
  async launch(route = '/'): Promise<void> {
    await this.page.goto(route);
    await this.page.getByRole('button').first().waitFor();
  }

  /** Launches a fresh install, connects `users` in order and ends on the synced Dashboard. */
  async connect(...users: GoogleUser[]): Promise<void> {
    await this.launch();
    for (const [index, user] of users.entries()) {
      if (index > 0) await this.device.openLink('/welcome');
      await this.grantConsent(
        this.page.getByRole('button', { name: 'Connect Google account' }),
        user,
      );
      await expect(this.page).toHaveURL('/', { timeout: SYNC_TIMEOUT_MS });
      await this.waitForSync();
      await expect(this.page.getByRole('progressbar', { name: /^Syncing/ })).toHaveCount(0, {
        timeout: SYNC_TIMEOUT_MS,
      });
    }
  }

  /** Presses `button` and returns Google's consent page, which it opens. */
  async openConsent(button: Locator): Promise<Page> {
    const [popup] = await Promise.all([this.page.waitForEvent('popup'), button.click()]);
    return popup;
  }

  /** Presses `button`, allows access as `user` and waits for the server's answer. */
  async grantConsent(button: Locator, user: GoogleUser): Promise<void> {
    const popup = await this.openConsent(button);
    await popup.getByLabel(/Another account.s email/).fill(user.email);
    await Promise.all([
      this.page.waitForResponse(`${this.apiUrl}/accounts/google`),
      popup.getByRole('button', { name: 'Allow' }).click({ noWaitAfter: true }),
    ]);
  }

  async refuseConsent(button: Locator): Promise<void> {
    const popup = await this.openConsent(button);
    await Promise.all([
      popup.waitForEvent('close'),
      popup.getByRole('button', { name: 'Cancel' }).click({ noWaitAfter: true }),
    ]);
  }

  /** Waits until the app has stopped calling the server. */
  async waitForSync(): Promise<void> {
    const startTime = Date.now();
    const isIdle = () =>
      this.pendingRequests.size === 0 &&
      Date.now() - Math.max(startTime, this.lastRequestTime) > IDLE_INTERVAL_MS;
    await expect.poll(isIdle, { timeout: SYNC_TIMEOUT_MS, intervals: [50] }).toBe(true);
  }

  /** Scrolls the visible list to its top, pulls it down and waits for the sync. */
  async pullToRefresh(): Promise<void> {
    const control = this.page.getByTestId('refresh-control').filter({ visible: true }).last();
    await control.evaluate(({ firstElementChild }) => {
      if (firstElementChild) firstElementChild.scrollTop = 0;
    });
    await drag(control, { deltaY: 160, origin: { x: 0.02, y: 0.2 } });
    await this.waitForSync();
  }

  async dismissBrief(): Promise<void> {
    await this.page.getByRole('button', { name: 'Start day' }).click();
    await expect(this.page).toHaveURL('/');
  }

  /** Makes the server unreachable while the phone stays online. */
  async blockApi(): Promise<void> {
    await this.page.route(`${this.apiUrl}/**`, (route) => route.abort());
  }

  async unblockApi(): Promise<void> {
    await this.page.unroute(`${this.apiUrl}/**`);
  }

  /** Call before `launch` or `connect`: changes in Google then arrive only with a sync. */
  async blockLiveUpdates(): Promise<void> {
    await this.page.routeWebSocket(/\/live$/, (socket) => socket.close());
  }

  private removeRequest(request: Request): void {
    if (this.pendingRequests.delete(request)) this.lastRequestTime = Date.now();
  }
}
