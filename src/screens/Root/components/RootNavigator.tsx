import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { memo, type ReactElement, useMemo } from 'react';

import { useTheme } from '@/lib/theme';

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export const RootNavigator = memo(function RootNavigator({
  hasAccounts,
}: {
  hasAccounts: boolean;
}): ReactElement {
  const { scheme, colors } = useTheme();

  // The navigator's own background shows during transitions.
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={hasAccounts}>
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          <Stack.Screen name="brief" options={{ animation: 'slide_from_bottom' }} />
          <Stack.Screen name="quick-add" options={SHEET_OPTIONS} />
          <Stack.Screen name="plan" options={SHEET_OPTIONS} />
          <Stack.Screen name="draft" />
          <Stack.Screen name="item/new" />
          <Stack.Screen name="item/[id]/index" />
          <Stack.Screen name="item/[id]/edit" />
          <Stack.Screen name="groups/index" />
          <Stack.Screen name="groups/[id]" />
          <Stack.Screen name="settings/index" />
          <Stack.Screen name="settings/account/[id]" />
          <Stack.Screen name="settings/sync-activity" />
          <Stack.Screen name="settings/import" />
        </Stack.Protected>
        {/* Unguarded, because it stays open during the first account's first sync. */}
        <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
      </Stack>
    </ThemeProvider>
  );
});
