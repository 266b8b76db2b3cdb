import { localDateOf } from '@veteran-fitness/core/progress';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(check: () => void): () => void {
  const timer = setInterval(check, 60_000);
  const appState = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

/** The device's date, which moves on at midnight even if the app stays open. */
export function useToday(): string {
  return useSyncExternalStore(subscribe, () => localDateOf(new Date()));
}
