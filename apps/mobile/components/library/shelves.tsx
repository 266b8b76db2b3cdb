import type { Situation } from '@veteran-fitness/core/contract';
import {
  exerciseFilterCounts,
  listExercises,
  listRoutines,
  routineFilterCounts,
  type FilterCounts,
  type Listing,
  type ListQuery,
  type Ranking,
  type ResolvedRoutine,
} from '@veteran-fitness/core/ranking';
import type { Exercise } from '@veteran-fitness/core/schemas/catalogue';
import type { ReactElement } from 'react';
import { ExerciseRow } from '@/components/catalogue/ExerciseRow';
import { RoutineCard } from '@/components/catalogue/RoutineCard';

/** What differs between the Library's two pages. */
export interface Shelf<Item = unknown> {
  noun: 'exercise' | 'routine';
  path: '/library' | '/library/routines';
  list(ranking: Ranking, query: ListQuery): Listing<Item>;
  counts(ranking: Ranking, query: ListQuery): FilterCounts;
  row(item: Item, situation: Situation): ReactElement;
}

export const EXERCISES: Shelf<Exercise> = {
  noun: 'exercise',
  path: '/library',
  list: listExercises,
  counts: exerciseFilterCounts,
  row: (exercise, situation) => <ExerciseRow exercise={exercise} situation={situation} />,
};

export const ROUTINES: Shelf<ResolvedRoutine> = {
  noun: 'routine',
  path: '/library/routines',
  list: listRoutines,
  counts: routineFilterCounts,
  row: (routine, situation) => <RoutineCard routine={routine} situation={situation} />,
};
