import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useAccountProfiles } from '@/lib/planner';
import { setAccountFilter, useAccountFilter } from '@/lib/selection';

import { FilterChip } from './FilterChip';

/** One tap shows only an account and another clears it. Renders nothing for a single account. */
export function AccountFilter({ className = '' }: { className?: string }): ReactElement | null {
  const accounts = useAccountProfiles();
  const filteredId = useAccountFilter();
  if (accounts.length < 2) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className={`grow-0 ${className}`}
      contentContainerClassName="gap-1.5"
    >
      {accounts.map(({ id, label, color }) => {
        const isSelected = id === filteredId;
        return (
          <FilterChip
            key={id}
            label={isSelected ? `Only ${label}` : label}
            aria-label={`Only ${label}`}
            dotColor={color}
            trailingIcon={isSelected ? X : undefined}
            isSelected={isSelected}
            onPress={() => setAccountFilter(isSelected ? null : id)}
          />
        );
      })}
    </ScrollView>
  );
}
