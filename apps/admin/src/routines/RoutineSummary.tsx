import { Typography } from '@mui/material';
import {
  DIFFICULTY_LABELS,
  durationLabel,
  joinWithAnd,
  LOCATION_LABELS,
  SESSION_LENGTHS,
} from '@veteran-fitness/core/contract';
import { equipmentSummary, resolveItems, sessionWindow } from '@veteran-fitness/core/ranking';
import type { RoutineItem } from '@veteran-fitness/core/schemas/catalogue';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { isLive, useLibrary } from '../api/library';
import { Panel } from '../shared/Panel';

function lengthsServed(totalSec: number): string {
  const lengths = SESSION_LENGTHS.filter((minutes) => {
    const { min_sec, max_sec } = sessionWindow(minutes);
    return totalSec >= min_sec && totalSec <= max_sec;
  });
  return lengths.length > 0 ? `${joinWithAnd(lengths.map(String))} minutes` : 'None';
}

function Fact({ name, children }: { name: string; children: string }): ReactElement {
  return (
    <div>
      <Typography component="dt" variant="body2" color="textSecondary">
        {name}
      </Typography>
      <Typography component="dd" sx={{ mb: 1 }}>
        {children}
      </Typography>
    </div>
  );
}

/** What the ranking will read from the routine, as it is typed. */
export function RoutineSummary(): ReactNode {
  const { data: library } = useLibrary();
  const items: RoutineItem[] = useWatch({ name: 'items' }) ?? [];
  if (!library) return null;

  const { steps, total_sec, locations, equipment, difficulty } = resolveItems(
    library.everything.catalogue,
    items.map((item) => ({ ...item, rest_sec: Math.max(0, Math.round(item.rest_sec || 0)) })),
  );
  const notLive = new Set(
    steps.filter(({ exercise }) => !isLive(library, exercise.id)).map(({ exercise }) => exercise.title),
  );

  return (
    <Panel title="Total">
      <Typography role="status" variant="h1" component="p">
        {durationLabel(total_sec)}
      </Typography>
      {steps.length > 0 && (
        <dl style={{ margin: 0 }}>
          <Fact name="Session lengths that it fits">{lengthsServed(total_sec)}</Fact>
          <Fact name="Places that every exercise shares">
            {locations.map((place) => LOCATION_LABELS[place]).join(', ') || 'None'}
          </Fact>
          <Fact name="Equipment">{equipmentSummary(equipment)}</Fact>
          <Fact name="Difficulty">{DIFFICULTY_LABELS[difficulty]}</Fact>
          {notLive.size > 0 && <Fact name="Exercises that are not live">{joinWithAnd([...notLive])}</Fact>}
        </dl>
      )}
      {Boolean(steps.at(-1)?.rest_sec) && (
        <Typography color="warning">The rest after the last exercise is played too. Set it to 0.</Typography>
      )}
    </Panel>
  );
}
