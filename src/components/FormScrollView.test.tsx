import { fireEvent, render, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  type MeasureLayoutOnSuccessCallback,
  ScrollView,
  TextInput,
} from 'react-native';

import { FormScrollView } from './FormScrollView';

const VIEWPORT_HEIGHT = 300;

/** Shows the keyboard for an input at `top`, and returns the scroll requests. */
function showKeyboard({ top, height }: { top: number; height: number }): unknown[] {
  const input = {
    measureLayout: (_content: unknown, onSuccess: MeasureLayoutOnSuccessCallback) =>
      onSuccess(0, top, 320, height),
  };
  Object.assign(TextInput, { State: { currentlyFocusedInput: () => input } });
  render(<FormScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });

  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } });

  return scrollView.instance.scrollTo.mock.calls.flat();
}

test('an input behind the keyboard is scrolled above it', () => {
  expect(showKeyboard({ top: 500, height: 44 })).toEqual([{ y: 284 }]);
});

test('an input that is in view is not scrolled', () => {
  expect(showKeyboard({ top: 100, height: 44 })).toEqual([]);
});

test('an input that is taller than the viewport is scrolled to its first line', () => {
  expect(showKeyboard({ top: 500, height: 900 })).toEqual([{ y: 500 }]);
});
