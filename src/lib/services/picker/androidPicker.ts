import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { getDeviceLocale } from '../locale';
import type { PickerRequest } from './dateTimePicker';

export function openAndroidPicker(request: PickerRequest): Promise<Date | null> {
  const { mode, value, timeZoneName, weekStart } = request;
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName,
      firstDayOfWeek: weekStart,
      is24Hour: getDeviceLocale().uses24HourClock,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}
