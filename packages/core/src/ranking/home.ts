import { countOf, wholeMinutes } from '../contract';
import type { Ranking } from './order';
import type { ResolvedRoutine } from './resolve';
import { judgeRoutine, PASSED } from './score';
import { routineTraits } from './traits';
import { PLACE_WORDS } from './words';

export interface HomeGroup {
  heading: string;
  routines: ResolvedRoutine[];
}

export interface HomeNotice {
  kind: 'empty_library' | 'none_eligible' | 'none_at_place' | 'none_at_length';
  text: string;
  /** The routine that the text names, for a link to it. */
  nearest: ResolvedRoutine | null;
}

export interface HomeRoutines {
  at_your_place: HomeGroup;
  elsewhere: HomeGroup;
  /** Null when some routine is both at the member's place and of their length. */
  notice: HomeNotice | null;
}

function noticeFor(
  ranking: Ranking,
  here: ResolvedRoutine[],
  elsewhere: ResolvedRoutine[],
): HomeNotice | null {
  const { location, session_minutes } = ranking.situation;
  const { where } = PLACE_WORDS[location];
  if (ranking.catalogue.exercises.entries.length === 0) {
    const text =
      'There are no routines yet. They appear here once staff have checked them, so please look again soon.';
    return { kind: 'empty_library', text, nearest: null };
  }
  if (here.length === 0 && elsewhere.length === 0) {
    const text = ranking.catalogue.routines.entries.every(({ item }) => item.steps.length === 0)
      ? 'There are no routines yet. You can generate a workout, or pick an exercise in the Library.'
      : "Every routine needs equipment that you don't have. Open one in the Library and choose “Make it fit”, or generate a workout.";
    return { kind: 'none_eligible', text, nearest: null };
  }
  if (here.length === 0) {
    const text = `No routine for your equipment can be done ${where} yet. These are the nearest: open one and choose “Make it fit”.`;
    return { kind: 'none_at_place', text, nearest: null };
  }

  const gap = (routine: ResolvedRoutine): number => Math.abs(routine.total_sec - session_minutes * 60);
  const nearest = here.reduce((best, routine) => (gap(routine) < gap(best) ? routine : best));
  if (judgeRoutine(routineTraits(nearest), nearest.total_sec, ranking.needs) & PASSED.length) return null;
  const takes = countOf(wholeMinutes(nearest.total_sec), 'minute');
  const text = `No routine that you can do ${where} takes about ${session_minutes} minutes. The nearest is “${nearest.title}”, at ${takes}.`;
  return { kind: 'none_at_length', text, nearest };
}

/**
 * The routines that the member has the equipment for, with those at their place first. By score alone, a
 * standing routine of the right length and goal would stand above a seated one of another length.
 */
export function homeRoutines(ranking: Ranking): HomeRoutines {
  const here: ResolvedRoutine[] = [];
  const elsewhere: ResolvedRoutine[] = [];
  for (const { item, traits, seconds } of ranking.routineOrder()) {
    const verdict = judgeRoutine(traits, seconds, ranking.needs);
    if (!(verdict & PASSED.equipment)) break;
    if (item.steps.length > 0) (verdict & PASSED.place ? here : elsewhere).push(item);
  }
  const { location } = ranking.situation;
  return {
    at_your_place: { heading: 'Fits you', routines: here },
    elsewhere: {
      heading: location === 'chair' ? 'Not fully seated' : 'For other places',
      routines: elsewhere,
    },
    notice: noticeFor(ranking, here, elsewhere),
  };
}
