import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  findExercise,
  findRoutine,
  prepareCatalogue,
  rankCatalogue,
  resolveItems,
  type PreparedCatalogue,
  type Ranking,
} from '@veteran-fitness/core/ranking';
import type { Difficulty } from '@veteran-fitness/core/contract';
import type { Exercise } from '@veteran-fitness/core/schemas/catalogue';
import type { StaffCatalogue, StaffRoutine } from '@veteran-fitness/core/schemas/staff';
import { api } from './client';

export interface RoutineRecord extends StaffRoutine {
  total_sec: number;
  difficulty: Difficulty;
  /** Members can see it: it is published, and so is every exercise in it. */
  live: boolean;
}

export interface Library {
  exercises: Map<string, Exercise>;
  routines: Map<string, RoutineRecord>;
  /** What members' phones rank. */
  live: PreparedCatalogue;
  /** The library as if all of it were live, so that staff can search drafts as members search the rest. */
  everything: Ranking;
}

function openLibrary({ exercises, routines }: StaffCatalogue): Library {
  const live = prepareCatalogue({ exercises, routines: routines.filter((routine) => routine.published) });
  const whole = prepareCatalogue({
    exercises: exercises.map((exercise) => ({ ...exercise, vetted: true, published: true })),
    routines,
  });
  const recordOf = (routine: StaffRoutine): RoutineRecord => {
    const { total_sec, difficulty } = resolveItems(whole, routine.items);
    return { ...routine, total_sec, difficulty, live: findRoutine(live, routine.id) !== undefined };
  };
  return {
    exercises: new Map(exercises.map((exercise) => [exercise.id, exercise])),
    routines: new Map(routines.map((routine) => [routine.id, recordOf(routine)])),
    live,
    // Staff lists have their own order, so any situation will do.
    everything: rankCatalogue(whole, {
      equipment: ['full_gym'],
      session_minutes: 10,
      location: 'home',
      goals: ['general_fitness'],
    }),
  };
}

let held: { etag: string; library: Library } | undefined;

async function fetchLibrary(): Promise<Library> {
  const known = held;
  const { status, headers, data } = await api.get<StaffCatalogue>('/staff/catalogue', {
    headers: { 'If-None-Match': known?.etag },
    timeout: 60_000,
    validateStatus: (code) => code === 200 || code === 304,
  });
  held = known && status === 304 ? known : { etag: headers.etag, library: openLibrary(data) };
  return held.library;
}

let lastLoad: Promise<unknown> = Promise.resolve();

/** The whole library as it is now. Loads take turns, so that after a change only the first downloads it. */
export function loadLibrary(): Promise<Library> {
  return (lastLoad = lastLoad.then(fetchLibrary, fetchLibrary));
}

export function useLibrary(): UseQueryResult<Library> {
  return useQuery({ queryKey: ['library'], queryFn: loadLibrary, structuralSharing: false });
}

export function isLive({ live }: Library, exerciseId: string): boolean {
  return findExercise(live, exerciseId) !== undefined;
}
