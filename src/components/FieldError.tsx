import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type FieldErrorProps = { message: string | undefined; className?: string };

export function FieldError({ message, className = '' }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View className={`flex-row items-center gap-1.5 ${className}`}>
      <Icon icon={CircleAlert} size={15} color="danger" />
      <Text role="alert" variant="detail" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
