import type { Situation } from '@veteran-fitness/core/contract';
import { droppedNotice, routineFit, type ResolvedItems } from '@veteran-fitness/core/ranking';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { routineFacts } from '@/components/catalogue/facts';
import { StepList } from '@/components/catalogue/StepList';
import { FitBadges } from '@/components/fit/FitBadges';
import { useStartWorkout } from '@/components/player/useStartWorkout';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice, RequestError } from '@/components/ui/Notice';
import { Heading, Text } from '@/components/ui/Text';
import { usePersonalRoutines, useSaveRoutine } from '@/lib/catalogue/personal-routines';

interface OptionCardProps {
  title: string;
  workout: ResolvedItems;
  goalText: string | null | undefined;
  situation: Situation;
}

export function OptionCard({ title, workout, goalText, situation }: OptionCardProps): ReactElement {
  const [expanded, setExpanded] = useState(false);
  const start = useStartWorkout();
  const save = useSaveRoutine();
  const { steps, items } = workout;
  const ids = (list: typeof items): string => list.map((item) => item.exercise_id).join();
  const saved = usePersonalRoutines().data?.find(
    (routine) => routine.title === title && ids(routine.items) === ids(items),
  );
  const fit = routineFit(workout, situation);
  const dropped = droppedNotice(workout);

  return (
    <Card role="group" aria-label={title} testID="workout-option">
      <View className="gap-1">
        <Heading level={3} variant="subheading">
          {title}
        </Heading>
        <Text variant="detail" tone="muted">
          {routineFacts(workout, fit)}
        </Text>
        <FitBadges fit={fit} />
      </View>
      {dropped && <Notice kind="warning" message={dropped} />}
      {expanded ? (
        <StepList steps={steps} />
      ) : (
        <Text variant="detail">{[...new Set(steps.map((step) => step.exercise.title))].join(', ')}</Text>
      )}
      <Button
        label={expanded ? 'Hide the steps' : 'Show each step'}
        aria-expanded={expanded}
        variant="ghost"
        size="small"
        className="-my-2 self-start px-0"
        onPress={() => setExpanded(!expanded)}
      />
      <RequestError error={save.error} />
      {saved && <Notice kind="success" message="Saved. It is now ranked with your other routines." />}
      <View className="flex-row flex-wrap gap-2">
        {!saved && (
          <Button
            label="Save"
            icon={Bookmark}
            variant="outline"
            className="grow"
            busy={save.isPending}
            onPress={() => save.mutate({ title, items, goal_text: goalText || null })}
          />
        )}
        <Button
          label="Start"
          icon={Play}
          className="grow"
          onPress={() => start({ title, routine_id: saved?.id, items: steps })}
        />
      </View>
    </Card>
  );
}
