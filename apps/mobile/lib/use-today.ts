import { addDays, format, startOfDay } from 'date-fns';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** The device's date, like "2027-01-31". */
export function deviceDate(moment: Date | number = Date.now()): string {
  return format(moment, 'yyyy-MM-dd');
}

function watchDate(notify: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const waitForMidnight = (): void => {
    timer = setTimeout(checkAgain, startOfDay(addDays(Date.now(), 1)).getTime() - Date.now());
  };
  // Timers do not run while the app is in the background.
  const checkAgain = (): void => {
    clearTimeout(timer);
    notify();
    waitForMidnight();
  };
  waitForMidnight();
  const appState = AppState.addEventListener('change', checkAgain);
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

/** The device's date, which moves on at midnight without a restart. */
export function useToday(): string {
  return useSyncExternalStore(watchDate, deviceDate);
}
