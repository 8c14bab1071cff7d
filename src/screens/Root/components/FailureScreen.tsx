import type { ReactElement, ReactNode } from 'react';

import { ErrorState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ThemeProvider } from '@/lib/theme';

import { HideSplashScreen } from './HideSplashScreen';

type FailureScreenProps = {
  title: string;
  message: string;
  onRetry: () => void;
  footer?: ReactNode;
  /** Drawn above the screen. */
  overlay?: ReactNode;
};

/** Replaces the whole app, so it brings its own theme and reads nothing from the database. */
export function FailureScreen({ footer, overlay, ...props }: FailureScreenProps): ReactElement {
  return (
    <ThemeProvider appearance="system">
      <Screen footer={footer} contentClassName="justify-center">
        <ErrorState {...props} />
      </Screen>
      {overlay}
      <HideSplashScreen />
    </ThemeProvider>
  );
}
