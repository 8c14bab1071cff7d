import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatTitle } from '@/lib/agenda';
import type { SkippedEvent } from '@/lib/calendarImport/types';

export function SkippedEventRow({ event }: { event: SkippedEvent }): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3 px-3.5 py-2.5">
      <Icon icon={TriangleAlert} size={22} color="warning" />
      <View className="flex-1 gap-0.5">
        <Text variant="row" color="muted" numberOfLines={2} className="text-left">
          {formatTitle(event.title)}
        </Text>
        <Text variant="detail" color="warning">
          {event.reason}
        </Text>
      </View>
    </View>
  );
}
