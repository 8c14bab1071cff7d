import { router } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FirstSyncProgress } from '@/components/FirstSyncProgress';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useConnectAccount } from '@/components/useConnectAccount';
import { useIsAwaitingFirstPage } from '@/components/useIsAwaitingFirstPage';
import { useAccounts } from '@/lib/planner';

import { BraidIllustration } from './components/BraidIllustration';

/** Below this height, in points of unscaled text, the example card would hide the headline. */
const EXAMPLE_MIN_HEIGHT = 720;

export function WelcomeScreen(): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const { data: accounts = [] } = useAccounts();
  const [initialAccountCount] = useState(accounts.length);
  const newAccounts = accounts.slice(initialAccountCount);
  const { connectAccount, isConnecting, errorMessage } = useConnectAccount();
  const isAwaitingFirstPage = useIsAwaitingFirstPage();
  // The navigator adds the tabs one render after the first account, and ignores a link until then.
  const hasTabs = useNavigationState((state) => state.routeNames.includes('(tabs)'));

  // The Dashboard shows the rest of the first sync, and its failure.
  const isReady = hasTabs && newAccounts.length > 0 && !isConnecting && !isAwaitingFirstPage;
  useEffect(() => {
    if (isReady) router.dismissTo('/');
  }, [isReady]);

  const footer =
    newAccounts.length > 0 ? (
      newAccounts.map((account) => <FirstSyncProgress key={account.id} account={account} />)
    ) : (
      <>
        {errorMessage !== null && (
          <Banner icon={CircleAlert} tone="danger" message={errorMessage} />
        )}
        <Button
          label={errorMessage === null ? 'Connect Google account' : 'Try again'}
          isLoading={isConnecting}
          onPress={() => void connectAccount()}
        />
      </>
    );

  return (
    <Screen
      contentClassName="gap-5 pt-3"
      footer={
        <>
          {footer}
          <Text variant="detail" color="muted" className="pt-1 text-center">
            Your accounts never see each other’s events.
          </Text>
        </>
      }
    >
      <Logo size="large" />
      <View className="grow justify-evenly gap-5">
        <BraidIllustration showsExample={height / fontScale >= EXAMPLE_MIN_HEIGHT} />
        <View className="gap-2.5">
          <Text role="heading" variant="hero">
            {'Work and life,\nin one day.'}
          </Text>
          <Text variant="lead" color="muted">
            See the events and tasks of all your Google accounts together. Add a new one with a
            sentence.
          </Text>
        </View>
      </View>
    </Screen>
  );
}
