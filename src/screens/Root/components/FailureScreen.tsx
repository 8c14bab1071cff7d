import type { ReactElement } from 'react';

import { ErrorState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ThemeProvider } from '@/lib/theme';

import { HideSplashScreen } from './HideSplashScreen';

type FailureScreenProps = { title: string; message: string; onRetry: () => void };

/** Replaces the whole app, so it brings its own theme and reads nothing from the database. */
export function FailureScreen(props: FailureScreenProps): ReactElement {
  return (
    <ThemeProvider appearance="system">
      <Screen contentClassName="justify-center">
        <ErrorState {...props} />
      </Screen>
      <HideSplashScreen />
    </ThemeProvider>
  );
}
