import type { FlashListRef } from '@shopify/flash-list';
import { countOf } from '@veteran-fitness/core/contract';
import {
  activeFilterCount,
  suggestSearches,
  type Filters,
  type ListQuery,
  type Ranking,
} from '@veteran-fitness/core/ranking';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { RankedList } from '@/components/catalogue/RankedList';
import { SituationBar } from '@/components/situation/SituationBar';
import { Button } from '@/components/ui/Button';
import { EmptyState, PendingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useRanking, type Ranked } from '@/lib/catalogue/use-ranking';
import { useDeferredWhenHidden } from '@/lib/use-deferred-when-hidden';
import { clearLibraryQuery, useLibraryQuery } from '@/stores/library';
import { EXERCISES, ROUTINES, type Shelf } from './shelves';

type Listed = { id: string };

interface NoResultsProps {
  shelf: Shelf;
  ranking: Ranking;
  query: ListQuery;
}

function NoResults({ shelf, ranking, query }: NoResultsProps): ReactElement {
  if (shelf.list(ranking, {}).items.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={`No ${shelf.noun}s yet`}
        hint="They appear here once staff have checked them."
      />
    );
  }
  const other: Shelf = shelf === EXERCISES ? ROUTINES : EXERCISES;
  const elsewhere = other.list(ranking, query).items.length;
  return (
    <EmptyState icon={SearchX} title={`No ${shelf.noun}s match these filters`}>
      {suggestSearches(query.q ?? '', (q) => shelf.list(ranking, { ...query, q })).map(({ q, total }) => (
        <Button
          key={q}
          label={`Search for “${q}” (${total})`}
          variant="outline"
          onPress={() => useLibraryQuery.setState({ q })}
        />
      ))}
      <Button label="Clear filters" onPress={clearLibraryQuery} />
      {elsewhere > 0 && (
        <Button
          label={`See ${countOf(elsewhere, `matching ${other.noun}`)}`}
          variant="ghost"
          onPress={() => router.navigate(other.path)}
        />
      )}
    </EmptyState>
  );
}

interface ResultsProps {
  shelf: Shelf<Listed>;
  q: string;
  filters: Filters;
  ranked: Ranked;
  refresh: () => Promise<unknown>;
}

const Results = memo(function Results({ shelf, q, filters, ranked, refresh }: ResultsProps): ReactElement {
  const { ranking } = ranked;
  const query = useMemo(() => ({ q, ...filters }), [q, filters]);
  const { items, close_matches } = useMemo(() => shelf.list(ranking, query), [shelf, ranking, query]);
  const narrowed = q.trim() !== '' || activeFilterCount(filters) > 0;

  const list = useRef<FlashListRef<Listed>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0 }), [query]);

  const found = countOf(items.length, shelf.noun);
  const header = (
    <View className="gap-3 pb-2 pt-3">
      {/* Results come first once the member is looking for something: the keyboard leaves little room. */}
      <SituationBar {...ranked} compact={narrowed} />
      <Text
        role="status"
        aria-live="polite"
        variant={close_matches ? 'label' : 'detail'}
        tone={close_matches ? 'ink' : 'muted'}
      >
        {close_matches
          ? `Nothing matches “${q.trim()}” exactly. Close matches: ${found}`
          : `${found}${items.length > 1 ? ', best fit first' : ''}`}
      </Text>
    </View>
  );

  return (
    <RankedList
      ref={list}
      data={items}
      refresh={refresh}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoResults shelf={shelf} ranking={ranking} query={query} />}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => shelf.row(item, ranking.situation)}
    />
  );
});

function LibraryPage({ shelf }: { shelf: Shelf<Listed> }): ReactElement {
  const { q, filters } = useDeferredWhenHidden(useLibraryQuery());
  const { ranked, error, refresh } = useRanking();
  if (!ranked) return <PendingState error={error} onRetry={refresh} />;
  return <Results shelf={shelf} q={q} filters={filters} ranked={ranked} refresh={refresh} />;
}

export function ExercisesPage(): ReactElement {
  return <LibraryPage shelf={EXERCISES} />;
}

export function RoutinesPage(): ReactElement {
  return <LibraryPage shelf={ROUTINES} />;
}
