import CloudOff from 'lucide-react-native/icons/cloud-off';
import Coffee from 'lucide-react-native/icons/coffee';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState, ErrorState } from '@/components/EmptyState';
import { Skeleton, SkeletonRows } from '@/components/Skeleton';
import { openQuickAdd } from '@/components/TabBar';

import type { DayStatus } from '../rows';

type DayStatusViewProps = { status: DayStatus; onRetry: () => void };

/** Takes the place of a day's items when there are none to show. */
export function DayStatusView({ status, onRetry }: DayStatusViewProps): ReactElement {
  switch (status) {
    case 'ready':
      return (
        <EmptyState
          icon={Coffee}
          title="Nothing planned – add something?"
          action={{ label: 'Quick add', icon: Plus, onPress: openQuickAdd }}
        />
      );
    case 'notDownloaded':
    case 'syncInterrupted':
      return (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title="This day isn’t downloaded"
          message="It loads as soon as Google can be reached."
          action={{ label: 'Try again', icon: RotateCw, onPress: onRetry }}
        />
      );
    case 'error':
      return <ErrorState title="Your day didn’t load" onRetry={onRetry} />;
    case 'loading':
    case 'syncing':
      return (
        <View className="gap-3.5 pt-6">
          <Skeleton className="h-4 w-24" />
          <SkeletonRows rowCount={4} />
        </View>
      );
  }
}
