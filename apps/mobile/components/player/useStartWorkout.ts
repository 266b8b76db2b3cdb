import type { WorkoutPlan } from '@veteran-fitness/core/workout';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { confirm } from '@/components/ui/confirm';
import { prefetchClips } from '@/lib/media/prefetch-clips';
import { begin, end, usePlayer } from '@/stores/player';
import { useQueue } from '@/stores/queue';
import { consequenceOfStopping } from './stop-workout';

/** Opens the Player on a plan, first asking if that would end a workout in progress. */
export function useStartWorkout(): (plan: WorkoutPlan) => Promise<void> {
  const queue = useQueue();
  return useCallback(
    async (plan) => {
      const { workout, view } = usePlayer.getState();
      // A workout runs only in the Player, so this is the second tap of a double tap.
      if (view && !view.paused) return;
      if (workout) {
        const { message, danger } = consequenceOfStopping();
        const agreed = await confirm({
          title: 'End your workout in progress?',
          message: `"${workout.plan.title}" is paused. ${message}`,
          confirmLabel: 'End it and start this one',
          cancelLabel: 'Keep it',
          danger,
        });
        if (!agreed) return;
        try {
          await end();
          await queue.release();
        } catch {
          // The old workout could not be saved, so the Player opens on it and nothing is lost.
          if (usePlayer.getState().workout) return router.push('/player');
        }
      }
      begin(plan);
      void prefetchClips(plan.items.map((item) => item.exercise));
      router.push('/player');
    },
    [queue],
  );
}
