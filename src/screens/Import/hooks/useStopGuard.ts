import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useServices } from '@/lib/services';

/** Asks before Back, Android back or the iOS swipe leaves the screen, which stops the import. */
export function useStopGuard(isRunning: boolean): void {
  const navigation = useNavigation();
  const services = useServices();

  usePreventRemove(isRunning, async ({ data }) => {
    const isConfirmed = await services.confirm({
      title: 'Stop importing?',
      message: 'The events added so far stay. Import the file again to add the rest.',
      confirmLabel: 'Stop',
      cancelLabel: 'Keep importing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
