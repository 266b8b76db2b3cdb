import { countOf, durationLabel } from '@veteran-fitness/core/contract';
import {
  findRoutine,
  makeItFit,
  routineFit,
  type Adaptation,
  type ResolvedRoutine,
} from '@veteran-fitness/core/ranking';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { StepList } from '@/components/catalogue/StepList';
import { FitBadges } from '@/components/fit/FitBadges';
import { useStartWorkout } from '@/components/player/useStartWorkout';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice, RequestError } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { Heading, Text } from '@/components/ui/Text';
import { useSaveRoutine } from '@/lib/catalogue/personal-routines';
import { DetailScreen, type DetailProps } from './DetailScreen';
import { Facts } from './Facts';
import { useClipsFor } from './use-clips-for';

const TITLE = 'Make it fit';

interface AdaptedCopyProps extends DetailProps<ResolvedRoutine> {
  adaptation: Extract<Adaptation, { kind: 'adapted' }>;
}

function AdaptedCopy({
  item: original,
  ranking,
  adaptation: { title, routine, swaps },
}: AdaptedCopyProps): ReactElement {
  const start = useStartWorkout();
  const save = useSaveRoutine();
  useClipsFor(routine.steps);

  const footer = (
    <>
      <RequestError error={save.error} />
      {save.isSuccess && (
        <Notice kind="success" message="Saved. It is now ranked with your other routines." />
      )}
      <View className="flex-row flex-wrap gap-2">
        {!save.isSuccess && (
          <Button
            label="Save"
            icon={Bookmark}
            size="large"
            variant="outline"
            className="grow"
            busy={save.isPending}
            onPress={() => save.mutate({ title, items: routine.items })}
          />
        )}
        <Button
          label="Start"
          icon={Play}
          size="large"
          className="grow"
          onPress={() => start({ title, routine_id: save.data?.id, items: routine.steps })}
        />
      </View>
    </>
  );

  return (
    <Screen title={TITLE} footer={footer}>
      <Facts {...routine} title={title} seconds={routine.total_sec} />
      <FitBadges fit={routineFit(routine, ranking.situation)} />
      <Notice
        message={`${countOf(swaps.length, 'exercise')} swapped, none for a harder one. The original takes ${durationLabel(original.total_sec)}.`}
      />
      <Heading variant="subheading">Exercises, in order</Heading>
      <StepList
        steps={routine.steps}
        noteFor={({ exercise }, position) => {
          const before = original.steps[position]?.exercise;
          return (
            before &&
            before.id !== exercise.id && (
              <Badge variant="tint" icon={Shuffle} label={`In place of ${before.title}`} />
            )
          );
        }}
      />
      <Card>
        <Heading variant="subheading">Why each was swapped</Heading>
        {swaps.map(({ from, sentence }) => (
          <Text key={from.id} variant="detail">
            {sentence}
          </Text>
        ))}
      </Card>
    </Screen>
  );
}

function AdaptedDetail({ item, ranking }: DetailProps<ResolvedRoutine>): ReactElement {
  const adaptation = useMemo(() => makeItFit(ranking, item), [ranking, item]);
  if (adaptation.kind === 'adapted')
    return <AdaptedCopy item={item} ranking={ranking} adaptation={adaptation} />;

  const outcome =
    adaptation.kind === 'fits'
      ? { icon: CircleCheck, title: `${item.title} already fits you` }
      : { icon: Shuffle, title: `We can't adapt ${item.title}`, hint: adaptation.sentence };
  return (
    <Screen title={TITLE}>
      <EmptyState {...outcome}>
        <Button
          label="See the routine"
          variant="outline"
          onPress={() => router.replace(`/routine/${item.id}`)}
        />
      </EmptyState>
    </Screen>
  );
}

export function AdaptedScreen(): ReactElement {
  return <DetailScreen title={TITLE} find={findRoutine} Detail={AdaptedDetail} />;
}
