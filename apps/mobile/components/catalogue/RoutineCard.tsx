import type { Situation } from '@veteran-fitness/core/contract';
import {
  droppedNotice,
  routineFit,
  routineSentence,
  TOP_SCORE,
  type ResolvedRoutine,
} from '@veteran-fitness/core/ranking';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { FitBadges } from '@/components/fit/FitBadges';
import { FitMeter } from '@/components/fit/FitMeter';
import { useStartWorkout } from '@/components/player/useStartWorkout';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SummaryButton } from '@/components/ui/SummaryButton';
import { routineFacts } from './facts';
import { Thumbnail } from './Thumbnail';

interface RoutineCardProps {
  routine: ResolvedRoutine;
  situation: Situation;
}

const NAMED_EXERCISES = 3;

function preview({ steps }: ResolvedRoutine): string {
  const named = steps.slice(0, NAMED_EXERCISES).map((step) => step.exercise.title);
  const more = steps.length - named.length;
  return named.join(', ') + (more > 0 ? ` and ${more} more` : '');
}

export const RoutineCard = memo(function RoutineCard({ routine, situation }: RoutineCardProps): ReactElement {
  const { id, title, steps } = routine;
  const start = useStartWorkout();
  const fit = routineFit(routine, situation);
  const doable = fit.reasons.every(({ kind, met }) => met || kind === 'length' || kind === 'goal');
  return (
    <Card testID="routine-card" className="mb-3 gap-0 p-0">
      <SummaryButton
        sentence={routineSentence(routine, fit)}
        className="gap-2.5 px-4 pt-4"
        onPress={() => router.push(`/routine/${id}`)}
      >
        <View className="flex-row flex-wrap gap-3">
          {/* The middle of a routine is its main work; the start is much the same warm-up in all. */}
          <Thumbnail exercise={steps[Math.floor(steps.length / 2)]?.exercise} />
          <View className="shrink grow basis-[11rem] justify-center gap-1">
            <Text variant="subheading">{title}</Text>
            {steps.length > 0 && (
              <Text variant="detail" tone="muted">
                {routineFacts(routine, fit)}
              </Text>
            )}
            {routine.owner_id !== null && <Badge label="Saved by you" />}
          </View>
        </View>
        <Text variant="detail" tone="muted">
          {droppedNotice(routine) ?? preview(routine)}
        </Text>
        {steps.length > 0 && <FitBadges fit={fit} />}
      </SummaryButton>
      <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-3">
        <FitMeter score={fit.score} outOf={TOP_SCORE.routine} />
        {steps.length > 0 &&
          (doable ? (
            <Button
              label="Start"
              aria-label={`Start ${title}`}
              icon={Play}
              size="small"
              onPress={() => start({ title, routine_id: id, items: steps })}
            />
          ) : (
            <Button
              label="Make it fit"
              aria-label={`Make it fit: ${title}`}
              icon={Shuffle}
              size="small"
              variant="outline"
              onPress={() => router.push(`/adapted/${id}`)}
            />
          ))}
      </View>
    </Card>
  );
});
