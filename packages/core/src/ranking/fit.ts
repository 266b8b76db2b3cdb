import { CATEGORIES, countOf, DIFFICULTY_LABELS, durationLabel, GEAR, wholeMinutes } from '../contract';
import type { Gear, Situation } from '../contract';
import type { Exercise } from '../schemas/catalogue';
import { entryOf } from './lazy';
import {
  equipmentWording,
  exerciseGoalWording,
  exercisePlaceWording,
  lengthWording,
  routineGoalWording,
  routinePlaceWording,
  type Reason,
  type Wording,
} from './reasons';
import type { ResolvedItems } from './resolve';
import { judgeExercise, judgeRoutine, needsOf, PASSED, pointsFor, scoreOf } from './score';
import type { Needs, Test, Verdict } from './score';
import { BITS, bitsOf, exerciseTraits, routineTraits, type Traits } from './traits';
import { droppedNotice, equipmentSummary } from './words';

export interface Fit {
  score: number;
  eligible: boolean;
  /** In alphabetical order. */
  missing_equipment: Gear[];
  /** One for each test. Their points add up to the score. */
  reasons: Reason[];
}

function missingGear(traits: Traits, needs: Needs): Gear[] {
  return GEAR.filter((gear) => traits & needs.lackedGear & BITS.equipment[gear]);
}

function explain(verdict: Verdict, missing: Gear[], tests: [Test, (met: boolean) => Wording][]): Fit {
  return {
    score: scoreOf(verdict),
    eligible: (verdict & PASSED.equipment) !== 0,
    missing_equipment: missing,
    reasons: tests.map(([kind, word]) => {
      const met = (verdict & PASSED[kind]) !== 0;
      const { label, sentence } = word(met);
      return { kind, met, points: pointsFor(kind, verdict), label, sentence };
    }),
  };
}

/** Ranking builds no words, so call this for the rows that are shown. */
export function exerciseFit(exercise: Exercise, situation: Situation): Fit {
  const needs = needsOf(situation);
  const traits = exerciseTraits(exercise);
  const missing = missingGear(traits, needs);
  return explain(judgeExercise(traits, needs), missing, [
    ['equipment', () => equipmentWording(exercise.equipment, missing)],
    ['place', (met) => exercisePlaceWording(met, situation.location)],
    ['goal', (met) => exerciseGoalWording(met, needs, exercise)],
  ]);
}

/** `exerciseFit` for many rows. Those that fit for the same reasons get the same object, worded once. */
export function exerciseFits(exercises: readonly Exercise[], situation: Situation): Fit[] {
  const needs = needsOf(situation);
  const worded = bitsOf(BITS.category, CATEGORIES) | bitsOf(BITS.equipment, GEAR) | needs.place;
  const fits = new Map<Traits, Fit>();
  return exercises.map((exercise) =>
    entryOf(fits, exerciseTraits(exercise) & worded, () => exerciseFit(exercise, situation)),
  );
}

export function routineFit(routine: ResolvedItems, situation: Situation): Fit {
  const needs = needsOf(situation);
  const traits = routineTraits(routine);
  const missing = missingGear(traits, needs);
  return explain(judgeRoutine(traits, routine.total_sec, needs), missing, [
    ['equipment', () => equipmentWording(routine.equipment, missing)],
    ['place', (met) => routinePlaceWording(met, situation.location, routine)],
    ['length', (met) => lengthWording(met, situation, routine.total_sec)],
    ['goal', (met) => routineGoalWording(met, needs, routine)],
  ]);
}

/** The reasons worth a badge: what stands in the way, then what earns a point. Another goal is no obstacle. */
export function cardReasons({ reasons }: Fit): Reason[] {
  return [
    ...reasons.filter(({ met, kind }) => !met && kind !== 'goal'),
    ...reasons.filter(({ met, kind }) => met && kind !== 'equipment'),
  ];
}

const SPOKEN_UNITS = { min: 'minute', sec: 'second' };

// Screen readers spell out "min" and "sec", or guess at them.
function spoken(text: string): string {
  return text.replace(/(\d+) (min|sec)\b/g, (_, count: string, unit: keyof typeof SPOKEN_UNITS) =>
    countOf(Number(count), SPOKEN_UNITS[unit]),
  );
}

function cardSentence(title: string, length: string, item: Exercise | ResolvedItems, fit: Fit): string {
  const facts = [
    length,
    DIFFICULTY_LABELS[item.difficulty],
    ...cardReasons(fit)
      .filter(({ kind, met }) => !(kind === 'length' && met))
      .map(({ label }) => label),
    ...(fit.eligible ? [equipmentSummary(item.equipment)] : []),
  ];
  return `${title}: ${spoken(facts.join(', ').toLowerCase())}.`;
}

/** What a screen reader says for an exercise's card. */
export function exerciseSentence(exercise: Exercise, fit: Fit): string {
  return cardSentence(exercise.title, durationLabel(exercise.duration_sec), exercise, fit);
}

/** What a screen reader says for a routine's card. */
export function routineSentence(routine: ResolvedItems & { title: string }, fit: Fit): string {
  if (routine.steps.length === 0) return `${routine.title}: ${droppedNotice(routine)}`;
  const length = `${wholeMinutes(routine.total_sec)} min, ${countOf(routine.steps.length, 'exercise')}`;
  return cardSentence(routine.title, length, routine, fit);
}
