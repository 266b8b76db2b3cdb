import {
  CATEGORY_LABELS,
  countOf,
  DIFFICULTY_LABELS,
  EQUIPMENT_LABELS,
  durationLabel,
} from '@veteran-fitness/core/contract';
import {
  DURATION_LIMITS,
  NO_FILTERS,
  toggleFilter,
  type Filters,
  type Ranking,
} from '@veteran-fitness/core/ranking';
import Armchair from 'lucide-react-native/icons/armchair';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChooseMany, ChooseOne } from '@/components/ui/Choice';
import { SwitchRow } from '@/components/ui/Rows';
import { Sheet, SheetSection } from '@/components/ui/Sheet';
import { FixedBar } from '@/components/ui/Text';
import { useLibraryQuery } from '@/stores/library';
import type { Shelf } from './shelves';

const GROUPS = [
  { name: 'category', title: 'Category', labels: CATEGORY_LABELS },
  { name: 'difficulty', title: 'Difficulty', labels: DIFFICULTY_LABELS },
  { name: 'equipment', title: 'Equipment', labels: EQUIPMENT_LABELS },
] as const;
const ANY_LENGTH = 0;

const setFilters = (filters: Filters): void => useLibraryQuery.setState({ filters });

interface LibraryFiltersProps {
  shelf: Shelf;
  ranking: Ranking;
  onClose: () => void;
}

/** Each choice applies at once, and shows how many results it gives. */
export function LibraryFilters({ shelf, ranking, onClose }: LibraryFiltersProps): ReactElement {
  const { q, filters } = useLibraryQuery();
  const counts = shelf.counts(ranking, { q, ...filters });
  const countWith = (changes: Partial<Filters>): number =>
    shelf.list(ranking, { q, ...filters, ...changes }).items.length;

  const lengths = [
    { value: ANY_LENGTH, label: 'Any', hint: `(${countWith({ max_sec: null })})` },
    ...DURATION_LIMITS.map((value) => ({
      value,
      label: durationLabel(value),
      hint: `(${counts.max_sec[value]})`,
    })),
  ];
  const footer = (
    <View className="flex-row gap-2">
      <FixedBar value>
        <Button label="Reset" variant="outline" onPress={() => setFilters(NO_FILTERS)} />
        <Button label={`Show ${countOf(countWith({}), shelf.noun)}`} className="flex-1" onPress={onClose} />
      </FixedBar>
    </View>
  );

  return (
    <Sheet title="Filters" onClose={onClose} footer={footer}>
      <SwitchRow
        label={`Seated only (${counts.location.chair})`}
        icon={Armchair}
        value={filters.location.includes('chair')}
        onChange={() => setFilters(toggleFilter(filters, 'location', 'chair'))}
      />
      {GROUPS.map(({ name, title, labels }) => {
        const countFor: Record<string, number> = counts[name];
        return (
          <SheetSection key={name} title={title}>
            <ChooseMany
              label={title}
              layout="chips"
              options={Object.entries(labels).map(([value, label]) => ({
                value,
                label,
                hint: `(${countFor[value]})`,
              }))}
              values={filters[name]}
              onChange={(values) => setFilters({ ...filters, [name]: values })}
            />
          </SheetSection>
        );
      })}
      <SheetSection title="Maximum duration">
        <ChooseOne
          label="Maximum duration"
          layout="chips"
          options={lengths}
          value={filters.max_sec ?? ANY_LENGTH}
          onChange={(limit) => setFilters({ ...filters, max_sec: limit === ANY_LENGTH ? null : limit })}
        />
      </SheetSection>
    </Sheet>
  );
}
