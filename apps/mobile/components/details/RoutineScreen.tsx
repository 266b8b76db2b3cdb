import {
  droppedNotice,
  findRoutine,
  makeItFit,
  routineFit,
  TOP_SCORE,
  type ResolvedRoutine,
} from '@veteran-fitness/core/ranking';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { StepList } from '@/components/catalogue/StepList';
import { FitBadges } from '@/components/fit/FitBadges';
import { WhyItFits } from '@/components/fit/WhyItFits';
import { useStartWorkout } from '@/components/player/useStartWorkout';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Notice, RequestError } from '@/components/ui/Notice';
import { goBack, Screen } from '@/components/ui/Screen';
import { Heading } from '@/components/ui/Text';
import { useDeleteRoutine } from '@/lib/catalogue/personal-routines';
import { DetailScreen, type DetailProps } from './DetailScreen';
import { Facts } from './Facts';
import { useClipsFor } from './use-clips-for';

function RoutineDetail({ item: routine, ranking }: DetailProps<ResolvedRoutine>): ReactElement {
  const { id, title, steps } = routine;
  const start = useStartWorkout();
  const remove = useDeleteRoutine();
  const fit = routineFit(routine, ranking.situation);
  const adaptation = useMemo(() => makeItFit(ranking, routine), [ranking, routine]);
  const dropped = droppedNotice(routine);
  useClipsFor(steps);

  const askToDelete = async (): Promise<void> => {
    const agreed = await confirm({
      title: 'Delete this routine?',
      message: `${title} will be removed. The workouts that you did with it still count.`,
      confirmLabel: 'Delete',
      danger: true,
    });
    // The error is shown inline. A callback of `mutate` would be lost, as deleting unmounts this view.
    if (agreed) remove.mutateAsync(id).then(goBack, () => undefined);
  };
  const deleteButton = routine.owner_id !== null && (
    <Button
      label="Delete"
      icon={Trash2}
      variant="ghost"
      size="small"
      busy={remove.isPending}
      onPress={askToDelete}
    />
  );
  const footer = steps.length > 0 && (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Start"
        icon={Play}
        size="large"
        variant={adaptation.kind === 'fits' ? 'filled' : 'outline'}
        className="grow"
        onPress={() => start({ title, routine_id: id, items: steps })}
      />
      {adaptation.kind === 'adapted' && (
        <Button
          label="Make it fit"
          icon={Shuffle}
          size="large"
          className="grow"
          onPress={() => router.push(`/adapted/${id}`)}
        />
      )}
    </View>
  );

  return (
    <Screen title="Routine" action={deleteButton} footer={footer}>
      <RequestError error={remove.error} />
      <Facts {...routine} seconds={routine.total_sec} />
      {dropped && <Notice kind="warning" message={dropped} />}
      {steps.length > 0 && (
        <>
          <FitBadges fit={fit} />
          {adaptation.kind === 'no_swap' && <Notice kind="warning" message={adaptation.sentence} />}
          <WhyItFits fit={fit} outOf={TOP_SCORE.routine} />
          <Heading variant="subheading">Exercises, in order</Heading>
          <StepList steps={steps} />
        </>
      )}
    </Screen>
  );
}

export function RoutineScreen(): ReactElement {
  return <DetailScreen title="Routine" find={findRoutine} Detail={RoutineDetail} />;
}
