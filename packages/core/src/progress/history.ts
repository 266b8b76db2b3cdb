import type { History, LoggedSession, Totals, TrainedDay } from '../schemas/sessions';
import { daysBetween, mondayOf, shiftDate } from './calendar';

type Counted = Pick<LoggedSession, 'local_date' | 'minutes' | 'completed'>;

export interface WeekMinutes {
  monday: string;
  minutes: number;
}

/** Enough for eight weeks of daily training, which is what the chart can show. */
const KEPT_DAYS = 60;
const KEPT_CLIENT_IDS = 20;

export const EMPTY_HISTORY: History = {
  total_minutes: 0,
  workout_count: 0,
  longest_streak: 0,
  days: [],
  latest_client_ids: [],
};

/** Counts the completed sessions in. They may come in any order and fall on any day. */
export function withSessions(history: History, sessions: readonly Counted[]): History {
  const completed = sessions.filter((session) => session.completed);
  if (completed.length === 0) return history;

  const byDate = new Map(history.days.map((day) => [day.date, { ...day }]));
  let { total_minutes, longest_streak } = history;
  for (const { local_date: date, minutes } of completed) {
    const day = byDate.get(date) ?? { date, minutes: 0, streak: 1 };
    day.minutes += minutes;
    total_minutes += minutes;
    byDate.set(date, day);
  }

  const days = [...byDate.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
  let previous: TrainedDay | undefined;
  for (const day of days) {
    // A day keeps the streak it came with, which may reach back past the days that are kept.
    if (previous && daysBetween(previous.date, day.date) === 1) {
      day.streak = Math.max(day.streak, previous.streak + 1);
    }
    longest_streak = Math.max(longest_streak, day.streak);
    previous = day;
  }
  const workout_count = history.workout_count + completed.length;
  return { ...history, total_minutes, workout_count, longest_streak, days };
}

/** Counts in the phone's queued sessions, except those that the server has counted already. */
export function withQueued(history: History, queued: readonly LoggedSession[]): History {
  return withSessions(
    history,
    queued.filter((session) => !history.latest_client_ids.includes(session.client_id)),
  );
}

export function withUpload(history: History, clientId: string): History {
  const others = history.latest_client_ids.filter((id) => id !== clientId);
  return { ...history, latest_client_ids: [clientId, ...others].slice(0, KEPT_CLIENT_IDS) };
}

/** Drops the older days. The totals still include them. */
export function trimHistory(history: History): History {
  return { ...history, days: history.days.slice(-KEPT_DAYS) };
}

/** Whether a trimmed history still holds every day that the totals of this date look at. */
export function reachesBackTo(history: History, today: string): boolean {
  const oldest = history.days[0];
  return !oldest || history.days.length < KEPT_DAYS || oldest.date < mondayOf(today);
}

function minutesInWeek(history: History, monday: string): number {
  const sunday = shiftDate(monday, 6);
  return history.days.reduce(
    (sum, day) => (day.date >= monday && day.date <= sunday ? sum + day.minutes : sum),
    0,
  );
}

export function totalsOn(history: History, today: string): Totals {
  const latest = history.days.filter((day) => day.date <= today).at(-1);
  return {
    // A day that is not over yet has broken nothing.
    current_streak: latest && daysBetween(latest.date, today) <= 1 ? latest.streak : 0,
    longest_streak: history.longest_streak,
    total_minutes: history.total_minutes,
    workout_count: history.workout_count,
    week_minutes: minutesInWeek(history, mondayOf(today)),
  };
}

/** The last weeks, oldest first, ending with the week of `today`. */
export function weeklyMinutes(history: History, today: string, weeks: number): WeekMinutes[] {
  return Array.from({ length: weeks }, (_, index) => {
    const monday = shiftDate(mondayOf(today), (index + 1 - weeks) * 7);
    return { monday, minutes: minutesInWeek(history, monday) };
  });
}

/** The length of the whole run of trained days that contains this date, later days included. */
export function runLengthAround(history: History, date: string): number {
  let index = history.days.findIndex((day) => day.date === date);
  if (index < 0) return 0;
  while ((history.days[index + 1]?.streak ?? 1) > 1) index += 1;
  return history.days[index]?.streak ?? 0;
}
