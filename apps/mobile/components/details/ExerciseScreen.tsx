import { alternativesFor, exerciseFit, findExercise, TOP_SCORE } from '@veteran-fitness/core/ranking';
import type { Exercise } from '@veteran-fitness/core/schemas/catalogue';
import { useIsFocused } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ExerciseRow } from '@/components/catalogue/ExerciseRow';
import { Instructions } from '@/components/player/Instructions';
import { FitBadges } from '@/components/fit/FitBadges';
import { WhyItFits } from '@/components/fit/WhyItFits';
import { ExerciseVideo } from '@/components/player/ExerciseVideo';
import { useStartWorkout } from '@/components/player/useStartWorkout';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Heading } from '@/components/ui/Text';
import { DetailScreen, type DetailProps } from './DetailScreen';
import { Facts } from './Facts';

function ExerciseDetail({ item: exercise, ranking }: DetailProps<Exercise>): ReactElement {
  const { id, title } = exercise;
  const start = useStartWorkout();
  const focused = useIsFocused();
  const [playing, setPlaying] = useState(!useReducedMotion());
  const fit = exerciseFit(exercise, ranking.situation);
  const alternatives = useMemo(() => alternativesFor(ranking, exercise), [ranking, exercise]);

  const videoSwitch = exercise.video_key && (
    <Button
      label={playing ? 'Pause video' : 'Play video'}
      icon={playing ? Pause : Play}
      variant="ghost"
      size="small"
      onPress={() => setPlaying(!playing)}
    />
  );
  const doItNow = (
    <Button
      label="Do it now"
      icon={Play}
      size="large"
      onPress={() => start({ title, exercise_id: id, items: [{ exercise, rest_sec: 0 }] })}
    />
  );

  return (
    <Screen title="Exercise" action={videoSwitch} footer={doItNow}>
      <ExerciseVideo exercise={exercise} playing={playing && focused} />
      <Facts {...exercise} seconds={exercise.duration_sec} />
      <FitBadges fit={fit} />
      <Instructions exercise={exercise} />
      <WhyItFits fit={fit} outOf={TOP_SCORE.exercise} />
      {alternatives.length > 0 && (
        <View>
          <Heading variant="subheading">Alternatives that fit you</Heading>
          {alternatives.map((other) => (
            <ExerciseRow key={other.id} exercise={other} situation={ranking.situation} />
          ))}
        </View>
      )}
    </Screen>
  );
}

export function ExerciseScreen(): ReactElement {
  return <DetailScreen title="Exercise" find={findExercise} Detail={ExerciseDetail} />;
}
