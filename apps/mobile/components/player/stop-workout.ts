import { countOf } from '@veteran-fitness/core/contract';
import { pendingSession } from '@/stores/player';

export const SAVE_FAILED =
  "This workout couldn't be saved on this device. Free up some space, then try again.";

/** What stopping the workout now would mean, for the dialogs that ask first. */
export function consequenceOfStopping(): { message: string; danger: boolean } {
  const session = pendingSession();
  if (!session) return { message: "You've done less than half, so nothing will be logged.", danger: true };
  const minutes = countOf(session.minutes, 'minute');
  return {
    message: session.completed
      ? `It will be logged as completed, with ${minutes}.`
      : `It will be logged as "Ended early", with ${minutes}. It won't count toward your streak or totals.`,
    danger: false,
  };
}
