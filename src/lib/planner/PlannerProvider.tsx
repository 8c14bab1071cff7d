import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';

import type { Planner } from './createPlanner';
import { invalidateOnCommits } from './invalidation';

const PlannerReactContext = createContext<Planner | null>(null);

function createQueryClient(): QueryClient {
  // Queries read SQLite: they need no network, and only a commit makes them stale.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

type PlannerProviderProps = { planner: Planner; children: ReactNode };

export function PlannerProvider({ planner, children }: PlannerProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => {
    const unsubscribe = invalidateOnCommits(planner, queryClient);
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [planner, queryClient]);

  return (
    <PlannerReactContext value={planner}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </PlannerReactContext>
  );
}

export function usePlanner(): Planner {
  const planner = useContext(PlannerReactContext);
  if (!planner) throw new Error('usePlanner needs a PlannerProvider above it');
  return planner;
}
