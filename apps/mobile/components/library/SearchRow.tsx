import { TEXT_RULES } from '@veteran-fitness/core/contract';
import { activeFilterCount } from '@veteran-fitness/core/ranking';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { BAR_GROWTH, BAR_SIZES, FixedBar } from '@/components/ui/Text';
import { classes, useColors } from '@/lib/theme';
import { useLibraryQuery } from '@/stores/library';

const setSearch = (q: string): void => useLibraryQuery.setState({ q });

export function SearchRow({ onOpenFilters }: { onOpenFilters: () => void }): ReactElement {
  const { q, filters } = useLibraryQuery();
  const colors = useColors();
  const active = activeFilterCount(filters);
  return (
    <View className="flex-row flex-wrap gap-2 px-4 pt-3">
      <View className="shrink grow basis-32 justify-center">
        <TextInput
          role="searchbox"
          aria-label="Search exercises and routines"
          placeholder="Search"
          placeholderTextColor={colors.muted}
          value={q}
          onChangeText={setSearch}
          maxLength={TEXT_RULES.search.max}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={BAR_GROWTH}
          className={classes(
            'min-h-12 rounded-md border border-edge bg-card pl-10 font-regular text-base text-ink',
            BAR_SIZES.strong,
            q !== '' && 'pr-12',
          )}
        />
        <View className="pointer-events-none absolute left-3">
          <Icon shape={Search} tone="muted" size={20} />
        </View>
        {q !== '' && (
          <IconButton
            label="Clear search"
            icon={X}
            tone="muted"
            className="absolute right-0"
            onPress={() => setSearch('')}
          />
        )}
      </View>
      <FixedBar value>
        <Button
          label={active > 0 ? `Filters (${active})` : 'Filters'}
          icon={ListFilter}
          size="small"
          variant={active > 0 ? 'filled' : 'outline'}
          className="px-3"
          onPress={onOpenFilters}
        />
      </FixedBar>
    </View>
  );
}
