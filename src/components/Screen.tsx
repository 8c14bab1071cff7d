import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/lib/theme';

import { FormScrollView } from './FormScrollView';
import { useBottomInset } from './useBottomInset';

const FOOTER_KEYBOARD_GAP = 8;

type ScreenProps = {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** When false, `children` fill the screen without a gutter or a bottom inset. */
  isScrollable?: boolean;
  contentClassName?: string;
  children: ReactNode;
};

export function Screen({
  header,
  footer,
  isScrollable = true,
  contentClassName = '',
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  return (
    // Android draws edge to edge and does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so a footer needs no inset above it.
      keyboardVerticalOffset={footer ? FOOTER_KEYBOARD_GAP - bottomInset : 0}
      style={{
        flex: 1,
        paddingTop: Math.max(insets.top, 8),
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <LinearGradient
        colors={[colors.background, colors['background-end']]}
        style={StyleSheet.absoluteFill}
      />
      {header}
      {isScrollable ? (
        <FormScrollView
          className={`grow px-4 ${contentClassName}`}
          style={{ paddingBottom: footer ? 16 : bottomInset + 16 }}
        >
          {children}
        </FormScrollView>
      ) : (
        <View className={`flex-1 ${contentClassName}`}>{children}</View>
      )}
      {footer ? (
        <View className="gap-2 px-4 pt-2" style={{ paddingBottom: bottomInset }}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}
