import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** Shown by a route whose item is not on this phone. */
export function MissingItemScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader />} contentClassName="justify-center">
      <EmptyState
        icon={CalendarX}
        title="This item is gone"
        message="It was deleted, or its calendar or list is no longer on this phone."
        action={{ label: 'Go to today', onPress: () => router.dismissTo('/') }}
        className="mb-16"
      />
    </Screen>
  );
}
