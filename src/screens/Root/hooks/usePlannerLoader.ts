import { useCallback, useEffect, useState } from 'react';

import type { Planner } from '@/lib/planner';
import { useServices } from '@/lib/services';

type PlannerLoader = { planner: Planner | null; hasFailed: boolean; retry: () => void };

export function usePlannerLoader(): PlannerLoader {
  const { openPlanner } = useServices();
  const [planner, setPlanner] = useState<Planner | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const loadPlanner = useCallback(() => {
    openPlanner().then(setPlanner, (error: unknown) => {
      console.warn('Opening the local database failed', error);
      setHasFailed(true);
    });
  }, [openPlanner]);

  useEffect(loadPlanner, [loadPlanner]);

  return { planner, hasFailed, retry: loadPlanner };
}
