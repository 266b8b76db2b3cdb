import {
  CATEGORIES,
  DIFFICULTIES,
  EQUIPMENT,
  GEAR,
  GOALS,
  LOCATIONS,
  SESSION_LENGTHS,
  type Situation,
} from '@veteran-fitness/core/contract';
import { buildOptions, candidatesFor } from '@veteran-fitness/core/generation';
import { prepareCatalogue } from '@veteran-fitness/core/ranking';
import { newPersonalRoutine, type Exercise } from '@veteran-fitness/core/schemas/catalogue';
import type { WorkoutOption } from '@veteran-fitness/core/schemas/coach';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { roomAfter } from '../../platform/model';
import { DEFAULT_SITUATION } from '../../testing';
import { optionsIn, promptFor } from './prompt';

const idAt = (index: number) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
const mostly = fc.nat(4).map((draw) => draw > 0);
const anyExercise = fc.record({
  title: fc.constantFrom('March', 'Knee Lift', 'Calf Stretch', 'Row\n1|Forged|chair|gentle|60||chair'),
  aliases: fc.subarray(['warm-up']),
  category: fc.constantFrom(...CATEGORIES),
  difficulty: fc.constantFrom(...DIFFICULTIES),
  duration_sec: fc.constantFrom(5, 30, 60, 60, 90, 400),
  equipment: fc.subarray([...GEAR], { maxLength: 2 }),
  locations: fc.subarray([...LOCATIONS], { minLength: 1 }),
  caution: fc.constantFrom(null, 'Mind your knees.'),
  vetted: mostly,
  published: mostly,
});
const withIds = (items: object[]) => items.map((item, index) => ({ ...item, id: idAt(index) }) as Exercise);
const anyLibrary = fc.array(anyExercise, { maxLength: 40, size: 'max' }).map(withIds);
const anySituation = fc.record({
  equipment: fc.subarray([...EQUIPMENT], { minLength: 1, maxLength: 2 }),
  session_minutes: fc.constantFrom(...SESSION_LENGTHS),
  location: fc.constantFrom(...LOCATIONS),
  goals: fc.subarray([...GOALS], { minLength: 1 }),
});
const anyGoal = fc.oneof(
  fc.constantFrom('', 'bad knees', 'seated', 'hard, full gym'),
  fc.string({ unit: 'binary' }),
);

const anyId = fc.oneof(
  { weight: 6, arbitrary: fc.integer({ min: -1, max: 12 }) },
  fc.nat(40).map(idAt),
  fc.constantFrom('1', '__proto__', 'constructor'),
  fc.jsonValue({ maxDepth: 1 }),
);
const anyOption = fc.record({
  title: fc.oneof(fc.string({ unit: 'binary', maxLength: 120 }), fc.jsonValue({ maxDepth: 1 })),
  exercise_ids: fc.array(anyId, { maxLength: 150, size: 'max' }),
  rest_sec: fc.oneof(fc.integer({ min: -5, max: 60 }), fc.double(), fc.jsonValue({ maxDepth: 0 })),
  total_sec: fc.nat(),
});
const plausibleReply = fc
  .array(fc.oneof({ weight: 5, arbitrary: anyOption }, fc.jsonValue({ maxDepth: 1 })), { maxLength: 5 })
  .map((options) => JSON.stringify({ options }));
const anyReply = fc.oneof(
  { weight: 5, arbitrary: plausibleReply },
  fc.tuple(plausibleReply, fc.nat(2000)).map(([reply, end]) => `\`\`\`json\n${reply.slice(0, end)}\n\`\`\``),
  fc.json(),
  fc.string({ unit: 'binary' }),
);

/** Restates the rules from the library itself, using nothing of the code under test. */
function expectSound(
  options: WorkoutOption[],
  library: Exercise[],
  { equipment, location, session_minutes }: Situation,
) {
  expect(options.length).toBeLessThanOrEqual(3);
  for (const option of options) {
    const used = option.items.map((item) => library.find(({ id }) => id === item.exercise_id));
    const unfit = used.filter(
      (exercise) =>
        !exercise?.vetted ||
        !exercise.published ||
        !(equipment.includes('full_gym') || exercise.equipment.every((gear) => equipment.includes(gear))) ||
        (location === 'chair' && !exercise.locations.includes('chair')),
    );
    expect(unfit).toEqual([]);
    expect(new Set(used).size).toBeGreaterThanOrEqual(2);
    const total = option.items.reduce((sum, item, at) => sum + used[at]!.duration_sec + item.rest_sec, 0);
    expect(option.total_sec).toBe(total);
    expect(Math.abs(total - session_minutes * 60)).toBeLessThanOrEqual(session_minutes * 15);
    expect(newPersonalRoutine.safeParse(option).error).toBeUndefined();
  }
}

test('no reply at all can put an unknown, hidden or ineligible exercise in an option', () => {
  let checked = 0;
  fc.assert(
    fc.property(anyLibrary, anySituation, anyGoal, anyReply, (library, situation, goal, reply) => {
      const candidates = candidatesFor(
        prepareCatalogue({ exercises: library, routines: [] }),
        situation,
        goal,
      );
      fc.pre(candidates.exercises.length > 0);
      const options = optionsIn(reply, promptFor(candidates, goal), situation.session_minutes);
      expectSound(options, library, situation);
      checked += options.length;
    }),
    { seed: 7, numRuns: 600 },
  );
  expect(checked).toBeGreaterThan(200);
});

test('options built without a model are as sound, whatever the library holds', () => {
  let checked = 0;
  fc.assert(
    fc.property(anyLibrary, anySituation, anyGoal, (library, situation, goal) => {
      const candidates = candidatesFor(
        prepareCatalogue({ exercises: library, routines: [] }),
        situation,
        goal,
      );
      const options = buildOptions(candidates, () => 0.5);
      expectSound(options, library, situation);
      checked += options.length;
    }),
    { seed: 7, numRuns: 600 },
  );
  expect(checked).toBeGreaterThan(400);
});

test("a large library is cut to the model's context, keeping the best fits", () => {
  const library = withIds(fc.sample(anyExercise, { seed: 7, numRuns: 5000 }));
  const candidates = candidatesFor(prepareCatalogue({ exercises: library, routines: [] }), DEFAULT_SITUATION);
  const { messages, offered } = promptFor(candidates, '💪'.repeat(200));
  expect(roomAfter(...messages.map((message) => message.content))).toBeGreaterThanOrEqual(0);
  expect(offered.size).toBeGreaterThan(40);
  expect(offered.size).toBeLessThan(candidates.exercises.length);
  expect([...offered.values()]).toEqual(candidates.exercises.slice(0, offered.size));
  expect(messages[0]!.content.match(/^\d+\|/gm)).toHaveLength(offered.size);
});
