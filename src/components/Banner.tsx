import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useHasLargeText } from './useIsNarrow';

const TONES = {
  neutral: { background: 'bg-fill', color: 'foreground' },
  primary: { background: 'bg-primary-tint', color: 'primary' },
  warning: { background: 'bg-warning-tint', color: 'warning' },
  danger: { background: 'bg-danger-tint', color: 'danger' },
} as const;

type BannerProps = {
  icon: LucideIcon;
  message: string;
  tone?: keyof typeof TONES;
  detail?: string;
  action?: { label: string; onPress: () => void; 'aria-label'?: string };
  /** Drops the rounded corners and indents `message` like a `ListRow`, for a row of a card. */
  isFlush?: boolean;
};

export function Banner({
  icon,
  message,
  tone = 'neutral',
  detail,
  action,
  isFlush = false,
}: BannerProps): ReactElement {
  const { background, color } = TONES[tone];
  const isStacked = useHasLargeText();
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      className={`min-h-11 flex-row items-center px-3.5 ${background} ${isFlush ? 'gap-3' : 'gap-2 rounded-xl'}`}
    >
      <View className="w-5 items-center">
        <Icon icon={icon} size={17} color={color} />
      </View>
      <View
        className={`flex-1 ${isStacked ? 'items-start py-2.5' : 'flex-row items-center gap-2'}`}
      >
        <Text
          aria-live="polite"
          variant="label"
          weight="regular"
          color={color}
          className={isStacked ? 'self-stretch' : 'flex-1 py-2.5'}
        >
          {message}
        </Text>
        {detail ? (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        ) : null}
        {action && (
          <Pressable
            role="button"
            aria-label={action['aria-label']}
            onPress={() => action.onPress()}
            className={`min-h-11 min-w-11 justify-center active:opacity-60 ${isStacked ? '' : 'max-w-[50%] items-end'}`}
          >
            <Text variant="label" color={color}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
