import type { ReactElement } from 'react';

import { FailureScreen } from './FailureScreen';

export function DatabaseErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <FailureScreen
      title="Your day didn’t open"
      message="Daybraid can’t read what it saved on this phone. Your calendars and tasks are safe in Google. If the phone is low on storage, free some space first."
      onRetry={onRetry}
    />
  );
}
