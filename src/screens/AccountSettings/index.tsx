import { router, useLocalSearchParams } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StatusBanners } from '@/components/StatusBanners';
import { useAccounts } from '@/lib/planner';

import { AccountHeading } from './components/AccountHeading';
import { DisconnectCard } from './components/DisconnectCard';
import { IdentitySection } from './components/IdentitySection';
import { SourceSections } from './components/SourceSections';

export function AccountSettingsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = useAccounts().data?.find((candidate) => candidate.id === id);

  if (!account) {
    return (
      <Screen header={<ScreenHeader />} contentClassName="justify-center">
        <EmptyState
          icon={UserX}
          title="This account isn’t connected"
          message="You can add it again in Settings."
          action={{ label: 'Go to Settings', onPress: () => router.dismissTo('/settings') }}
          className="mb-16"
        />
      </Screen>
    );
  }

  return (
    <Screen header={<ScreenHeader />}>
      <AccountHeading account={account} />
      <StatusBanners accountId={account.id} className="pt-4" />
      <IdentitySection account={account} />
      <SourceSections account={account} />
      <DisconnectCard account={account} />
    </Screen>
  );
}
