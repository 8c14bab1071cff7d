import { useCallback, useEffect, useState } from 'react';

import type { Planner } from '@/lib/planner';
import { useServices } from '@/lib/services';

type PlannerLoader = {
  planner: Planner | null;
  /** The step that failed last. */
  failure: 'open' | 'reset' | null;
  retry: () => void;
  /** Replaces the local database with an empty one. */
  reset: () => void;
};

export function usePlannerLoader(): PlannerLoader {
  const { openPlanner, deleteDatabase } = useServices();
  const [planner, setPlanner] = useState<Planner | null>(null);
  const [failure, setFailure] = useState<PlannerLoader['failure']>(null);

  const loadPlanner = useCallback(() => {
    openPlanner().then(setPlanner, (error: unknown) => {
      console.warn('Opening the local database failed', error);
      setFailure('open');
    });
  }, [openPlanner]);

  useEffect(loadPlanner, [loadPlanner]);

  function resetDatabase(): void {
    setPlanner(null);
    setFailure(null);
    deleteDatabase().then(loadPlanner, (error: unknown) => {
      console.warn('Deleting the local database failed', error);
      setFailure('reset');
    });
  }

  return { planner, failure, retry: loadPlanner, reset: resetDatabase };
}
