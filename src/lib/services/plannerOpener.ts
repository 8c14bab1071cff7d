import { randomUUID } from 'expo-crypto';

import { openExpoSqliteDriver } from '@/lib/database/expoSqliteDriver';
import { createPlanner, type Planner, type PlannerOptions } from '@/lib/planner/createPlanner';

/** The returned function opens the planner once, and tries again only after a failure. */
export function createPlannerOpener(
  options: Pick<PlannerOptions, 'apiUrl' | 'secureStorage' | 'clock'>,
): () => Promise<Planner> {
  let planner: Promise<Planner> | undefined;

  return function openPlanner() {
    planner ??= openExpoSqliteDriver().then(
      (driver) => createPlanner({ ...options, driver, createId: randomUUID }),
      (error: unknown) => {
        planner = undefined;
        throw error;
      },
    );
    return planner;
  };
}
