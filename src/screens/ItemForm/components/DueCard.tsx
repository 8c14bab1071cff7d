import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import type { ItemFormValues } from '@/lib/itemForm';

import { MissingChip } from './MissingChip';
import { DateButton } from './PickerButtons';
import { PickerRow } from './PickerRow';

export function DueCard({ isFlagged }: { isFlagged: boolean }): ReactElement {
  const { field } = useController<ItemFormValues, 'due'>({ name: 'due' });
  return (
    <Card>
      <PickerRow icon={CalendarCheck} label="Due">
        {isFlagged && field.value === null && <MissingChip />}
        <DateButton label="Due date" value={field.value} onChange={field.onChange} />
        {field.value !== null && (
          <View className="-ml-1.5 -mr-2.5">
            <IconButton
              icon={X}
              label="Remove due date"
              variant="plain"
              color="muted"
              onPress={() => field.onChange(null)}
            />
          </View>
        )}
      </PickerRow>
    </Card>
  );
}
