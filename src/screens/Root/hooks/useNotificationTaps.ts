import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/lib/services';

/** Opens the route of a tapped notification, also of the one that launched the app. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  useEffect(
    () => notifications.subscribeToTaps((route) => router.navigate(route)),
    [notifications],
  );
}
