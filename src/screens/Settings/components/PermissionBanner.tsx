import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { useNotificationPermission } from '@/lib/notifications/useNotificationPermission';
import { useServices } from '@/lib/services';

/** Renders nothing while notifications are allowed. */
export function PermissionBanner(): ReactElement | null {
  const services = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;

  return (
    <View className="pt-3">
      <Banner
        icon={BellOff}
        tone="warning"
        message="Notifications are off for Daybraid"
        action={
          permission === 'denied'
            ? { label: 'Open settings', onPress: () => void services.openSystemSettings() }
            : { label: 'Allow', onPress: requestPermission }
        }
      />
    </View>
  );
}
