import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

type ListRowProps = Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked'> & {
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  /** Shown at the end of the pressable area, or under `label` when both do not fit on a line. */
  value?: ReactNode;
  /** A control of its own, shown beside the pressable area. */
  accessory?: ReactNode;
  /** Defaults to a chevron on a pressable row without `tone`. */
  trailingIcon?: LucideIcon | null;
  trailingIconColor?: 'muted' | 'primary';
  /** Styles the row as an action. */
  tone?: 'primary' | 'danger';
  onPress?: () => void;
};

const ROW_CLASSES = 'min-h-[50px] flex-1 flex-row items-center gap-3 px-3.5 py-2.5';

export function ListRow({
  label,
  description,
  icon,
  leading,
  value,
  accessory,
  tone,
  onPress,
  trailingIcon = onPress && !tone ? ChevronRight : null,
  trailingIconColor = 'muted',
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <Icon icon={icon} color={tone ?? 'muted'} />)}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="shrink">
          <Text color={tone} weight={tone ? 'semibold' : 'regular'}>
            {label}
          </Text>
          {description ? (
            <Text variant="detail" color="muted">
              {description}
            </Text>
          ) : null}
        </View>
        {value !== undefined && (
          <View className="shrink flex-row items-center gap-1.5">
            {typeof value === 'string' ? (
              <Text numberOfLines={2} className="shrink">
                {value}
              </Text>
            ) : (
              value
            )}
          </View>
        )}
      </View>
      {trailingIcon && (
        <View className="-ml-1.5">
          <Icon icon={trailingIcon} size={18} color={trailingIconColor} />
        </View>
      )}
    </>
  );

  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          className={`${ROW_CLASSES} active:bg-fill`}
          {...accessibilityProps}
        >
          {content}
        </Pressable>
      ) : (
        <View className={ROW_CLASSES}>{content}</View>
      )}
      {accessory ? (
        <View className="max-w-[68%] flex-row flex-wrap items-center justify-end gap-x-1.5 py-1 pr-3.5">
          {accessory}
        </View>
      ) : null}
    </View>
  );
}
