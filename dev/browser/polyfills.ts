import { BackHandler, TextInput } from 'react-native';

/** Adds the parts of React Native's API that React Native Web lacks. */
export function installPolyfills(): void {
  // BottomSheetTextInput calls this on blur.
  TextInput.State.currentlyFocusedInput = () =>
    document.activeElement as unknown as ReturnType<typeof TextInput.State.currentlyFocusedInput>;

  // A browser has no hardware back button, and React Native Web logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove() {} });
}
