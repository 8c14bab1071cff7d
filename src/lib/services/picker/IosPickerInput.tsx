import NativePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import { useTheme } from '@/lib/theme';

import type { PickerInputProps } from './PickerSheet';

export function IosPickerInput({
  mode,
  value,
  timeZoneName,
  onChange,
}: PickerInputProps): ReactElement {
  const { scheme, colors } = useTheme();
  return (
    <NativePicker
      mode={mode}
      value={value}
      timeZoneName={timeZoneName}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={scheme}
      accentColor={colors.primary}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
