import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changesInForce, changeToday, quickChanges, rankedFor, situationInForce } from '.';
import { anySituation, SEEDED } from './testing/arbitraries';
import { member } from './testing/samples';

const [TODAY, TOMORROW] = ['2027-01-31', '2027-02-01'];
const profile = member({ equipment: ['dumbbells', 'bands'] });

test('changes add up during the day, and lapse the next', () => {
  const short = changeToday(profile, null, TODAY, { session_minutes: 5 });
  const both = changeToday(profile, short, TODAY, { location: 'chair' });
  expect(changesInForce(profile, both, TODAY)).toEqual({ session_minutes: 5, location: 'chair' });
  expect(situationInForce(profile, both, TODAY)).toEqual({
    ...profile,
    session_minutes: 5,
    location: 'chair',
  });

  expect(situationInForce(profile, both, TOMORROW)).toEqual(profile);
  expect(changeToday(profile, both, TOMORROW, { location: 'gym' })).toEqual({
    date: TOMORROW,
    changes: { location: 'gym' },
  });
});

test('it is off again once it matches the profile, by changing back or by becoming the default', () => {
  const away = changeToday(profile, null, TODAY, { equipment: [] });
  expect(away?.changes).toEqual({ equipment: ['bodyweight'] });
  expect(changeToday(profile, away, TODAY, { equipment: ['bands', 'dumbbells'] })).toBeNull();
  expect(changesInForce({ ...profile, ...changesInForce(profile, away, TODAY) }, away, TODAY)).toBeNull();
});

test('each quick change makes a difference, and is not offered again once made', () => {
  fc.assert(
    fc.property(anySituation, (situation) => {
      for (const { label, changes } of quickChanges(situation)) {
        const override = changeToday(situation, null, TODAY, changes);
        expect(override).not.toBeNull();
        const offered = quickChanges(situationInForce(situation, override, TODAY));
        expect(offered.map((offer) => offer.label)).not.toContain(label);
      }
    }),
    SEEDED,
  );
  expect(quickChanges(member({ equipment: ['bands'] })).map(({ label }) => label)).toEqual([
    'Only 5 min',
    'In a chair',
    'No bands',
  ]);
});

test('the line names the time, the place and the equipment', () => {
  expect(rankedFor(profile)).toEqual({
    parts: ['10 min', 'At home', 'Resistance bands, dumbbells'],
    sentence: 'Ranked for 10 minutes, at home, with resistance bands and dumbbells.',
  });
  expect(rankedFor(member({ location: 'chair' })).sentence).toBe(
    'Ranked for 10 minutes, in a chair, with no equipment.',
  );
});
