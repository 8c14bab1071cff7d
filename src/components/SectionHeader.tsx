import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';

type SectionHeaderProps = {
  title: string;
  variant?: 'section' | 'overline';
  detail?: string;
  action?: { label: string; onPress: () => void };
};

/** Includes the space above and below it. */
export function SectionHeader({
  title,
  variant = 'section',
  detail,
  action,
}: SectionHeaderProps): ReactElement {
  const spacingClasses = variant === 'section' ? 'mt-3 min-h-11' : 'pb-2.5 pt-5';
  return (
    <View
      className={`flex-row flex-wrap content-center items-center justify-between gap-x-3 px-0.5 ${spacingClasses}`}
    >
      <Text role="heading" variant={variant} className="shrink">
        {title}
      </Text>
      {detail ? (
        <Text variant="detail" color="muted">
          {detail}
        </Text>
      ) : null}
      {action && <Button variant="link" size="small" {...action} />}
    </View>
  );
}
