import fc from 'fast-check';
import { CATEGORIES, DIFFICULTIES, EQUIPMENT, GEAR, GOALS, LOCATIONS, SESSION_LENGTHS } from '../../contract';
import { prepareCatalogue, rankCatalogue, withPersonalRoutines } from '..';
import { exercise, routine } from './samples';

export const SEEDED = { seed: 20270106, numRuns: 300 };

// Few words and few lengths, so that ties and the edges of the time window come up often.
export const WORDS = [
  'Plié',
  'plie',
  'PRESS',
  'press',
  'Reach',
  'March',
  'marching',
  'Ångström',
  'Zottman',
  'Tall',
];
const title = fc
  .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 3 })
  .map((words) => words.join(' '));
const someOf = <Value>(values: readonly Value[], minLength = 0) =>
  fc.shuffledSubarray([...values], { minLength });
const oftenNoneOf = <Value>(values: readonly Value[]) => fc.oneof(fc.constant<Value[]>([]), someOf(values));
const mostlyTrue = fc.nat(19).map((roll) => roll !== 7);

export const anySituation = fc.record({
  equipment: fc.oneof(
    fc.constantFrom(...EQUIPMENT).map((only) => [only]),
    someOf(EQUIPMENT, 1),
  ),
  session_minutes: fc.constantFrom(...SESSION_LENGTHS),
  location: fc.constantFrom(...LOCATIONS),
  goals: someOf(GOALS, 1),
});

export const anyFilters = fc.record({
  category: oftenNoneOf(CATEGORIES),
  difficulty: oftenNoneOf(DIFFICULTIES),
  equipment: oftenNoneOf(EQUIPMENT),
  location: oftenNoneOf(LOCATIONS),
  max_sec: fc.constantFrom(null, null, 75, 300, 600),
});

const exerciseFields = fc.record({
  title,
  aliases: fc.array(title, { maxLength: 1 }),
  category: fc.constantFrom(...CATEGORIES),
  difficulty: fc.constantFrom(...DIFFICULTIES),
  duration_sec: fc.constantFrom(30, 75, 150, 300),
  equipment: oftenNoneOf(GEAR),
  locations: someOf(LOCATIONS, 1),
  vetted: mostlyTrue,
  published: mostlyTrue,
});

const routineFields = fc.record({
  title,
  personal: fc.boolean(),
  picks: fc.array(fc.tuple(fc.nat(), fc.constantFrom(0, 0, 1, 75)), { minLength: 1, maxLength: 5 }),
});

export const anyLibrary = fc
  .tuple(
    fc.array(exerciseFields, { minLength: 1, maxLength: 25, size: 'max' }),
    fc.array(routineFields, { maxLength: 15, size: 'max' }),
  )
  .map(([exerciseList, routineList]) => ({
    exercises: exerciseList.map((fields, index) => exercise(`e${index}`, fields)),
    routines: routineList.map(({ title, personal, picks }, index) =>
      routine(`r${index}`, [], {
        title,
        owner_id: personal ? 'me' : null,
        items: picks.map(([pick, rest_sec]) => ({ exercise_id: `e${pick % exerciseList.length}`, rest_sec })),
      }),
    ),
  }));

type Made<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Library = Made<typeof anyLibrary>;

export function rankLibrary({ exercises, routines }: Library, situation: Made<typeof anySituation>) {
  const curated = prepareCatalogue({ exercises, routines: routines.filter(({ owner_id }) => !owner_id) });
  const personal = routines.filter(({ owner_id }) => owner_id);
  return rankCatalogue(withPersonalRoutines(curated, personal), situation);
}
