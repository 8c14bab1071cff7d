import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement, useState } from 'react';
import { Keyboard, ScrollView } from 'react-native';

import { Dot } from '@/components/Dot';
import { FilterChip } from '@/components/FilterChip';
import { type Option, OptionSheet } from '@/components/OptionSheet';
import { useAccounts, useGroups } from '@/lib/planner';

import type { SearchFilters } from '../filters';

const KINDS = [
  { kind: 'event', label: 'Events' },
  { kind: 'task', label: 'Tasks' },
] as const;

type FilterBarProps = { filters: SearchFilters; onChange: (filters: SearchFilters) => void };

export const FilterBar = memo(function FilterBar({
  filters,
  onChange,
}: FilterBarProps): ReactElement {
  const { data: accounts = [] } = useAccounts();
  const { data: groups = [] } = useGroups();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="grow-0"
      contentContainerClassName="gap-1.5 px-4"
    >
      {KINDS.map(({ kind, label }) => (
        <FilterChip
          key={kind}
          label={label}
          isSelected={filters.kind === kind}
          onPress={() => onChange({ ...filters, kind: filters.kind === kind ? null : kind })}
        />
      ))}
      {accounts.length > 1 && (
        <OptionFilter
          title="Account"
          anyLabel="All accounts"
          options={accounts.map(({ id, label, color }) => createOption(id, label, color))}
          value={filters.accountId}
          onChange={(accountId) => onChange({ ...filters, accountId })}
        />
      )}
      {groups.length > 0 && (
        <OptionFilter
          title="Group"
          anyLabel="Any group or none"
          options={groups
            .filter(({ id, archived }) => !archived || id === filters.groupId)
            .map(({ id, name, color }) => createOption(id, name, color))}
          value={filters.groupId}
          onChange={(groupId) => onChange({ ...filters, groupId })}
        />
      )}
    </ScrollView>
  );
});

function createOption(value: string | null, label: string, color?: string): Option<string | null> {
  return { value, label, leading: <Dot color={color} /> };
}

type OptionFilterProps = {
  title: string;
  /** Names the option that turns the filter off. */
  anyLabel: string;
  options: Option<string | null>[];
  value: string | null;
  onChange: (value: string | null) => void;
};

function OptionFilter({
  title,
  anyLabel,
  options,
  value,
  onChange,
}: OptionFilterProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <FilterChip
        label={selectedLabel ?? title}
        aria-label={`${title}: ${selectedLabel ?? anyLabel}`}
        trailingIcon={ChevronDown}
        isSelected={value !== null}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={[createOption(null, anyLabel), ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
