import '../global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { type Services, ServicesContext } from '@/lib/services';

/** Starts the app on `services`. The production and the dev entry point both call this. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  // The database opens while the router loads. The root layout asks again and reports a failure.
  services.openPlanner().catch(() => undefined);

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={require.context('../app')} />
      </ServicesContext>
    );
  }

  registerRootComponent(App);
}
