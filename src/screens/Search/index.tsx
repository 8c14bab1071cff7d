import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenHeader';
import { StatusBanners } from '@/components/StatusBanners';

import { FilterBar } from './components/FilterBar';
import { SearchField } from './components/SearchField';
import { SearchMessage } from './components/SearchMessage';
import { SearchResults } from './components/SearchResults';
import { hasFilters } from './filters';
import { useSearchFilters } from './hooks/useSearchFilters';

export function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const [filters, setFilters] = useSearchFilters();
  // The field shows each keystroke before the results render.
  const searchText = useDeferredValue(text.trim());

  return (
    <Screen isScrollable={false}>
      <View className="gap-3 px-4 pb-1 pt-1">
        <ScreenTitle>Search</ScreenTitle>
        <SearchField text={text} onChange={setText} />
      </View>
      <View>
        <FilterBar filters={filters} onChange={setFilters} />
      </View>
      <StatusBanners className="px-4 py-1" />
      {searchText !== '' || hasFilters(filters) ? (
        <SearchResults text={searchText} filters={filters} onFiltersChange={setFilters} />
      ) : (
        <SearchMessage>
          <EmptyState
            icon={Search}
            title="Find it in any account"
            message="Type a word from a title, a note or a place."
          />
        </SearchMessage>
      )}
    </Screen>
  );
}
