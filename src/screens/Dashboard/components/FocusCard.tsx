import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ItemRow } from '@/components/ItemRow';
import type { Entry } from '@/lib/agenda';
import type { PlainDate } from '@/lib/model';
import { usePlanner } from '@/lib/planner';
import { reportFailure } from '@/lib/toast';

/** The item that is pinned with "Do first" for `date`. */
export function FocusCard({ entry, date }: { entry: Entry; date: PlainDate }): ReactElement {
  const planner = usePlanner();
  const { item } = entry;
  return (
    <View className="pt-3.5">
      <Card role="region" aria-label="Do first">
        <Banner
          isFlush
          icon={Pin}
          tone="primary"
          message="Do first"
          action={{
            label: 'Unpin',
            onPress: () => void reportFailure(planner.items.setFocus(null, date)),
          }}
        />
        <ItemRow entry={entry} showsDate={item.kind === 'task' && item.due !== date} />
      </Card>
    </View>
  );
}
