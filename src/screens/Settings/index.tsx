import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader, ScreenTitle } from '@/components/ScreenHeader';
import type { Settings } from '@/lib/model';
import { usePlanner, useSettings } from '@/lib/planner';
import { reportFailure } from '@/lib/toast';

import { AccountsSection } from './components/AccountsSection';
import { GeneralSection } from './components/GeneralSection';
import { NotificationSections } from './components/NotificationSections';
import { SignOutCard } from './components/SignOutCard';

export function SettingsScreen(): ReactElement {
  const planner = usePlanner();
  const { data: settings } = useSettings();

  function updateSettings(changes: Partial<Settings>): void {
    void reportFailure(planner.settings.update(changes));
  }

  return (
    <Screen header={<ScreenHeader />}>
      <ScreenTitle>Settings</ScreenTitle>
      <AccountsSection />
      {settings && (
        <>
          <NotificationSections settings={settings} onChange={updateSettings} />
          <GeneralSection settings={settings} onChange={updateSettings} />
        </>
      )}
      <SignOutCard />
    </Screen>
  );
}
