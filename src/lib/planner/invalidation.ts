import type { Query, QueryClient } from '@tanstack/react-query';

import type { Topic } from '@/lib/database/database';

import type { Planner } from './createPlanner';

const FIRST_SYNC_INTERVAL_MS = 250;

/**
 * Refetches the queries whose `meta.topics` a commit changed. A first sync commits page after
 * page, so there the first commit is shown at once and later ones at intervals.
 */
export function invalidateOnCommits(planner: Planner, queryClient: QueryClient): () => void {
  const changedTopics = new Set<Topic>();
  let cooldown: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    cooldown = undefined;
    if (changedTopics.size === 0) return;

    const topics = new Set(changedTopics);
    changedTopics.clear();
    const predicate = (query: Query): boolean =>
      ((query.meta?.topics ?? []) as Topic[]).some((topic) => topics.has(topic));
    // A screen that opens later must not start from data that this commit made stale.
    queryClient.removeQueries({
      predicate: (query) => predicate(query) && query.getObserversCount() === 0,
    });
    void queryClient.invalidateQueries({ predicate });

    const isFirstSync = Object.keys(planner.sync.status.getState().firstSyncs).length > 0;
    if (isFirstSync && topics.has('items')) cooldown = setTimeout(flush, FIRST_SYNC_INTERVAL_MS);
  }

  const unsubscribe = planner.subscribeToCommits((topics) => {
    topics.forEach((topic) => changedTopics.add(topic));
    if (cooldown === undefined) flush();
  });
  return () => {
    unsubscribe();
    clearTimeout(cooldown);
  };
}
