import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard } from './Card';

const TITLE_WIDTHS = ['w-3/5', 'w-2/5', 'w-4/6'];

/** One placeholder shape; `className` gives its size. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={`rounded-full bg-border ${className}`} />;
}

/** A card of placeholder rows, shaped like event and task rows. */
export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  return (
    <ListCard accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-16 flex-row items-center gap-3 px-3.5">
          <Skeleton className="h-6 w-6" />
          <View className="flex-1 gap-2">
            <Skeleton className={`h-3.5 ${TITLE_WIDTHS[index % TITLE_WIDTHS.length]}`} />
            <Skeleton className="h-2.5 w-1/4" />
          </View>
        </View>
      ))}
    </ListCard>
  );
}
