import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

type TextFieldProps = InputProps & {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** Shown before the input. */
  icon?: LucideIcon;
  /** Shown at the end of the label's line, or of the input's when the label is hidden. */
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
  icon,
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
        className={`rounded-card border ${icon ? 'px-3.5 py-[3px]' : 'px-4 py-1.5'} ${getBorderClasses()} ${inputProps.editable === false ? 'bg-fill' : 'bg-card'}`}
      >
        {!isLabelHidden && (
          <View className="flex-row items-center justify-between gap-2 pt-2.5">
            <Text variant="overline">{label}</Text>
            {labelAccessory}
          </View>
        )}
        <View className="flex-row items-start gap-3">
          {icon && (
            <View className="h-11 justify-center">
              <Icon icon={icon} color="muted" />
            </View>
          )}
          <Input
            aria-label={label}
            className={`min-h-11 flex-1 ${inputProps.variant === 'subtitle' ? 'py-1.5' : 'py-[11px]'} ${className}`}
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
          {isLabelHidden && labelAccessory ? (
            <View className="min-h-11 justify-center">{labelAccessory}</View>
          ) : null}
        </View>
        {footer ? <View className="pb-2">{footer}</View> : null}
      </View>
      <FieldError message={error} className="px-4" />
    </View>
  );
}
