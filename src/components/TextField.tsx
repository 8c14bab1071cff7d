import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

type TextFieldProps = InputProps & {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** Shown at the end of the label's line. */
  labelAccessory?: ReactNode;
  /** Shown under the input, inside the border. */
  footer?: ReactNode;
  error?: string;
  /** Draws a dashed border, for a field that still needs a value. */
  isHighlighted?: boolean;
};

export function TextField({
  label,
  isLabelHidden = false,
  labelAccessory,
  footer,
  error,
  isHighlighted = false,
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  function getBorderClasses(): string {
    if (error) return 'border-danger';
    if (isFocused) return 'border-primary';
    return isHighlighted ? 'border-dashed border-warning-bar' : 'border-border';
  }

  return (
    <View className="gap-1.5">
      <View
        className={`rounded-card border px-4 py-1.5 ${getBorderClasses()} ${inputProps.editable === false ? 'bg-fill' : 'bg-card'}`}
      >
        {!isLabelHidden && (
          <View className="flex-row items-center justify-between gap-2 pt-2.5">
            <Text variant="overline">{label}</Text>
            {labelAccessory}
          </View>
        )}
        <Input
          aria-label={label}
          className={`min-h-11 py-2 ${className}`}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {footer ? <View className="pb-2">{footer}</View> : null}
      </View>
      <FieldError message={error} className="px-4" />
    </View>
  );
}
