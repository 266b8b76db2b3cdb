import { expect, test } from 'vitest';
import type { Exercise } from '../schemas/catalogue';
import { validOptions } from '.';

const SECONDS = { a: 60, b: 60, c: 60, d: 60, short: 45, long: 315, tick: 1 };
const offered = new Map(
  Object.entries(SECONDS).map(([id, duration_sec]) => [
    id,
    {
      id,
      duration_sec,
      category: 'mobility',
      difficulty: 'gentle',
      equipment: [],
      locations: [],
    } as unknown as Exercise,
  ]),
);
const draft = (ids: string, rest_sec = 0, title = ids) => ({
  title,
  items: ids.split(' ').map((id) => ({ id, rest_sec })),
});
// Five minutes allows 225 to 375 seconds.
const check = (...drafts: ReturnType<typeof draft>[]) => validOptions(drafts, offered, 5);
const idsOf = (...drafts: ReturnType<typeof draft>[]) =>
  check(...drafts).map(({ items }) => items.map((item) => item.exercise_id).join(' '));

test('drops an unknown id with its rest, and adds up the total itself', () => {
  const [option] = check(draft('a unknown b c d', 10));
  expect(option!.items.map((item) => [item.exercise_id, item.rest_sec]).join(' ')).toBe('a,10 b,10 c,10 d,0');
  expect(option!.total_sec).toBe(270);
});

test('trims from the end, and both ends of the window count', () => {
  expect(idsOf(draft('a b c d a b c d'))).toEqual(['a b c d a b']);
  expect(check(draft('a b c short'), draft('long a', 0)).map((option) => option.total_sec)).toEqual([
    225, 375,
  ]);
});

test('drops what is too short, or has one exercise, once unknown ids and the excess are gone', () => {
  expect(idsOf(draft('a b c unknown'), draft('long a', 1), draft('long'), draft('a a a a a'))).toEqual([]);
});

test('keeps the first three that differ', () => {
  const drafts = ['a b a b', 'b a b a', 'a c a c', 'a d a d', 'b c b c'].map((ids) => draft(ids));
  expect(idsOf(...drafts)).toEqual(['a b a b', 'a c a c', 'a d a d']);
});

test('mends titles, rests and lengths that could not be saved', () => {
  const options = check(
    draft('a b a b', -5, ' Same\n'),
    draft('a c a c', NaN, 'Same'),
    draft('a d a d', 0.4, 'x\0'),
  );
  expect(options.map(({ title, total_sec }) => `${title}: ${total_sec}`)).toEqual([
    'Same: 240',
    'Workout 2: 240',
    'Workout 3: 240',
  ]);
  expect(check(draft(`a b c${' tick'.repeat(200)}`, 0, 'Many'))[0]!.items).toHaveLength(100);
});
