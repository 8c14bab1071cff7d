import { format } from 'date-fns/format';
import { setHours } from 'date-fns/setHours';
import { setMinutes } from 'date-fns/setMinutes';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { useLocale } from '@/lib/clock';
import type { PickerInputProps } from '@/lib/services/picker/PickerSheet';

import { PickerCell } from './PickerCell';

const COLUMN_COUNT = 6;
const HOURS = Array.from({ length: 24 }, (_, index) => index);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

/** `instant` holds the time in UTC, as the time picker's request says. */
export function TimeGrid({ value: instant, onChange }: PickerInputProps): ReactElement {
  const { uses24HourClock } = useLocale();
  const value = new Date(2001, 0, 1, instant.getUTCHours(), instant.getUTCMinutes());

  function selectTime(hour: number, minute: number): void {
    onChange(new Date(Date.UTC(2001, 0, 1, hour, minute)));
  }

  return (
    <View className="w-full max-w-96 gap-2 px-2">
      <Text className="py-1 text-center font-display text-title text-foreground">
        {format(value, uses24HourClock ? 'HH:mm' : 'h:mm a')}
      </Text>
      <View className="flex-row flex-wrap">
        {HOURS.map((hour) => (
          <PickerCell
            key={hour}
            text={format(setHours(value, hour), uses24HourClock ? 'HH' : 'haaa')}
            label={`Hour ${hour}`}
            columnCount={COLUMN_COUNT}
            isSelected={hour === value.getHours()}
            onPress={() => selectTime(hour, value.getMinutes())}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap border-t border-border pt-2">
        {MINUTES.map((minute) => (
          <PickerCell
            key={minute}
            text={format(setMinutes(value, minute), ':mm')}
            label={`Minute ${minute}`}
            columnCount={COLUMN_COUNT}
            isSelected={minute === value.getMinutes()}
            onPress={() => selectTime(value.getHours(), minute)}
          />
        ))}
      </View>
    </View>
  );
}
