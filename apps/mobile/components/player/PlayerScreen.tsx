import { useMutation } from '@tanstack/react-query';
import type { WorkoutPlan, Step } from '@veteran-fitness/core/workout';
import { router, useFocusEffect } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/Rows';
import { goBack, Scene, Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { LoadingState } from '@/components/ui/States';
import { classes } from '@/lib/theme';
import { end, pause, resume, skip, usePlayer } from '@/stores/player';
import { useSpokenCues } from '@/stores/spoken-cues';
import { ExerciseVideo } from './ExerciseVideo';
import { Instructions } from './Instructions';
import { PlayerControls } from './PlayerControls';
import { PlayerHeader } from './PlayerHeader';
import { StepCountdown } from './StepCountdown';
import { consequenceOfStopping, SAVE_FAILED } from './stop-workout';
import { StopSigns } from './StopSigns';
import { cueFinish, useStepCues } from './useStepCues';
import { useWorkoutClock } from './useWorkoutClock';

interface StageProps {
  plan: WorkoutPlan;
  step: Step;
  paused: boolean;
  saveFailed: boolean;
  onQuit: () => void;
}

function Stage({ plan, step, paused, saveFailed, onQuit }: StageProps): ReactElement {
  const [sheet, setSheet] = useState<{ name: 'instructions' | 'stop signs'; resumeAfter: boolean }>();
  const spoken = useSpokenCues((state) => state.on);
  const { bottom } = useSafeAreaInsets();
  useWorkoutClock(paused);
  useStepCues(step, paused);

  const resting = step.kind === 'rest';
  const shown = (resting && step.nextExercise) || step.exercise;

  function openSheet(name: 'instructions' | 'stop signs'): void {
    // Someone who looks up the stop signs may be unwell, so that leaves the workout paused.
    setSheet({ name, resumeAfter: !paused && name === 'instructions' });
    pause();
  }

  function closeSheet(): void {
    if (sheet?.resumeAfter) resume();
    setSheet(undefined);
  }

  async function askToQuit(): Promise<void> {
    pause();
    const question = { title: 'Quit this workout?', confirmLabel: 'Quit workout', cancelLabel: 'Keep going' };
    if (await confirm({ ...question, ...consequenceOfStopping() })) onQuit();
    else if (!paused) resume();
  }

  return (
    <Scene
      role="main"
      className={classes('flex-1', resting ? 'bg-tint' : 'bg-page')}
      style={{ paddingBottom: bottom }}
    >
      <PlayerHeader plan={plan} />
      <ScrollView tabIndex={0} contentContainerClassName="grow gap-3 px-4 pt-3">
        {saveFailed && <Notice kind="error" message={SAVE_FAILED} />}
        <StepCountdown step={step} paused={paused} />
        <ExerciseVideo grow exercise={shown} playing={!paused} fallback={<Instructions exercise={shown} />} />
        <View>
          <View className="flex-row flex-wrap gap-2">
            <Button
              label="Instructions"
              icon={BookOpen}
              variant="outline"
              size="small"
              className="grow px-2"
              onPress={() => openSheet('instructions')}
            />
            <Button
              label="When to stop"
              icon={OctagonAlert}
              variant="outline"
              size="small"
              className="grow px-2"
              onPress={() => openSheet('stop signs')}
            />
          </View>
          <SwitchRow
            label="Spoken cues"
            icon={spoken ? Volume2 : VolumeOff}
            value={spoken}
            onChange={(on) => useSpokenCues.setState({ on })}
          />
        </View>
      </ScrollView>
      <PlayerControls paused={paused} onQuit={askToQuit} onToggle={paused ? resume : pause} onSkip={skip} />
      {sheet && (
        <Sheet title={sheet.name === 'instructions' ? shown.title : 'When to stop'} onClose={closeSheet}>
          {sheet.name === 'instructions' ? <Instructions exercise={shown} /> : <StopSigns />}
        </Sheet>
      )}
    </Scene>
  );
}

export function PlayerScreen(): ReactElement {
  const workout = usePlayer((state) => state.workout);
  const step = usePlayer((state) => state.view?.step);
  const paused = usePlayer((state) => state.view?.paused ?? true);
  const loaded = usePlayer((state) => state.userId !== null);
  const { mutate: save, isError: saveFailed } = useMutation({ mutationFn: end });

  const reachedEnd = workout !== null && !step;
  useEffect(() => {
    if (!reachedEnd) return;
    pause();
    cueFinish();
    save();
  }, [reachedEnd, save]);

  const over = loaded && workout === null;
  useFocusEffect(
    useCallback(() => {
      if (!over) return;
      if (usePlayer.getState().finished) router.replace('/summary');
      else goBack();
    }, [over]),
  );

  if (workout && step) {
    return <Stage plan={workout.plan} step={step} paused={paused} saveFailed={saveFailed} onQuit={save} />;
  }
  return (
    <Screen title={workout?.plan.title}>
      {saveFailed ? (
        <Notice kind="error" message={SAVE_FAILED}>
          <Button label="Try again" onPress={() => save()} />
        </Notice>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
