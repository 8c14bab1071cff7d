import { StatusBar } from 'expo-status-bar';
import { colorScheme, vars } from 'nativewind';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';

import type { Settings } from '@/lib/model';

import { type Theme, THEMES } from './theme';

const ThemeContext = createContext<Theme>(THEMES.light);

type ThemeProviderProps = { appearance: Settings['appearance']; children: ReactNode };

/** Sets the CSS variables behind the Tailwind colors, and the values that `useTheme` returns. */
export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];

  const variables = useMemo(() => {
    const entries = Object.entries(theme.colors).map(([name, value]) => [`--color-${name}`, value]);
    return vars(Object.fromEntries(entries));
  }, [theme]);

  // The keyboard, alerts and native pickers follow the setting too.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={variables}>
        <View className="flex-1 bg-background">{children}</View>
      </View>
    </ThemeContext>
  );
}

/** Returns token values for props that take no class name: icons, SVG, third-party components. */
export function useTheme(): Theme {
  return use(ThemeContext);
}
