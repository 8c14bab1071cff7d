import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AccountFilter } from '@/components/AccountFilter';
import { Button } from '@/components/Button';
import { useHasLargeText, useIsNarrow } from '@/components/useIsNarrow';
import { useAccountProfiles } from '@/lib/planner';
import { useAccountFilter } from '@/lib/selection';

import type { DashboardContent } from '../rows';

/** The account filter, and "Plan my day" while today has tasks to plan. */
export function DayToolbar({ content }: { content: DashboardContent }): ReactElement {
  const { agenda, today, carriedOver } = content;
  const isNarrow = useIsNarrow();
  const accountCount = useAccountProfiles().length;
  const isFiltered = useAccountFilter() !== null;
  const hasFilter = accountCount > 1;
  const hasLargeText = useHasLargeText();
  // The short label leaves the width to the filter's chips.
  const hasShortLabel = accountCount > 2 || (isNarrow && isFiltered) || (hasLargeText && hasFilter);
  const canPlan = agenda.date === today && agenda.openTasks.length + carriedOver.length > 0;
  return (
    <View className="-mb-2 mt-1 flex-row items-center gap-x-2">
      <AccountFilter className="shrink" />
      {canPlan && (
        <Button
          label={hasShortLabel ? 'Plan' : 'Plan my day'}
          aria-label="Plan my day"
          icon={isNarrow && hasFilter ? undefined : CalendarClock}
          className={hasFilter ? 'ml-auto' : 'flex-1'}
          variant="tinted"
          size="small"
          onPress={() => router.push('/plan')}
        />
      )}
    </View>
  );
}
