import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { listExercises, listRoutines } from '.';
import { anyLibrary, anySituation, rankLibrary, SEEDED, WORDS } from './testing/arbitraries';
import { exerciseRows, routineRows, searchRows } from './testing/reference';
import { exercise, ids, rank, routine } from './testing/samples';

const TITLES = [
  ...[
    'Pull-ups',
    'Wall Push-Up',
    'Sit-Up',
    'Hip Up',
    'Sat Cup',
    'Bend & Reach',
    'Deadlift',
    'Heel-to-Toe Walk',
    'Plié Squat',
  ],
  ...[
    'Calf Raises',
    'Chest Fly',
    'Crunches',
    'Biceps Curl',
    'Child’s Pose',
    'Chin Tuck',
    'Hamstring Stretch',
  ],
];
const press = exercise('Overhead Press', {
  aliases: ['Military press'],
  instructions: 'Keep the elbows soft.',
});
const row = exercise('Seated Row', { category: 'chair', equipment: ['bands'] });
const ranking = rank(
  [...TITLES.map((title) => exercise(title)), press, row],
  [routine('Morning Start', [press]), routine('Evening Ease', [row])],
);
const search = (q: string) => {
  const { items, close_matches } = listExercises(ranking, { q });
  return { found: ids(items), close_matches };
};

test.each([
  [
    'Pull-ups',
    ['pull ups', 'pullups', 'pull-up', 'PULLUP', 'ups pull', ' pull\u00a0up ', 'pullu', 'ｐｕｌｌ'],
  ],
  ['Wall Push-Up', ['pushup', 'pushups', 'push–ups', 'wall pushup', 'wallpushup']],
  ['Sit-Up', ['sit up', 'situps']],
  ['Deadlift', ['dead lift', 'dead-lifts', 'deadlifts']],
  ['Heel-to-Toe Walk', ['heel to toe', 'heeltotoe', 'toe heel', 'heels']],
  ['Plié Squat', ['plie', 'PLIÉ', 'plie\u0301', 'squats']],
  ['Calf Raises', ['calves', 'calf raise']],
  ['Chest Fly', ['flies', 'flyes', 'ches']],
  ['Bend & Reach', ['bend and reach', 'bend & reach', 'bend reach']],
  ['Crunches', ['crunch']],
  ['Hamstring Stretch', ['stretches', 'hamstrings', 'ham str']],
  ['Biceps Curl', ['bicep curls', 'bicepcurl']],
  ['Child’s Pose', ["child's pose", 'childs pose', 'child pose']],
  ['Overhead Press', ['military press', 'presses', 'over head', '"press"']],
  ['Seated Row', ['chair', 'resistance band', 'band row']],
])('%s is found, alone, however it is typed', (title, typings) => {
  for (const q of typings) expect({ q, ...search(q) }).toEqual({ q, found: [title], close_matches: false });
});

test.each([
  ['a wrong letter', 'hamstrong', 'Hamstring Stretch'],
  ['a wrong first letter', 'seadlift', 'Deadlift'],
  ['a missing letter', 'hamstrng', 'Hamstring Stretch'],
  ['an extra letter', 'squaat', 'Plié Squat'],
  ['swapped letters', 'sqaut', 'Plié Squat'],
  ['a slip in a half-typed word', 'hamts', 'Hamstring Stretch'],
  ['a slip in a plural', 'sqauts', 'Plié Squat'],
  ['a slip in a plural', 'squets', 'Plié Squat'],
  ['a slip in a closed compound', 'pulups', 'Pull-ups'],
  ['a slip in a closed compound', 'puhsups', 'Wall Push-Up'],
  ['a slip in each word', 'overhed perss', 'Overhead Press'],
])('%s is forgiven, and called a close match: %s', (_, q, title) => {
  expect(search(q)).toEqual({ found: [title], close_matches: true });
});

test.each([
  ['nonsense', 'zzzz'],
  ['two slips in a word', 'hemstrong'],
  ['a slip in a short word', 'rwo'],
  ['the middle of a word', 'adlift'],
  ['the instructions', 'elbows'],
  ['words of different exercises', 'calf press'],
  ['a pattern', '.*'],
  ['a pattern', 'dead.*t'],
  ['a property of every object', '__proto__'],
  ['an emoji', '💪'],
  ['the longest search', 'q '.repeat(50)],
])('%s finds nothing: %s', (_, q) => {
  expect(search(q)).toEqual({ found: [], close_matches: false });
});

