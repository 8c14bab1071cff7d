import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';

import { GRID_TOP_PADDING, HOUR_COLUMN_WIDTH, HOUR_HEIGHT } from '../metrics';

const HOUR_COUNT = 14;

/** The grid's lines, shown until it has measured itself and scrolled to its first hour. */
export function GridSkeleton(): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className="absolute inset-0 overflow-hidden"
      style={{ paddingTop: GRID_TOP_PADDING }}
    >
      {Array.from({ length: HOUR_COUNT }, (_, index) => (
        <View key={index} className="flex-row" style={{ height: HOUR_HEIGHT }}>
          <View className="pl-3" style={{ width: HOUR_COLUMN_WIDTH }}>
            <Skeleton className="-mt-1 h-2.5 w-8" />
          </View>
          <View className="h-px flex-1 bg-border" />
        </View>
      ))}
    </View>
  );
}
