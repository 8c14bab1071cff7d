import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';

import { IsTabShownContext } from '@/lib/navigation/tabVisibility';

type TabScopeProps = { routeKey: string; children: ReactNode };

/** A tab stays shown beneath a sheet or a pushed screen, so it is current on the way back. */
export function TabScope({ routeKey, children }: TabScopeProps): ReactElement {
  const isShown = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return <IsTabShownContext value={isShown}>{children}</IsTabShownContext>;
}
