import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useMemo } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonRows } from '@/components/Skeleton';
import { StatusBanners } from '@/components/StatusBanners';
import { Text } from '@/components/Text';
import { useDateFormatter } from '@/components/useDateFormatter';
import { useOpenToday } from '@/components/useOpenToday';
import { buildBrief } from '@/lib/agenda';
import { useNow, useTimezone, useToday } from '@/lib/clock';
import { goBack } from '@/lib/navigation';
import { usePlanner } from '@/lib/planner';
import { reportFailure } from '@/lib/toast';

import { BriefList } from './components/BriefList';
import { useTodayItems } from './hooks/useTodayItems';

export function BriefScreen(): ReactElement {
  const planner = usePlanner();
  const now = useNow();
  const today = useToday();
  const timeZone = useTimezone();
  const formatter = useDateFormatter();
  const openToday = useOpenToday();
  const { data: items, isError, refetch } = useTodayItems();
  const brief = useMemo(() => items && buildBrief(items, now, timeZone), [items, now, timeZone]);
  const canPlan = brief !== undefined && brief.topTasks.length + brief.carriedOver.length > 0;

  useEffect(() => {
    void reportFailure(planner.settings.update({ lastBriefShownDate: today }));
  }, [planner, today]);

  function renderContent(): ReactElement {
    if (isError) return <ErrorState onRetry={() => void refetch()} className="flex-1" />;
    return brief ? <BriefList brief={brief} /> : <BriefSkeleton />;
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <View className="flex-row items-center justify-between gap-2 px-4 py-1">
          <Text role="heading" variant="overline" maxFontSizeMultiplier={1.5} className="shrink">
            {`Daily Brief · ${formatter.formatShortDate(today)}`}
          </Text>
          <IconButton icon={X} label="Close" onPress={goBack} />
        </View>
      }
      footer={
        <View className="flex-row flex-wrap gap-2">
          {canPlan && (
            <Button
              label="Plan my day"
              variant="tinted"
              className="grow"
              onPress={() => router.push('/plan')}
            />
          )}
          <Button label="Start day" className="grow-[3]" onPress={openToday} />
        </View>
      }
    >
      <StatusBanners className="px-4 pb-3 pt-1" />
      {renderContent()}
    </Screen>
  );
}

function BriefSkeleton(): ReactElement {
  return (
    <View className="gap-3 px-4 pt-1">
      <Skeleton className="h-7 w-3/5" />
      <Skeleton className="mb-1.5 h-7 w-4/5" />
      <SkeletonRows rowCount={5} />
    </View>
  );
}
