import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Account } from '@/lib/model';
import { useTheme } from '@/lib/theme';

import { Dot } from './Dot';
import { Text } from './Text';

type AccountLabelProps = {
  account: Pick<Account, 'label' | 'color' | 'status'>;
  /** Follows the label: "Work · Product team". */
  detail?: string;
  variant?: 'detail' | 'body';
  numberOfLines?: number;
};

/** The dot is grey while the account is signed out. */
export function AccountLabel({
  account,
  detail,
  variant = 'detail',
  numberOfLines = 1,
}: AccountLabelProps): ReactElement {
  return (
    <View className="max-w-full shrink flex-row items-center gap-1.5">
      <Dot color={account.status === 'active' ? account.color : undefined} />
      <Text
        variant={variant}
        color={variant === 'detail' ? 'muted' : 'foreground'}
        numberOfLines={numberOfLines}
        className="shrink"
      >
        {detail ? `${account.label} · ${detail}` : account.label}
      </Text>
    </View>
  );
}

/** The first character of the account's label on its color. */
export function AccountAvatar({
  account,
}: {
  account: Pick<Account, 'label' | 'color'>;
}): ReactElement {
  const { solid } = useTheme().getAccent(account.color);
  const [initial = ''] = account.label;
  return (
    <View
      aria-hidden
      className="h-10 w-10 items-center justify-center rounded-full"
      style={{ backgroundColor: solid }}
    >
      <Text color="on-primary" weight="semibold" maxFontSizeMultiplier={1.3}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
