import { countOf, LOCATIONS, SESSION_LENGTHS, type Situation } from '@veteran-fitness/core/contract';
import {
  listRoutines,
  rankCatalogue,
  routineFit,
  TOP_SCORE,
  type PreparedCatalogue,
  type Ranking,
} from '@veteran-fitness/core/ranking';

export interface Cell {
  ranking: Ranking;
  /** The best score, or null when every routine needs equipment that the member lacks. */
  score: number | null;
  isCovered: boolean;
  /** How many routines fit fully, or else where the best one falls short. */
  note: string;
}

function cellFor(catalogue: PreparedCatalogue, situation: Situation): Cell {
  const ranking = rankCatalogue(catalogue, situation);
  const { items } = listRoutines(ranking);
  const best = items[0] && routineFit(items[0], situation);
  if (!best?.eligible)
    return { ranking, score: null, isCovered: false, note: 'Nothing to do with this equipment' };

  const { score, reasons } = best;
  if (score < TOP_SCORE.routine) {
    const shortfalls = reasons.filter(({ met }) => !met).map(({ label }) => label);
    return { ranking, score, isCovered: false, note: shortfalls.join('; ') };
  }
  const firstLesser = items.findIndex((routine) => routineFit(routine, situation).score < score);
  return {
    ranking,
    score,
    isCovered: true,
    note: countOf(firstLesser < 0 ? items.length : firstLesser, 'routine'),
  };
}

/** A row for each session length, and in it a cell for each place. */
export function coverageOf(
  catalogue: PreparedCatalogue,
  member: Pick<Situation, 'equipment' | 'goals'>,
): Cell[][] {
  return SESSION_LENGTHS.map((session_minutes) =>
    LOCATIONS.map((location) => cellFor(catalogue, { ...member, session_minutes, location })),
  );
}
