import { homeRoutines, type HomeNotice, type ResolvedRoutine } from '@veteran-fitness/core/ranking';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { RankedList } from '@/components/catalogue/RankedList';
import { RoutineCard } from '@/components/catalogue/RoutineCard';
import { CoachButton } from '@/components/navigation/CoachButton';
import { SituationBar } from '@/components/situation/SituationBar';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { PendingState } from '@/components/ui/States';
import { Heading } from '@/components/ui/Text';
import { useRanking, type Ranked } from '@/lib/catalogue/use-ranking';
import { WeekSoFar } from './WeekSoFar';

/** A routine, or the heading of the second group. */
type Row = ResolvedRoutine | string;

function NothingExact({ notice: { kind, text, nearest } }: { notice: HomeNotice }): ReactElement {
  return (
    <Notice message={text}>
      {nearest && (
        <Button
          label={`Open ${nearest.title}`}
          variant="outline"
          onPress={() => router.push(`/routine/${nearest.id}`)}
        />
      )}
      {kind === 'none_eligible' && (
        <Button label="Open the Library" variant="outline" onPress={() => router.navigate('/library')} />
      )}
    </Notice>
  );
}

const FitsYou = memo(function FitsYou({
  ranked,
  refresh,
}: {
  ranked: Ranked;
  refresh: () => Promise<unknown>;
}): ReactElement {
  const { ranking } = ranked;
  const { at_your_place, elsewhere, notice } = useMemo(() => homeRoutines(ranking), [ranking]);
  const rows = useMemo(
    (): Row[] => [
      ...at_your_place.routines,
      ...(elsewhere.routines.length > 0 ? [elsewhere.heading] : []),
      ...elsewhere.routines,
    ],
    [at_your_place, elsewhere],
  );

  const header = (
    <View className="gap-3 pb-3 pt-4">
      <WeekSoFar />
      <Button
        label="Generate a workout"
        icon={Sparkles}
        variant="outline"
        onPress={() => router.push('/generate')}
      />
      <Heading className="pt-2">{at_your_place.heading}</Heading>
      <SituationBar {...ranked} />
      {notice && <NothingExact notice={notice} />}
    </View>
  );

  return (
    <RankedList
      data={rows}
      refresh={refresh}
      ListHeaderComponent={header}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Heading className="pb-3 pt-4">{item}</Heading>
        ) : (
          <RoutineCard routine={item} situation={ranking.situation} />
        )
      }
    />
  );
});

export function HomeScreen(): ReactElement {
  const { ranked, error, refresh } = useRanking();
  return (
    <Screen title="Veteran Fitness" action={<CoachButton />} scroll={false}>
      {ranked ? (
        <FitsYou ranked={ranked} refresh={refresh} />
      ) : (
        <PendingState error={error} onRetry={refresh} />
      )}
    </Screen>
  );
}
