import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ClockProvider } from '@/lib/clock';
import { PlannerProvider } from '@/lib/planner';
import { useDisplayFont } from '@/lib/theme';

import { AppFrame } from './components/AppFrame';
import { DatabaseErrorScreen } from './components/DatabaseErrorScreen';
import { usePlannerLoader } from './hooks/usePlannerLoader';

/** The splash screen covers the time in which this renders nothing. */
export function RootLayout(): ReactElement | null {
  const isFontReady = useDisplayFont();
  const { planner, failure, retry, reset } = usePlannerLoader();

  if (!isFontReady) return null;
  if (!planner) {
    return (
      failure && (
        <DatabaseErrorScreen onRetry={retry} onReset={reset} hasResetFailed={failure === 'reset'} />
      )
    );
  }

  return (
    <GestureHandlerRootView>
      <ClockProvider>
        <PlannerProvider planner={planner}>
          <AppFrame onResetDatabase={reset} />
        </PlannerProvider>
      </ClockProvider>
    </GestureHandlerRootView>
  );
}
