import type { LucideIcon } from 'lucide-react-native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const TONE_CLASSES = {
  primary: 'bg-primary-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
};

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; icon?: LucideIcon; onPress: () => void };
  tone?: keyof typeof TONE_CLASSES;
  className?: string;
};

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone = 'primary',
  className = '',
}: EmptyStateProps): ReactElement {
  return (
    <View className={`items-center justify-center gap-3.5 px-2 pb-5 pt-9 ${className}`}>
      <View className={`h-18 w-18 items-center justify-center rounded-full ${TONE_CLASSES[tone]}`}>
        <Icon icon={icon} size={30} color={tone} />
      </View>
      <View className="items-center gap-1.5">
        <Text role="heading" variant="section" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" className="max-w-80 text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="tinted" size="medium" {...action} />}
    </View>
  );
}

type ErrorStateProps = {
  title?: string;
  message?: string;
  onRetry: () => void;
  className?: string;
};

export function ErrorState({
  title = 'That didn’t load',
  message = 'Nothing is lost. Try again in a moment.',
  onRetry,
  className,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={title}
      message={message}
      action={{ label: 'Try again', icon: RotateCw, onPress: onRetry }}
      className={className}
    />
  );
}
