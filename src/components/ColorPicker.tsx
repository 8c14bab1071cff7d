import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useTheme } from '@/lib/theme';
import { PALETTE } from '@/lib/theme/palette';

import { Icon } from './Icon';

type ColorPickerProps = { value: string; onChange: (storedColor: string) => void };

/** Two rows of four, since eight 44-point targets do not fit across a small phone. */
export function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
  const { getAccent } = useTheme();
  return (
    <View role="radiogroup" aria-label="Color" className="flex-row flex-wrap">
      {PALETTE.map(({ name, light: storedColor }) => {
        const isSelected = storedColor === value;
        const { solid } = getAccent(storedColor);
        return (
          <Pressable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(storedColor)}
            className="w-1/4 items-center py-1 active:opacity-70"
          >
            <View
              className="rounded-full border-2 p-0.5"
              style={{ borderColor: isSelected ? solid : 'transparent' }}
            >
              <View
                className="h-9 w-9 items-center justify-center rounded-full"
                style={{ backgroundColor: solid }}
              >
                {isSelected && <Icon icon={Check} color="on-primary" />}
              </View>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
