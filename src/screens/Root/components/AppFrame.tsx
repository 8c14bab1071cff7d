import { PortalProvider } from '@gorhom/portal';
import type { ReactElement } from 'react';

import { SyncToasts } from '@/components/SyncToasts';
import { ToastHost } from '@/components/ToastHost';
import { WindowContent } from '@/components/WindowOverlay';
import { AccountProfilesProvider, useAccounts, useSettings } from '@/lib/planner';
import { useServices } from '@/lib/services';
import { ThemeProvider } from '@/lib/theme';

import { BackgroundTasks } from './BackgroundTasks';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';
import { HideSplashScreen } from './HideSplashScreen';
import { RootNavigator } from './RootNavigator';

/** The navigator, with the theme around it and the overlays above it. */
export function AppFrame({
  onResetDatabase,
}: {
  onResetDatabase: () => void;
}): ReactElement | null {
  const { DialogHost } = useServices();
  const settings = useSettings();
  const accounts = useAccounts();

  if (!settings.data || !accounts.data) {
    const failedQuery = [settings, accounts].find((query) => query.isError);
    return failedQuery ? (
      <DatabaseErrorScreen onRetry={() => void failedQuery.refetch()} onReset={onResetDatabase} />
    ) : null;
  }

  return (
    <ThemeProvider appearance={settings.data.appearance}>
      <AccountProfilesProvider accounts={accounts.data}>
        <PortalProvider>
          <WindowContent>
            <RootNavigator hasAccounts={accounts.data.length > 0} />
          </WindowContent>
        </PortalProvider>
      </AccountProfilesProvider>
      <ToastHost />
      <DialogHost />
      <SyncToasts />
      <BackgroundTasks />
      <HideSplashScreen />
    </ThemeProvider>
  );
}
