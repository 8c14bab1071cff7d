import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Item } from '@/lib/model';
import { createPlanner, type Planner } from '@/lib/planner/createPlanner';

import { TIMEZONE, toDateTime, TODAY } from '../../e2e/support/time';
import { openSqlJsDriver } from '../sqlJsDriver';
import { grantConsent } from '../testing/consent';
import { createMemoryStorage } from '../testing/memoryStorage';
import { createVirtualClock } from '../testing/virtualClock';
import { createNetwork } from './network';

const POLL_INTERVAL_MS = 5;
const IDLE_TIMEOUT_MS = 60_000;

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** The app's real planner and SQLite database, on a virtual clock and an unreliable network. */
export async function createPhone(apiUrl: string, timeZone = TIMEZONE) {
  const clock = createVirtualClock(Date.parse(toDateTime('09:00', TODAY)), timeZone);
  const driver = await openSqlJsDriver();
  const storage = createMemoryStorage();
  const network = createNetwork();
  let launchCount = 0;

  function launchPlanner(): Planner {
    const launchNumber = launchCount;
    /** Once the app is killed, whatever its old process attempts never happens. */
    function bindToLaunch<Inputs extends unknown[], Result>(
      call: (...inputs: Inputs) => Promise<Result>,
    ) {
      return (...inputs: Inputs): Promise<Result> =>
        launchNumber === launchCount ? call(...inputs) : new Promise(() => undefined);
    }
    const planner = createPlanner({
      apiUrl,
      clock,
      timers: clock,
      createId: randomUUID,
      driver: { execute: bindToLaunch(driver.execute) },
      adapter: bindToLaunch(network.adapter),
      secureStorage: {
        getItem: bindToLaunch(storage.getItem),
        setItem: bindToLaunch(storage.setItem),
        deleteItem: bindToLaunch(storage.deleteItem),
      },
    });
    planner.sync.setConnected(network.isOnline);
    void planner.sync.start();
    return planner;
  }

  const phone = {
    planner: launchPlanner(),
    clock,
    network,

    /**
     * Kills the app and launches it again. SQLite runs in microtasks here, so waiting for a timer
     * first means that the kill falls between transactions, which a rollback would equal.
     */
    async restart(): Promise<void> {
      await sleep(0);
      launchCount += 1;
      phone.planner = launchPlanner();
    },

    setOnline(isOnline: boolean): void {
      network.isOnline = isOnline;
      phone.planner.sync.setConnected(isOnline);
    },

    async connect(email: string): Promise<void> {
      await phone.planner.accounts.connect(await grantConsent(apiUrl, email));
    },

    /** Resolves when nothing more happens until the virtual clock advances. */
    async waitUntilIdle(): Promise<void> {
      const deadline = Date.now() + IDLE_TIMEOUT_MS;
      do {
        if (Date.now() > deadline) {
          throw new Error(`The phone was still syncing after ${IDLE_TIMEOUT_MS} ms`);
        }
        await sleep(POLL_INTERVAL_MS);
      } while (network.isBusy() || phone.planner.sync.status.getState().isSyncing);
    },

    async listItems(): Promise<Item[]> {
      const { items } = await phone.planner.items.search({ text: '' });
      return items.sort((first, second) => first.title.localeCompare(second.title));
    },

    close(): void {
      launchCount += 1;
      driver.close();
    },
  };
  return phone;
}
