import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { FailureScreen } from './FailureScreen';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <FailureScreen
      title="Something went wrong"
      message="Daybraid couldn’t show this screen. Everything you saved is still here."
      onRetry={() => void retry()}
    />
  );
}
