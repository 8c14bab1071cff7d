import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useTabBarInset } from '@/components/useBottomInset';

import { CoverageNote } from './CoverageNote';

/** Takes the place of the results. It scrolls, because the keyboard can cover most of it. */
export function SearchMessage({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useTabBarInset();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom }}
    >
      {children}
      <CoverageNote className="max-w-60 self-center text-center" />
    </ScrollView>
  );
}
