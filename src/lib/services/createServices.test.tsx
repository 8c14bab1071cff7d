import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Alert, Platform } from 'react-native';

import { createServices } from './createServices';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));

// On Android, importing these requires native modules that jest-expo does not mock.
jest.mock('./notifications', () => ({ createNotifications: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const OPTIONS = { apiUrl: 'https://api.example.com' };

/** Chooses `date` in whichever picker this platform presents. */
async function pickDate(date: Date): Promise<string | null> {
  const { dateTimePicker, DialogHost } = createServices(OPTIONS);
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation((props) =>
      props.onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date),
    );

  const result = dateTimePicker.pickDate({ title: 'Due', value: '2027-01-12' });
  if (Platform.OS === 'ios') {
    render(<DialogHost />);
    act(() => screen.UNSAFE_getByType(NativePicker).props.onValueChange({}, date));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
  return result;
}

test('a build without an API address names the missing setting', () => {
  expect(() => createServices()).toThrow('set API_URL when building');
});

test('the native date picker resolves to the chosen date', async () => {
  expect(await pickDate(new Date(2027, 1, 3))).toBe('2027-02-03');
});

test('dismissing the confirm dialog counts as cancelling', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, _buttons, options) => options?.onDismiss?.());

  const actual = await createServices(OPTIONS).confirm({
    title: 'Delete?',
    confirmLabel: 'Delete',
  });

  expect(actual).toBe(false);
});
