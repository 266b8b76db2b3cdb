import { useMutation } from '@tanstack/react-query';
import { countOf } from '@veteran-fitness/core/contract';
import { EFFORT_LABELS } from '@veteran-fitness/core/progress';
import type { LoggedSession } from '@veteran-fitness/core/schemas/sessions';
import { Redirect, router, useFocusEffect } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChooseOne } from '@/components/ui/Choice';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Heading, Text } from '@/components/ui/Text';
import { usePlayer } from '@/stores/player';
import { useQueue } from '@/stores/queue';
import { SavedOutcome, useEarnedMilestones } from './SavedOutcome';
import { SAVE_FAILED } from './stop-workout';

const EFFORTS = Object.entries(EFFORT_LABELS).map(([value, words]) => ({
  value: Number(value),
  label: `${value} · ${words}`,
}));

function Summary({ session }: { session: LoggedSession }): ReactElement {
  const queue = useQueue();
  const [effort, setEffort] = useState<number>();
  const earned = useEarnedMilestones(session.client_id);
  const save = useMutation({
    async mutationFn() {
      await queue.rate(session.client_id, effort ?? null);
      await queue.release();
    },
  });
  // Leaving saves too. Should that fail, the next start does it.
  useFocusEffect(useCallback(() => () => void queue.release().catch(() => undefined), [queue]));

  function rate(value: number): void {
    setEffort(value);
    // Stored now in case the member leaves without saving. Save stores it again and reports a failure.
    queue.rate(session.client_id, value).catch(() => undefined);
  }

  const footer = save.isSuccess ? (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="See progress"
        variant="outline"
        size="large"
        className="grow"
        onPress={() => router.dismissTo('/progress')}
      />
      <Button label="Done" size="large" className="grow" onPress={() => router.dismissTo('/')} />
    </View>
  ) : (
    <Button label="Save" size="large" busy={save.isPending} onPress={() => save.mutate()} />
  );

  return (
    <Screen footer={footer}>
      <View className="items-center gap-1 pt-4">
        <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-accent">
          <Icon shape={session.completed ? Check : Flag} tone="on-accent" size={44} />
        </View>
        <Heading level={1} variant="title" className="max-w-full text-center">
          {session.completed ? 'Workout complete' : 'Ended early'}
        </Heading>
        <Text tone="muted" className="max-w-full text-center">
          {session.title}
        </Text>
        <Text tone="accent" className="max-w-full pt-2 text-center font-strong text-3xl">
          {countOf(session.minutes, 'minute')}
        </Text>
      </View>
      {save.isError && <Notice kind="error" message={SAVE_FAILED} />}
      {save.isSuccess ? (
        <SavedOutcome session={session} earned={earned} />
      ) : (
        <View className="gap-2">
          <Heading variant="subheading">
            How did it feel? <Text tone="muted">(optional)</Text>
          </Heading>
          <ChooseOne label="How did it feel?" options={EFFORTS} value={effort} onChange={rate} />
        </View>
      )}
    </Screen>
  );
}

export function SummaryScreen(): ReactElement {
  const finished = usePlayer((state) => state.finished);
  return finished ? <Summary key={finished.client_id} session={finished} /> : <Redirect href="/progress" />;
}
