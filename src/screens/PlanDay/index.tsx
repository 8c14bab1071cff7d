import type { ReactElement } from 'react';

import { ErrorState } from '@/components/EmptyState';
import { RouteSheet } from '@/components/Sheet';
import { SkeletonRows } from '@/components/Skeleton';
import { useTodayItems } from '@/components/useTodayItems';

import { PlanEditor } from './components/PlanEditor';

export function PlanDayScreen(): ReactElement {
  const { items, isError, retry } = useTodayItems();

  function renderContent(): ReactElement {
    if (isError) return <ErrorState onRetry={retry} />;
    return items ? <PlanEditor items={items} /> : <SkeletonRows />;
  }

  return <RouteSheet title="Plan my day">{renderContent()}</RouteSheet>;
}
