import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ErrorState } from '@/components/EmptyState';
import { FieldError } from '@/components/FieldError';
import { RouteSheet } from '@/components/Sheet';
import { SkeletonRows } from '@/components/Skeleton';
import type { DayPlan } from '@/lib/agenda';
import { formatCount } from '@/lib/text';

import { PlanEditor } from './components/PlanEditor';
import { useDayPlan } from './hooks/useDayPlan';
import { usePlanItems } from './hooks/usePlanItems';
import { useSavePlan } from './hooks/useSavePlan';

function getConfirmLabel({ blocks, unscheduled }: DayPlan): string {
  return blocks.length > 0
    ? `Add ${formatCount(blocks.length, 'block')} to my calendar`
    : `Move ${formatCount(unscheduled.length, 'task')} to tomorrow`;
}

export function PlanDayScreen(): ReactElement {
  const { data: items, isError, refetch } = usePlanItems();
  const adjustablePlan = useDayPlan(items ?? []);
  const { plan, movesUnscheduled } = adjustablePlan;
  const { save, isSaving, errorMessage, clearError } = useSavePlan(plan, movesUnscheduled);
  const canSave = !isError && plan.blocks.length + plan.unscheduled.length > 0;

  function removeTask(taskId: string): void {
    adjustablePlan.removeTask(taskId);
    // The error can name the removed task.
    clearError();
  }

  function renderContent(): ReactElement {
    if (isError) return <ErrorState onRetry={() => void refetch()} />;
    if (!items) return <SkeletonRows />;
    return <PlanEditor {...adjustablePlan} items={items} removeTask={removeTask} />;
  }

  return (
    <RouteSheet
      title="Plan my day"
      footer={
        canSave && (
          <>
            <FieldError message={errorMessage} />
            <Button
              label={getConfirmLabel(plan)}
              isLoading={isSaving}
              onPress={() => void save()}
            />
          </>
        )
      }
    >
      {renderContent()}
    </RouteSheet>
  );
}
