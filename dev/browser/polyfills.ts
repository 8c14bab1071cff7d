import { BackHandler, TextInput, UIManager } from 'react-native';

/** Adds what React Native Web lacks of React Native's API and behavior. */
export function installPolyfills(): void {
  // BottomSheetTextInput calls this on blur.
  TextInput.State.currentlyFocusedInput = () =>
    document.activeElement as unknown as ReturnType<typeof TextInput.State.currentlyFocusedInput>;

  // A browser has no hardware back button, and React Native Web logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove() {} });

  // A phone measures at once. React Native Web waits for a timer and then calls an earlier
  // render's `onLayout`, in which FlashList throws for a row that has left the list since.
  UIManager.measure = (handle, callback) => {
    const element = handle as unknown as HTMLElement;
    if (!element.isConnected) return;
    const { offsetLeft, offsetTop, offsetWidth, offsetHeight } = element;
    const { left, top } = element.getBoundingClientRect();
    callback(offsetLeft, offsetTop, offsetWidth, offsetHeight, left, top);
  };

  // Focusing a field in a sheet that is still sliding in would scroll the sheet's clipped parent.
  const { focus } = HTMLElement.prototype;
  HTMLElement.prototype.focus = function focusWithoutScrolling(options) {
    focus.call(this, { preventScroll: true, ...options });
  };
}
