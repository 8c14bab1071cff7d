import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { getDeviceLocale } from '../locale';
import type { PickerRequest } from './dateTimePicker';

export function openAndroidPicker({ mode, value, weekStart }: PickerRequest): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      firstDayOfWeek: weekStart,
      is24Hour: getDeviceLocale().uses24HourClock,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}
