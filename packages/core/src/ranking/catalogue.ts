import {
  CATEGORY_LABELS,
  DIFFICULTIES,
  EQUIPMENT_LABELS,
  type Category,
  type Difficulty,
  type Gear,
} from '../contract';
import type { Exercise, Routine, RoutineItem } from '../schemas/catalogue';
import { entryOf, once } from './lazy';
import { resolveSteps, type ResolvedItems, type ResolvedRoutine, type Step } from './resolve';
import { spellingsOf } from './slips';
import { fold } from './spelling';
import { BITS, bitsOf, exerciseTraits, routineTraits, type Traits } from './traits';
import { indexWords, type WordIndex } from './word-index';
import { equipmentSummary } from './words';

/** An item with what ranking and filtering read from it, worked out once. */
export interface Entry<Item> {
  item: Item;
  /** Its number in the search index. */
  slot: number;
  traits: Traits;
  seconds: number;
  /** Its difficulty, from 0 for gentle. */
  level: number;
  sortTitle: string;
}

export interface Shelf<Item> {
  /** Gentler first, then by title and id: the part of the order that no situation changes. */
  entries: Entry<Item>[];
  indexes: (() => WordIndex)[];
}

/** Exercises with the same category, equipment and places are of one kind, which is judged once for them all. */
export interface ExerciseShelf extends Shelf<Exercise> {
  kinds: Traits[];
  /** For each entry, its place in `kinds`. */
  kindOf: Uint16Array;
}

/** Opaque outside this folder. It never changes, so it can be shared and used as a cache key. */
export interface PreparedCatalogue {
  exercises: ExerciseShelf;
  routines: Shelf<ResolvedRoutine>;
  exercisesById: ReadonlyMap<string, Exercise>;
  routinesById: readonly ReadonlyMap<string, ResolvedRoutine>[];
}

const ANY_DIFFICULTY = bitsOf(BITS.difficulty, DIFFICULTIES);

type Titled = { id: string; title: string };

function compareEntries(a: Entry<Titled>, b: Entry<Titled>): number {
  if (a.level !== b.level) return a.level - b.level;
  if (a.sortTitle !== b.sortTitle) return a.sortTitle < b.sortTitle ? -1 : 1;
  return a.item.id < b.item.id ? -1 : 1;
}

// The filter says the first, and the cards say the second.
const NO_GEAR_NAMES = [EQUIPMENT_LABELS.bodyweight, equipmentSummary([])];

function traitNames(categories: Category[], equipment: Gear[]): string[] {
  const gearNames = equipment.length > 0 ? equipment.map((gear) => EQUIPMENT_LABELS[gear]) : NO_GEAR_NAMES;
  return [...categories.map((category) => CATEGORY_LABELS[category]), ...gearNames];
}

function exerciseNames({ title, aliases, category, equipment }: Exercise): string[] {
  return [title, ...aliases, ...traitNames([category], equipment)];
}

function routineNames({ title, steps, categories, equipment }: ResolvedRoutine): string[] {
  return [title, ...steps.map((step) => step.exercise.title), ...traitNames(categories, equipment)];
}

function toEntry<Item extends Titled & { difficulty: Difficulty }>(
  item: Item,
  slot: number,
  traits: Traits,
  seconds: number,
): Entry<Item> {
  return {
    item,
    slot,
    traits,
    seconds,
    level: DIFFICULTIES.indexOf(item.difficulty),
    sortTitle: fold(item.title),
  };
}

function shelveExercises(exercises: Exercise[]): ExerciseShelf {
  const entries = exercises
    .map((item, slot) => toEntry(item, slot, exerciseTraits(item), item.duration_sec))
    .sort(compareEntries)
    // Copied in their final order, so that a pass over them reads memory in order too.
    .map((entry, slot) => ({ ...entry, slot }));
  const kinds = new Map<Traits, number>();
  const kindOf = Uint16Array.from(entries, ({ traits }) =>
    entryOf(kinds, traits & ~ANY_DIFFICULTY, () => kinds.size),
  );
  return {
    entries,
    indexes: [
      once(() =>
        indexWords(
          entries.map(({ item }) => exerciseNames(item)),
          0,
        ),
      ),
    ],
    kinds: Array.from(kinds.keys()),
    kindOf,
  };
}

function addRoutines(catalogue: PreparedCatalogue, routines: ResolvedRoutine[]): PreparedCatalogue {
  const { entries, indexes } = catalogue.routines;
  const added = routines.map((item, position) =>
    toEntry(item, entries.length + position, routineTraits(item), item.total_sec),
  );
  return {
    ...catalogue,
    routines: {
      entries: entries.concat(added).sort(compareEntries),
      indexes: [...indexes, once(() => indexWords(routines.map(routineNames), entries.length))],
    },
    routinesById: [...catalogue.routinesById, new Map(routines.map((routine) => [routine.id, routine]))],
  };
}

function resolveRoutines(catalogue: PreparedCatalogue, routines: readonly Routine[]): ResolvedRoutine[] {
  return routines.map((routine) => ({ ...routine, ...resolveItems(catalogue, routine.items) }));
}

/**
 * Call once for each version of the catalogue. It keeps the exercises that are published and vetted, and
 * the routines that are whole: a missing item may be the warm-up.
 */
export function prepareCatalogue(source: {
  exercises: readonly Exercise[];
  routines: readonly Routine[];
}): PreparedCatalogue {
  const visible = source.exercises.filter((exercise) => exercise.published && exercise.vetted);
  const catalogue: PreparedCatalogue = {
    exercises: shelveExercises(visible),
    exercisesById: new Map(visible.map((exercise) => [exercise.id, exercise])),
    routines: { entries: [], indexes: [] },
    routinesById: [],
  };
  const routines = resolveRoutines(catalogue, source.routines);
  return addRoutines(
    catalogue,
    routines.filter((routine) => routine.dropped === 0 && routine.steps.length > 0),
  );
}

/** A catalogue that also holds one member's routines. It shares the original's work and leaves it as it was. */
export function withPersonalRoutines(
  catalogue: PreparedCatalogue,
  routines: readonly Routine[],
): PreparedCatalogue {
  return routines.length === 0 ? catalogue : addRoutines(catalogue, resolveRoutines(catalogue, routines));
}

/** Builds the search index now, in an idle moment, instead of at the first keystroke. */
export function prepareSearch({ exercises, routines }: PreparedCatalogue): void {
  for (const build of [...exercises.indexes, ...routines.indexes]) spellingsOf(build());
}

export function findExercise(catalogue: PreparedCatalogue, id: string): Exercise | undefined {
  return catalogue.exercisesById.get(id);
}

export function findRoutine(catalogue: PreparedCatalogue, id: string): ResolvedRoutine | undefined {
  return catalogue.routinesById.find((routines) => routines.has(id))?.get(id);
}

/** Items whose exercise is not visible are left out, with their rests, and counted in `dropped`. */
export function resolveItems(catalogue: PreparedCatalogue, items: readonly RoutineItem[]): ResolvedItems {
  const steps: Step[] = [];
  for (const { exercise_id, rest_sec } of items) {
    const exercise = findExercise(catalogue, exercise_id);
    if (exercise) steps.push({ exercise, rest_sec });
  }
  return resolveSteps(steps, items.length - steps.length);
}
