import type { ReactElement } from 'react';

import { ErrorState } from '@/components/EmptyState';
import { RouteSheet } from '@/components/Sheet';
import { SkeletonRows } from '@/components/Skeleton';

import { PlanEditor } from './components/PlanEditor';
import { usePlanItems } from './hooks/usePlanItems';

export function PlanDayScreen(): ReactElement {
  const { items, isError, retry } = usePlanItems();

  function renderContent(): ReactElement {
    if (isError) return <ErrorState onRetry={retry} />;
    return items ? <PlanEditor items={items} /> : <SkeletonRows />;
  }

  return <RouteSheet title="Plan my day">{renderContent()}</RouteSheet>;
}
