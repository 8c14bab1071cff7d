import { randomUUID } from 'expo-crypto';

import { deleteExpoSqliteDatabase, openExpoSqliteDriver } from '@/lib/database/expoSqliteDriver';
import { createPlanner, type Planner, type PlannerOptions } from '@/lib/planner/createPlanner';

import type { Services } from './types';

/** Opens the planner once, and again only after a failure or a deletion. */
export function createPlannerOpener(
  options: Pick<PlannerOptions, 'apiUrl' | 'secureStorage' | 'clock'>,
): Pick<Services, 'openPlanner' | 'deleteDatabase'> {
  let planner: Promise<Planner> | undefined;

  return {
    openPlanner() {
      planner ??= openExpoSqliteDriver().then(
        (driver) => createPlanner({ ...options, driver, createId: randomUUID }),
        (error: unknown) => {
          planner = undefined;
          throw error;
        },
      );
      return planner;
    },
    deleteDatabase() {
      planner = undefined;
      return deleteExpoSqliteDatabase();
    },
  };
}