test('spaces alone are no search', () => {
  expect(search('  ').found).toHaveLength(TITLES.length + 2);
});

test('a word that is spelt right is doubted only when nothing else gives a match', () => {
  const similar = rank(['Calf Raise', 'Half Raise', 'Half Squat'].map((title) => exercise(title)));
  expect(ids(listExercises(similar, { q: 'calf raize' }).items)).toEqual(['Calf Raise']);
  expect(ids(listExercises(similar, { q: 'calf squat' }).items)).toEqual(['Half Squat']);
});

test('an exact match that a filter hides is not replaced by near misses', () => {
  const similar = rank([exercise('Calf Raise', { category: 'balance' }), exercise('Half Squat')]);
  expect(listExercises(similar, { q: 'calf', category: ['strength'] })).toEqual({
    items: [],
    close_matches: false,
  });
});

test.each([
  ['morning', 'Morning Start'],
  ['overhead', 'Morning Start'],
  ['bodyweight only', 'Morning Start'],
  ['no equipment', 'Morning Start'],
  ['bands evening row', 'Evening Ease'],
])('a routine is found by its title, its exercises and its equipment: %s', (q, title) => {
  expect(ids(listRoutines(ranking, { q }).items)).toEqual([title]);
});

describe('for any library', () => {
  const SLIPS = [
    (word: string) => word,
    (word: string) => word,
    (word: string, at: number) => `${word.slice(0, at)}x${word.slice(at + 1)}`,
    (word: string, at: number) => `${word.slice(0, at)}x${word.slice(at)}`,
    (word: string, at: number) => word.slice(0, at) + word.slice(at + 1),
    (word: string, at: number) => word.slice(0, at) + word.charAt(at + 1) + word[at] + word.slice(at + 2),
  ];
  const typedWord = fc
    .tuple(
      fc.constantFrom(...WORDS, 'balance', 'dumbbell'),
      fc.integer({ min: 4, max: 9 }),
      fc.constantFrom(...SLIPS),
      fc.nat(3),
    )
    .map(([word, length, slip, at]) => slip(word.slice(0, length), at))
    // The reference knows no plurals.
    .filter((word) => !/[^s]s$/i.test(word));

  test('matches and their order agree with the plain reference', () => {
    const anyTyping = fc.array(typedWord, { minLength: 1, maxLength: 2 }).map((words) => words.join(' '));
    fc.assert(
      fc.property(anyLibrary, anySituation, anyTyping, (library, situation, q) => {
        const ranked = rankLibrary(library, situation);
        for (const [list, rowsOf] of [
          [listExercises, exerciseRows],
          [listRoutines, routineRows],
        ] as const) {
          const { items, close_matches } = list(ranked, { q });
          const { rows, close } = searchRows(rowsOf(library, situation), q);
          expect([ids(items), close_matches]).toEqual([ids(rows), close]);
        }
      }),
      { ...SEEDED, numRuns: 600 },
    );
  });

  test('a compound is found whether it and the search are open, hyphenated, closed or plural', () => {
    const word = fc.stringMatching(/^[a-r]{2,6}$/);
    const writing = fc.tuple(fc.constantFrom(' ', '-', ''), fc.constantFrom('', 's'));
    fc.assert(
      fc.property(
        fc.array(word, { minLength: 2, maxLength: 3 }),
        writing,
        writing,
        (parts, titled, typed) => {
          const [title, q] = [titled, typed].map(([joint, ending]) => parts.join(joint) + ending);
          const { items, close_matches } = listExercises(rank([exercise(`Slow ${title} Hold`)]), { q });
          expect([items.length, close_matches]).toEqual([1, false]);
        },
      ),
      SEEDED,
    );
  });

  test('any title that has a letter finds its own exercise', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 40 }), (text) => {
        const title = `a${text}`;
        expect(listExercises(rank([exercise(title)]), { q: title })).toMatchObject({
          items: [{ title }],
          close_matches: false,
        });
      }),
      SEEDED,
    );
  });
});
