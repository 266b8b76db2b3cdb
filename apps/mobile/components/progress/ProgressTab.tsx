import type { Progress } from '@veteran-fitness/core/schemas/sessions';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { PendingState } from '@/components/ui/States';
import { monthOf, useMonthSessions } from '@/lib/progress/sessions';
import { useProgress } from '@/lib/progress/useProgress';
import { useToday } from '@/lib/use-today';
import { DaySessions } from './DaySessions';
import { MinutesChart } from './MinutesChart';
import { MonthCalendar } from './MonthCalendar';
import { ProgressTiles } from './ProgressTiles';
import { RefusedSessions } from './RefusedSessions';

function Days({ progress, today }: { progress: Progress | undefined; today: string }): ReactElement {
  const [chosen, setChosen] = useState<string>();
  const date = chosen ?? today;
  const month = useMonthSessions(monthOf(date));
  const trained = new Set(month.sessions.filter((each) => each.completed).map((each) => each.local_date));
  // For a month that has not been fetched, the stored history still knows the latest days.
  if (!month.loaded) progress?.history.days.forEach((day) => trained.add(day.date));
  return (
    <>
      <MonthCalendar
        chosen={date}
        today={today}
        trained={trained}
        onChoose={(day) => setChosen(day === today ? undefined : day)}
      />
      <DaySessions date={date} today={today} month={month} />
    </>
  );
}

export function ProgressTab(): ReactElement {
  const { data: progress, error, refetch } = useProgress();
  const today = useToday();
  return (
    <Screen title="Progress">
      <RefusedSessions />
      {progress ? <ProgressTiles totals={progress} /> : <PendingState error={error} onRetry={refetch} />}
      <Days progress={progress} today={today} />
      {progress && progress.workout_count > 0 && <MinutesChart history={progress.history} today={today} />}
    </Screen>
  );
}
