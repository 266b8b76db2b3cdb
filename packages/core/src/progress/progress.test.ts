import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import type { LoggedSession } from '../schemas/sessions';
import { loggedSession } from '../workout/testing/samples';
import {
  EMPTY_HISTORY,
  localDateOf,
  milestoneLabel,
  milestonesReached,
  reachesBackTo,
  sessionProblem,
  totalsOn,
  trimHistory,
  weeklyMinutes,
  withQueued,
  withSessions,
  withUpload,
} from '.';

const on = (...dates: string[]) => dates.map((local_date) => loggedSession(local_date, { local_date }));
const historyOn = (...dates: string[]) => withSessions(EMPTY_HISTORY, on(...dates));
/** Day 0 is Monday, 5 January 2026. */
const dateOf = (day: number) => new Date(Date.UTC(2026, 0, 5 + day)).toISOString().slice(0, 10);

afterEach(() => vi.unstubAllEnvs());

describe('streaks', () => {
  test.each([
    ['2027-01-05', 2],
    ['2027-01-06', 2],
    ['2027-01-07', 0],
    ['2027-01-04', 1],
  ])('after 4 and 5 January, on %s the streak is %i', (today, streak) => {
    expect(totalsOn(historyOn('2027-01-04', '2027-01-05'), today).current_streak).toBe(streak);
  });

  test.each([
    ['2026-10-31T00:10', '2026-11-01T23:50', '2026-11-02T00:10'],
    ['2026-03-07T23:50', '2026-03-08T23:50', '2026-03-09T00:10'],
  ])('three days in New York across a clock change are a streak of 3 (%s)', (...starts) => {
    vi.stubEnv('TZ', 'America/New_York');
    const dates = starts.map((start) => localDateOf(new Date(start)));
    expect(totalsOn(historyOn(...dates), dates[2]!).current_streak).toBe(3);
  });

  test('weeks start on Monday', () => {
    expect(weeklyMinutes(historyOn('2027-01-03', '2027-01-04', '2027-01-10'), '2027-01-10', 3)).toEqual([
      { monday: '2026-12-21', minutes: 0 },
      { monday: '2026-12-28', minutes: 10 },
      { monday: '2027-01-04', minutes: 20 },
    ]);
  });
});

describe('against totals counted the plain way', () => {
  interface Sample {
    day: number;
    minutes: number;
    completed: boolean;
  }
  const samples = (min: number, max: number, maxLength: number) =>
    fc.array(
      fc.record({
        day: fc.noBias(fc.integer({ min, max })),
        minutes: fc.integer({ min: 1, max: 60 }),
        completed: fc.nat(9).map((roll) => roll !== 5),
      }),
      { maxLength, size: 'max' },
    );
  const logged = (list: Sample[], name = 'stored'): LoggedSession[] =>
    list.map(({ day, ...rest }, index) =>
      loggedSession(`${name}-${index}`, { ...rest, local_date: dateOf(day) }),
    );

  function plainTotals(all: Sample[], today: number) {
    const done = all.filter((sample) => sample.completed);
    const days = new Set(done.map((sample) => sample.day));
    const runEndingOn = (day: number): number => (days.has(day) ? 1 + runEndingOn(day - 1) : 0);
    const minutes = (list: Sample[]) => list.reduce((sum, sample) => sum + sample.minutes, 0);
    return {
      current_streak: runEndingOn(today) || runEndingOn(today - 1),
      longest_streak: Math.max(0, ...[...days].map(runEndingOn)),
      total_minutes: minutes(done),
      workout_count: done.length,
      week_minutes: minutes(done.filter(({ day }) => Math.floor(day / 7) === Math.floor(today / 7))),
    };
  }

  test('a history is right on any day, and a trimmed one on any day that it reaches', () => {
    fc.assert(
      fc.property(samples(0, 100, 500), fc.nat(110), (all, today) => {
        const history = withSessions(EMPTY_HISTORY, logged(all));
        const trimmed = trimHistory(history);
        const used = reachesBackTo(trimmed, dateOf(today)) ? trimmed : history;
        expect(totalsOn(used, dateOf(today))).toEqual(plainTotals(all, today));
      }),
      { seed: 7, numRuns: 200 },
    );
  });

  test('a stored history and a queue are right weeks later, even if the server has part of the queue', () => {
    fc.assert(
      fc.property(
        samples(0, 100, 600),
        samples(90, 130, 80),
        fc.nat(3),
        fc.integer({ min: 100, max: 140 }),
        (old, recent, lostReplies, today) => {
          const queued = logged(recent, 'queued');
          const received = queued.slice(0, lostReplies);
          const stored = received.reduce(
            (history, session) => withUpload(history, session.client_id),
            trimHistory(withSessions(EMPTY_HISTORY, [...logged(old), ...received])),
          );
          expect(totalsOn(withQueued(stored, queued), dateOf(today))).toEqual(
            plainTotals([...old, ...recent], today),
          );
        },
      ),
      { seed: 8, numRuns: 200 },
    );
  });
});

describe('milestones', () => {
  const labels = (days: number[], saved: number) =>
    milestonesReached(historyOn(...days.map(dateOf)), dateOf(saved)).map(milestoneLabel);

  test('a late session that joins two runs earns the whole run', () => {
    expect(labels([0, 1, 2, 3, 4, 5, 6], 3)).toEqual(['3-day streak', '7-day streak', 'First workout']);
  });

  test('only the run around the saved session counts, and every workout does', () => {
    expect(labels([0, 1, 2, 5, 6, 8, 9, 10, 20, 20], 5)).toEqual(['First workout', '10 workouts']);
  });
});

test.each([
  [{ started_at: '2020-02-29T23:30:00Z', local_date: '2020-03-01' }, undefined],
  [{ started_at: '2027-01-07T09:00:00Z', local_date: '2027-01-06' }, undefined],
  [{ started_at: '2027-01-07T09:00:01Z', local_date: '2027-01-07' }, 'started_at'],
  [{ local_date: '2027-01-04' }, 'local_date'],
  [{ local_date: '2027-01-08' }, 'local_date'],
  [{ routine_id: 'a', exercise_id: 'b' }, 'exercise_id'],
])('a session with %o has its problem in: %s', (changes, field) => {
  expect(sessionProblem(loggedSession('a', changes), new Date('2027-01-06T09:00:00Z'))?.field).toBe(field);
});
