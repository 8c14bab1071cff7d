import { randomUUID } from 'expo-crypto';

import { openExpoSqliteDriver } from '@/lib/database/expoSqliteDriver';
import { createPlanner, type Planner, systemClock } from '@/lib/planner';

export type SecureStorage = Parameters<typeof createPlanner>[0]['secureStorage'];

/** The returned function opens the planner once, and tries again only after a failure. */
export function createPlannerOpener(
  apiUrl: string,
  secureStorage: SecureStorage,
): () => Promise<Planner> {
  let planner: Promise<Planner> | undefined;

  async function openPlanner(): Promise<Planner> {
    try {
      const driver = await openExpoSqliteDriver();
      return createPlanner({
        driver,
        apiUrl,
        secureStorage,
        clock: systemClock,
        createId: randomUUID,
      });
    } catch (error) {
      planner = undefined;
      throw error;
    }
  }

  return () => (planner ??= openPlanner());
}
