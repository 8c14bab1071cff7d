import BottomSheet, {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useCallback, useEffect, useId, useLayoutEffect, useRef } from 'react';
import { BackHandler, Platform, Pressable, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';
import { dismissToast } from '@/lib/toast';

import { SheetBody, type SheetBodyProps } from './SheetBody';
import { WindowOverlay } from './WindowOverlay';

const CLOSE_DURATION_MS = 200;

type SheetProps = SheetBodyProps & {
  /** Called on a backdrop press, Android back and a drag down. */
  onClose: () => void;
  /** Turns off dragging down, so that `onClose` can ask before it drops typed text. */
  hasUnsavedInput?: boolean;
};

/** A sheet inside a screen. Its children render in a portal, outside the screen's own contexts. */
export function Sheet({ isOpen, ...props }: SheetProps & { isOpen: boolean }): ReactElement | null {
  return isOpen ? <PresentedSheet {...props} /> : null;
}

/** The body of a transparent modal route. */
export function RouteSheet({
  onClose = goBack,
  hasUnsavedInput,
  ...bodyProps
}: Omit<SheetProps, 'onClose'> & { onClose?: () => void }): ReactElement {
  const { sheetProps, requestClose } = useSheetProps(onClose, hasUnsavedInput);
  return (
    <BottomSheet {...sheetProps} onClose={requestClose}>
      <SheetBody {...bodyProps} onEscape={requestClose} />
    </BottomSheet>
  );
}

/** BottomSheetModal would stay on screen for good if it unmounted before it began to slide in. */
function PresentedSheet({ onClose, hasUnsavedInput, ...bodyProps }: SheetProps): ReactElement {
  // The portal's host adds no keys, and one sheet can open while another slides out.
  const key = useId();
  const sheetRef = useRef<BottomSheet>(null);
  const { sheetProps, requestClose } = useSheetProps(onClose, hasUnsavedInput);

  function slideOut(removePortal: () => void): void {
    sheetRef.current?.forceClose({ duration: CLOSE_DURATION_MS });
    setTimeout(removePortal, CLOSE_DURATION_MS);
  }

  return (
    <Portal handleOnUnmount={slideOut}>
      <WindowOverlay key={key}>
        <BottomSheet {...sheetProps} ref={sheetRef} onClose={requestClose}>
          <SheetBody {...bodyProps} onEscape={requestClose} />
        </BottomSheet>
      </WindowOverlay>
    </Portal>
  );
}

function useSheetProps(
  onClose: () => void,
  hasUnsavedInput = false,
): { sheetProps: Partial<BottomSheetProps>; requestClose: () => void } {
  const topInset = useSafeAreaInsets().top + 16;
  const { height: windowHeight } = useWindowDimensions();
  const isFocused = useIsFocused();

  // An earlier toast would cover the sheet, and its action would open a screen beneath it.
  useLayoutEffect(dismissToast, []);

  // Cleared on unmount: the end of the closing animation must not close a sheet opened since.
  const onCloseRef = useRef<(() => void) | null>(null);
  useLayoutEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, requestClose]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} onPress={requestClose} />,
    [requestClose],
  );

  return {
    requestClose,
    sheetProps: {
      // The library's defaults merge the whole sheet into one "adjustable" element.
      accessible: false,
      accessibilityRole: null,
      accessibilityLabel: null,
      backdropComponent: renderBackdrop,
      backgroundComponent: SheetBackground,
      handleComponent: SheetHandle,
      enablePanDownToClose: !hasUnsavedInput,
      enableOverDrag: false,
      overDragResistanceFactor: 0,
      enableBlurKeyboardOnGesture: true,
      keyboardBlurBehavior: 'restore',
      topInset,
      // After the window is resized, the library ignores a move to exactly the full height.
      maxDynamicContentSize: windowHeight - topInset - 1,
    },
  };
}

function SheetBackdrop({
  animatedIndex,
  style,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }): ReactElement {
  const { colors, scheme } = useTheme();
  const maxOpacity = scheme === 'dark' ? 0.65 : 0.4;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.value, [-1, 0], [0, maxOpacity], 'clamp'),
  }));
  return (
    <Animated.View style={[style, { backgroundColor: colors.scrim }, fadeStyle]}>
      <Pressable role="button" aria-label="Close sheet" onPress={onPress} className="flex-1" />
    </Animated.View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View className="pointer-events-none rounded-t-sheet bg-sheet" style={style} />;
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center py-2.5">
      <View className="h-[5px] w-9 rounded-full bg-fill-strong" />
    </View>
  );
}
