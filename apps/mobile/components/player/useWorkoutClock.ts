import { useKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useId } from 'react';
import { AppState } from 'react-native';
import { pause, tick } from '@/stores/player';

const TICK_MS = 200;

/** Runs the countdown with the screen awake, and pauses it when the member leaves the Player or the app. */
export function useWorkoutClock(paused: boolean): void {
  // A browser drops its wake lock when the tab is hidden; a new tag on resuming takes it again.
  useKeepAwake(`${useId()}-${paused}`, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (paused) return;
    const timer = setInterval(tick, TICK_MS);
    const appState = AppState.addEventListener('change', (state) => {
      if (state !== 'active') pause();
    });
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [paused]);

  useFocusEffect(useCallback(() => pause, []));
}
