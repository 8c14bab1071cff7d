import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useOpenToday } from '@/components/useOpenToday';

export function NotFoundScreen(): ReactElement {
  const openToday = useOpenToday();
  return (
    <Screen contentClassName="justify-center">
      <EmptyState
        icon={Compass}
        title="This link leads nowhere"
        message="It may be mistyped, or meant for a newer version of Daybraid."
        action={{ label: 'Go to today', onPress: openToday }}
      />
    </Screen>
  );
}
