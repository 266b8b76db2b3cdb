import type { Situation } from '@veteran-fitness/core/contract';
import { changesInForce, changeToday, quickChanges, rankedFor } from '@veteran-fitness/core/ranking';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { factLine } from '@/components/catalogue/facts';
import { Button } from '@/components/ui/Button';
import { RequestError } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { SummaryButton } from '@/components/ui/SummaryButton';
import { useSaveProfile } from '@/lib/account/profile';
import type { Ranked } from '@/lib/catalogue/use-ranking';
import { classes } from '@/lib/theme';
import { useToday } from '@/lib/use-today';
import { resetToday, useTodayOverride } from '@/stores/today';
import { SituationSheet } from './SituationSheet';

interface SituationBarProps extends Ranked {
  /** Leaves out the one-tap changes. */
  compact?: boolean;
}

/** Says what the lists are ranked for, and changes that for today alone. */
export const SituationBar = memo(function SituationBar({
  ranking: { situation },
  profile,
  compact = false,
}: SituationBarProps): ReactElement {
  const [sheetOpen, setSheetOpen] = useState(false);
  const override = useTodayOverride((state) => state.override);
  const today = useToday();
  const save = useSaveProfile();
  const changes = changesInForce(profile, override, today);
  const { parts, sentence } = rankedFor(situation);
  const offers = compact ? [] : quickChanges(situation);

  const change = (next: Partial<Situation>): void => {
    useTodayOverride.setState({ override: changeToday(profile, override, today, next) });
  };

  return (
    <View
      className={classes(
        'rounded-lg border px-3',
        changes ? 'border-accent bg-tint' : 'border-transparent bg-fill',
      )}
    >
      <SummaryButton
        sentence={`${sentence}${changes ? ' Just for today.' : ''} Change`}
        className="py-2"
        onPress={() => setSheetOpen(true)}
      >
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant={changes ? 'label' : 'detail'} tone={changes ? 'accent' : 'muted'}>
            {changes ? 'Just for today' : 'Ranked for'}
          </Text>
          <Text variant="label" tone="accent" className="underline">
            Change
          </Text>
        </View>
        <Text variant="strong">{factLine(parts)}</Text>
      </SummaryButton>
      {offers.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5 pb-3">
          {offers.map(({ label, changes: next }) => (
            <Button
              key={label}
              label={label}
              aria-label={`${label} today`}
              variant="outline"
              size="small"
              className="rounded-xl bg-card px-3"
              onPress={() => change(next)}
            />
          ))}
        </View>
      )}
      {changes && (
        <View className="border-t border-line">
          <View className="-mx-2 flex-row flex-wrap justify-between">
            <Button label="Reset" icon={Undo2} variant="ghost" size="small" onPress={resetToday} />
            <Button
              label="Make this my default"
              variant="ghost"
              size="small"
              busy={save.isPending}
              onPress={() => save.mutate(changes, { onSuccess: resetToday })}
            />
          </View>
          <RequestError error={save.error} />
        </View>
      )}
      {sheetOpen && (
        <SituationSheet situation={situation} onChange={change} onClose={() => setSheetOpen(false)} />
      )}
    </View>
  );
});
