import type { Situation } from '../../contract';
import type { Exercise, Routine } from '../../schemas/catalogue';
import { prepareCatalogue, rankCatalogue } from '..';

/** A visible, gentle minute at home that needs nothing. Its title is also its id. */
export function exercise(title: string, fields: Partial<Exercise> = {}): Exercise {
  return {
    id: title,
    title,
    aliases: [],
    category: 'strength',
    difficulty: 'gentle',
    duration_sec: 60,
    equipment: [],
    locations: ['home'],
    instructions: '',
    easier_way: null,
    caution: null,
    video_key: null,
    video_kind: null,
    thumbnail_key: null,
    vetted: true,
    published: true,
    ...fields,
  };
}

export function routine(title: string, exercises: { id: string }[], fields: Partial<Routine> = {}): Routine {
  return {
    id: title,
    title,
    owner_id: null,
    source: 'curated',
    goal_text: null,
    created_at: '2027-01-01T00:00:00.000Z',
    items: exercises.map(({ id }) => ({ exercise_id: id, rest_sec: 0 })),
    ...fields,
  };
}

export function member(fields: Partial<Situation> = {}): Situation {
  return { equipment: ['bodyweight'], session_minutes: 10, location: 'home', goals: ['strength'], ...fields };
}

export function rank(exercises: Exercise[], routines: Routine[] = [], situation: Partial<Situation> = {}) {
  return rankCatalogue(prepareCatalogue({ exercises, routines }), member(situation));
}

export const ids = (items: { id: string }[]) => items.map(({ id }) => id);
