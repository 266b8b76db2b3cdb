import { expect, test } from 'vitest';
import { homeRoutines } from '.';
import { exercise, ids, rank, routine } from './testing/samples';

const seated = exercise('Seated', { locations: ['chair'], duration_sec: 300 });
const standing = exercise('Standing', { duration_sec: 600 });
const banded = exercise('Banded', { equipment: ['bands'], locations: ['chair'] });
const homeWith = (...routines: ReturnType<typeof routine>[]) =>
  homeRoutines(rank([seated, standing, banded], routines, { location: 'chair' }));

test('there is no notice when a routine is at the place and of the length', () => {
  const home = homeWith(routine('Standing', [standing]), routine('Seated', [seated, seated]));
  expect(home).toMatchObject({
    at_your_place: { heading: 'Fits you', routines: [{ id: 'Seated' }] },
    elsewhere: { heading: 'Not fully seated', routines: [{ id: 'Standing' }] },
    notice: null,
  });
});

test('with nothing of the length at the place, it names the nearest', () => {
  const { notice } = homeWith(
    routine('Long', Array(4).fill(seated)),
    routine('Short', [seated]),
    routine('Standing', [standing]),
  );
  expect(notice).toMatchObject({ kind: 'none_at_length', nearest: { id: 'Short' } });
  expect(notice?.text).toBe(
    'No routine that you can do seated takes about 10 minutes. The nearest is “Short”, at 5 minutes.',
  );
});

test('with nothing at the place, it says so and shows the rest', () => {
  const { notice, elsewhere } = homeWith(routine('Standing', [standing]), routine('Banded', [banded]));
  expect(notice?.text).toContain('can be done seated');
  expect(ids(elsewhere.routines)).toEqual(['Standing']);
});

test('with nothing eligible, it says why and what to do', () => {
  expect(homeWith(routine('Banded', [banded])).notice?.text).toMatch(/needs equipment.*Make it fit/);
  expect(homeWith().notice?.text).toMatch(/no routines yet.*generate/);
});
