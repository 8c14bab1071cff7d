import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';

const NAME_WIDTHS = ['w-2/5', 'w-3/5', 'w-1/2'];

export function GroupsSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {NAME_WIDTHS.map((nameWidth) => (
        <Card key={nameWidth} className="gap-2.5 px-4 py-3.5">
          <View className="flex-row items-center gap-3">
            <View className="h-10 w-10 rounded-lg bg-border" />
            <View className="flex-1 gap-2">
              <Skeleton className={`h-3.5 ${nameWidth}`} />
              <Skeleton className="h-2.5 w-1/3" />
            </View>
          </View>
          <Skeleton className="h-[5px]" />
          <Skeleton className="my-1 h-2.5 w-3/5" />
        </Card>
      ))}
    </View>
  );
}
