import { useScrollToTop } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { CardSegment } from '@/components/Card';
import { EmptyState, ErrorState } from '@/components/EmptyState';
import { ItemRow } from '@/components/ItemRow';
import { List, type ListRef } from '@/components/List';
import { SkeletonRows } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useTabBarInset } from '@/components/useBottomInset';
import type { Entry } from '@/lib/agenda';
import { formatCount } from '@/lib/text';

import { hasFilters, NO_FILTERS, type SearchFilters } from '../filters';
import { useSearchResults } from '../hooks/useSearchResults';
import { CoverageNote } from './CoverageNote';
import { SearchMessage } from './SearchMessage';

type SearchResultsProps = {
  text: string;
  filters: SearchFilters;
  onFiltersChange: (filters: SearchFilters) => void;
};

export const SearchResults = memo(function SearchResults({
  text,
  filters,
  onFiltersChange,
}: SearchResultsProps): ReactElement {
  const { entries, hasMore, isError, loadMore, retry } = useSearchResults(text, filters);
  const bottomInset = useTabBarInset();
  const listRef = useRef<ListRef<Entry>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, filters]);

  const entryCount = entries?.length ?? 0;
  const renderEntry = useCallback(
    ({ item: entry, index }: { item: Entry; index: number }) => (
      <CardSegment isFirst={index === 0} isLast={index === entryCount - 1}>
        <ItemRow entry={entry} showsDate />
      </CardSegment>
    ),
    [entryCount],
  );

  if (isError) {
    return (
      <SearchMessage>
        <ErrorState title="That search didn’t work" onRetry={retry} />
      </SearchMessage>
    );
  }
  if (!entries) {
    return (
      <View className="px-4 pt-2">
        <SkeletonRows />
      </View>
    );
  }
  if (entryCount === 0) {
    const isFiltered = hasFilters(filters);
    const clearAction = { label: 'Clear filters', onPress: () => onFiltersChange(NO_FILTERS) };
    return (
      <SearchMessage>
        <EmptyState
          icon={SearchX}
          title="Nothing found"
          message={
            isFiltered ? 'Nothing matches with these filters.' : 'Try fewer or different words.'
          }
          action={isFiltered ? clearAction : undefined}
        />
      </SearchMessage>
    );
  }

  return (
    <List
      ref={listRef}
      data={entries}
      keyExtractor={({ item }) => item.id}
      getItemType={({ item }) => item.kind}
      renderItem={renderEntry}
      ListHeaderComponent={
        <View className="gap-0.5 px-0.5 pb-2.5 pt-2">
          <Text role="heading" aria-live="polite" variant="overline">
            {hasMore ? `${entryCount}+ results` : formatCount(entryCount, 'result')}
            {entryCount > 1 && ' · nearest first'}
          </Text>
          <CoverageNote className="text-left" />
        </View>
      }
      onEndReached={loadMore}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomInset + 12 }}
    />
  );
});
