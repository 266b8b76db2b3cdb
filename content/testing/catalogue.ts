import { prepareCatalogue } from '@veteran-fitness/core/ranking';
import { starterExercises, starterRoutines } from '../library';

/** The library as a member gets it, with slugs for ids. */
export const catalogue = prepareCatalogue({
  exercises: starterExercises.map(({ slug, ...fields }) => ({
    ...fields,
    id: slug,
    video_key: null,
    video_kind: null,
    thumbnail_key: null,
    vetted: true,
    published: true,
  })),
  routines: starterRoutines.map(({ slug, title, items }) => ({
    id: slug,
    title,
    owner_id: null,
    source: 'curated',
    goal_text: null,
    created_at: '2027-01-01T00:00:00.000Z',
    items: items.map(({ exercise, rest_sec }) => ({ exercise_id: exercise, rest_sec })),
  })),
});

export const isSeated = (exercise: { locations: string[] }) => exercise.locations.includes('chair');
