import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';

type PickerCellProps = {
  text: string;
  label: string;
  columnCount: number;
  isSelected: boolean;
  onPress: () => void;
};

/** One day, hour or minute in a picker's grid. */
export function PickerCell(props: PickerCellProps): ReactElement {
  const { text, label, columnCount, isSelected, onPress } = props;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={isSelected}
      onPress={onPress}
      className="h-11 items-center justify-center active:opacity-60"
      style={{ width: `${100 / columnCount}%` }}
    >
      <View
        className={`h-10 min-w-10 items-center justify-center rounded-full px-1 ${isSelected ? 'bg-primary' : ''}`}
      >
        <Text
          className={`text-body ${isSelected ? 'font-semibold text-on-primary' : 'text-foreground'}`}
        >
          {text}
        </Text>
      </View>
    </Pressable>
  );
}
