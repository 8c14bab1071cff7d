import { BackHandler, TextInput } from 'react-native';

/** Adds what React Native Web lacks of React Native's API and behavior. */
export function installPolyfills(): void {
  // BottomSheetTextInput calls this on blur.
  TextInput.State.currentlyFocusedInput = () =>
    document.activeElement as unknown as ReturnType<typeof TextInput.State.currentlyFocusedInput>;

  // A browser has no hardware back button, and React Native Web logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove() {} });

  // Focusing a field in a sheet that is still sliding in would scroll the sheet's clipped parent.
  const { focus } = HTMLElement.prototype;
  HTMLElement.prototype.focus = function focusWithoutScrolling(options) {
    focus.call(this, { preventScroll: true, ...options });
  };
}
