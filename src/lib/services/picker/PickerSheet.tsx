import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, Text, View } from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DialogProps } from '../createDialog';
import type { PickerRequest } from './dateTimePicker';

export type PickerInputProps = PickerRequest & { onChange: (value: Date) => void };

type PickerSheetProps = DialogProps<PickerRequest, Date> & {
  Input: ComponentType<PickerInputProps>;
};

const TRANSITION_MS = 200;
/** Keeps Cancel, the title and Done on one row. */
const MAX_FONT_SCALE = 1.3;
const BUTTON_CLASS = 'min-h-11 min-w-20 items-center justify-center px-3 active:opacity-60';

/** iOS has no picker dialog, only an inline control, so this sheet presents it. */
export function PickerSheet({ request, onClose, Input }: PickerSheetProps): ReactElement {
  const [value, setValue] = useState(request.value);
  const insets = useSafeAreaInsets();

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      testID="picker"
      role="dialog"
      aria-modal
      aria-label={request.title}
      onAccessibilityEscape={() => onClose(null)}
      className="absolute inset-0 justify-end"
    >
      <Animated.View entering={FadeIn.duration(TRANSITION_MS)} style={StyleSheet.absoluteFill}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={() => onClose(null)}
          className="flex-1 bg-scrim opacity-40"
        />
      </Animated.View>
      <Animated.View entering={FadeInDown.duration(TRANSITION_MS)}>
        <View className="rounded-t-sheet bg-sheet" style={{ paddingBottom: insets.bottom + 16 }}>
          <View className="flex-row items-center px-1 pt-3">
            <Pressable role="button" onPress={() => onClose(null)} className={BUTTON_CLASS}>
              <Text maxFontSizeMultiplier={MAX_FONT_SCALE} className="text-lead text-muted">
                Cancel
              </Text>
            </Pressable>
            <Text
              role="heading"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="flex-1 text-center font-display text-section text-foreground"
            >
              {request.title}
            </Text>
            <Pressable role="button" onPress={() => onClose(value)} className={BUTTON_CLASS}>
              <Text
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                className="text-lead font-semibold text-primary"
              >
                Done
              </Text>
            </Pressable>
          </View>
          <View className="items-center">
            <Input {...request} value={value} onChange={setValue} />
          </View>
        </View>
      </Animated.View>
    </View>
  );
}
