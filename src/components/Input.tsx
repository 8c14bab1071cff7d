import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import { createContext, type ReactElement, type Ref, use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/lib/theme';

cssInterop(BottomSheetTextInput, { className: 'style' });

/** True inside a sheet, which moves above the keyboard only for its own kind of input. */
export const IsInSheetContext = createContext(false);

const VARIANT_CLASSES = {
  body: 'text-row',
  lead: 'text-lead',
  section: 'font-display text-section',
  subtitle: 'font-display text-subtitle',
};

// The container around the input shows the focus.
const NO_OUTLINE_STYLE = { outlineStyle: 'solid', outlineWidth: 0 } as const;

export type InputProps = TextInputProps & {
  variant?: keyof typeof VARIANT_CLASSES;
  ref?: Ref<TextInput>;
};

/** A themed text input without a border or a visible label. */
export function Input({
  variant = 'body',
  className = '',
  style,
  ...props
}: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const Component = use(IsInSheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  return (
    <Component
      className={`min-w-0 p-0 text-foreground ${VARIANT_CLASSES[variant]} ${className}`}
      style={[NO_OUTLINE_STYLE, style]}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...props}
    />
  );
}
