import { prepareSearch } from '@veteran-fitness/core/ranking';
import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { CoachButton } from '@/components/navigation/CoachButton';
import { TopTabPages } from '@/components/navigation/TopTabPages';
import { Screen } from '@/components/ui/Screen';
import { useRanking } from '@/lib/catalogue/use-ranking';
import { LibraryFilters } from './LibraryFilters';
import { SearchRow } from './SearchRow';
import { EXERCISES, ROUTINES } from './shelves';

const PAGES = [
  { name: 'index', label: 'Exercises' },
  { name: 'routines', label: 'Routines' },
];
// After the list has been drawn, and before a member can reach the search field.
const INDEX_DELAY_MS = 150;

export function LibraryTab(): ReactElement {
  const [filtering, setFiltering] = useState(false);
  const ranking = useRanking().ranked?.ranking;
  const shelf = usePathname() === ROUTINES.path ? ROUTINES : EXERCISES;

  const catalogue = ranking?.catalogue;
  useEffect(() => {
    const timer = setTimeout(() => catalogue && prepareSearch(catalogue), INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [catalogue]);

  return (
    <Screen title="Library" action={<CoachButton />} scroll={false}>
      <SearchRow onOpenFilters={() => setFiltering(true)} />
      <TopTabPages pages={PAGES} />
      {filtering && ranking && (
        <LibraryFilters shelf={shelf} ranking={ranking} onClose={() => setFiltering(false)} />
      )}
    </Screen>
  );
}
