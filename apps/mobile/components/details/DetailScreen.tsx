import type { Ranking } from '@veteran-fitness/core/ranking';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentType, ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { goBack, Screen } from '@/components/ui/Screen';
import { EmptyState, PendingState } from '@/components/ui/States';
import { useRanking } from '@/lib/catalogue/use-ranking';

export interface DetailProps<Item> {
  item: Item;
  ranking: Ranking;
}

interface DetailScreenProps<Item> {
  title: string;
  find: (catalogue: Ranking['catalogue'], id: string) => Item | undefined;
  Detail: ComponentType<DetailProps<Item>>;
}

/** Looks up the item that the route names, and stands in for it while it is loading or gone. */
export function DetailScreen<Item>({ title, find, Detail }: DetailScreenProps<Item>): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { ranked, error, refresh } = useRanking();
  const item = ranked && find(ranked.ranking.catalogue, id);
  if (item) return <Detail item={item} ranking={ranked.ranking} />;
  return (
    <Screen title={title}>
      {ranked ? (
        <EmptyState icon={SearchX} title="This is no longer in the library">
          <Button label="Go back" onPress={goBack} />
        </EmptyState>
      ) : (
        <PendingState error={error} onRetry={refresh} />
      )}
    </Screen>
  );
}
