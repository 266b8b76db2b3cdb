import { countOf, durationLabel, joinWithAnd, wholeMinutes } from '../contract';
import type { Category, Gear, Location, Situation } from '../contract';
import type { Exercise } from '../schemas/catalogue';
import type { ResolvedItems } from './resolve';
import { sessionWindow, type Needs, type Test } from './score';
import { equipmentSummary, gearList, gearPhrase, PLACE_WORDS } from './words';

export const REASON_KINDS = ['equipment', 'place', 'length', 'goal'] as const satisfies readonly Test[];

export interface Reason {
  kind: Test;
  met: boolean;
  /** What it adds to the score. Nothing adds anything while equipment is missing. */
  points: number;
  /** A few words for a card. */
  label: string;
  /** For "Why this fits you". */
  sentence: string;
}

export type Wording = Pick<Reason, 'label' | 'sentence'>;

const ALL_ROUND: Wording = {
  label: 'General fitness',
  sentence: 'Every kind of exercise counts toward your goal of general fitness.',
};

function builds(categories: readonly Category[]): string {
  return `Builds ${joinWithAnd(categories)}`;
}

function yourGoals(categories: readonly Category[]): string {
  return `your ${categories.length === 1 ? 'goal' : 'goals'} of ${joinWithAnd(categories)}`;
}

// No goal is named "chair", so only general fitness takes that category in.
function isAllRound(needs: Needs): boolean {
  return needs.goalCategories.includes('chair');
}

export function equipmentWording(needed: readonly Gear[], missing: readonly Gear[]): Wording {
  if (missing.length > 0) {
    return {
      label: `Needs equipment: ${gearList(missing)}`,
      sentence: `It needs ${gearPhrase(missing)}, which you don't have, so it is listed after everything that you can do.`,
    };
  }
  return {
    label: equipmentSummary(needed),
    sentence:
      needed.length === 0 ? 'It needs no equipment.' : `It uses ${gearPhrase(needed)}, which you have.`,
  };
}

export function exercisePlaceWording(met: boolean, location: Location): Wording {
  const words = PLACE_WORDS[location];
  return met
    ? { label: words.met, sentence: `You can do it ${words.where}.` }
    : { label: words.unmet, sentence: `It isn't meant to be done ${words.where}.` };
}

export function routinePlaceWording(met: boolean, location: Location, routine: ResolvedItems): Wording {
  const words = PLACE_WORDS[location];
  if (met) return { label: words.met, sentence: `You can do every exercise ${words.where}.` };
  const elsewhere = routine.steps.filter((step) => !step.exercise.locations.includes(location)).length;
  const sentence =
    elsewhere === routine.steps.length
      ? `None of its exercises is meant to be done ${words.where}.`
      : `${elsewhere} of its ${routine.steps.length} exercises ${elsewhere === 1 ? "isn't" : "aren't"} meant to be done ${words.where}.`;
  return { label: words.unmet, sentence };
}

export function lengthWording(met: boolean, { session_minutes }: Situation, totalSec: number): Wording {
  const takes = `It takes ${durationLabel(totalSec)}`;
  const yours = `your ${countOf(session_minutes, 'minute')}`;
  if (met) {
    const nearness = totalSec === session_minutes * 60 ? 'just' : 'close to';
    return { label: `About ${wholeMinutes(totalSec)} min`, sentence: `${takes}, ${nearness} ${yours}.` };
  }
  return totalSec > sessionWindow(session_minutes).max_sec
    ? { label: `Longer than your ${session_minutes} min`, sentence: `${takes}, longer than ${yours}.` }
    : { label: `Shorter than your ${session_minutes} min`, sentence: `${takes}, shorter than ${yours}.` };
}

export function exerciseGoalWording(met: boolean, needs: Needs, { category }: Exercise): Wording {
  if (!met) {
    const sentence = `It is a ${category} exercise, not one for ${yourGoals(needs.goalCategories)}.`;
    return { label: 'Outside your goals', sentence };
  }
  if (isAllRound(needs)) return ALL_ROUND;
  return { label: builds([category]), sentence: `It works on ${yourGoals([category])}.` };
}

export function routineGoalWording(met: boolean, needs: Needs, routine: ResolvedItems): Wording {
  const served = needs.goalCategories.filter((category) => routine.categories.includes(category));
  if (!met) {
    const share = served.length === 0 ? 'None' : 'Less than half';
    const goals = isAllRound(needs) ? 'your goal' : yourGoals(needs.goalCategories);
    return { label: 'Outside your goals', sentence: `${share} of its exercise time works on ${goals}.` };
  }
  if (isAllRound(needs)) return ALL_ROUND;
  const share = served.length === routine.categories.length ? 'All' : 'At least half';
  return { label: builds(served), sentence: `${share} of its exercise time works on ${yourGoals(served)}.` };
}
