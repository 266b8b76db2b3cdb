import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { cueFor, formatClock } from './cues';
import { pauseWorkout, resumeWorkout, sessionToLog, skipStep, startWorkout, viewWorkout } from './player';
import { planOf } from './testing/samples';
import { timelineOf, type WorkoutPlan } from './timeline';

const start = (plan: WorkoutPlan, startedAt = '2027-01-06T09:00:00Z') =>
  startWorkout(plan, 'client', new Date(startedAt), 0);

afterEach(() => vi.unstubAllEnvs());

test('a timeline has each exercise and each rest, a last rest included', () => {
  const steps = timelineOf(planOf([60, 15], [45, 0], [90, 10]));
  expect(steps.map(cueFor)).toEqual([
    'Exercise 1 of 3. Move 1, 1 minute.',
    'Rest, 15 seconds. Next: Move 2.',
    'Exercise 2 of 3. Move 2, 45 seconds.',
    'Exercise 3 of 3. Move 3, 1 minute 30 seconds.',
    'Rest, 10 seconds.',
  ]);
  expect(formatClock((steps.at(-1)?.endMs ?? 0) / 1000)).toBe('3:40');
});

describe('the timer', () => {
  test('a 600 s plan with ticks every 1,013 ms ends within a tick of 600 s and logs 10 minutes', () => {
    const workout = start(planOf([270, 30], [300, 0]));
    let now = 0;
    while (viewWorkout(workout, now).step) now += 1013;
    expect(now).toBeGreaterThanOrEqual(600_000);
    expect(now).toBeLessThan(601_013);
    expect(sessionToLog(workout, now)).toMatchObject({ minutes: 10, completed: true });
  });

  test('locked at 10 s of 60 and back 30 s later, it is paused with 50 s left', () => {
    const locked = pauseWorkout(start(planOf([60, 0])), 10_000);
    expect(viewWorkout(locked, 40_000)).toMatchObject({ paused: true, stepSecondsLeft: 50 });
    expect(viewWorkout(resumeWorkout(locked, 40_000), 45_000).stepSecondsLeft).toBe(45);
  });

  test('a stored workout resumes at its step on a clock that has started again', () => {
    const running = start(planOf([60, 0], [60, 0], [60, 0], [60, 0], [60, 0]));
    const restored = resumeWorkout(JSON.parse(JSON.stringify(pauseWorkout(running, 130_000))), 7);
    expect(viewWorkout(restored, 7)).toMatchObject({ step: { exerciseNumber: 3 }, stepSecondsLeft: 50 });
    expect(sessionToLog(restored, 170_007)).toMatchObject({ client_id: 'client', minutes: 5 });
  });

  test('any mix of waits, pauses and skips agrees with a player that counts second by second', () => {
    const items = fc.array(fc.tuple(fc.integer({ min: 1, max: 90 }), fc.nat(20)), { minLength: 1 });
    const actions = fc.array(fc.oneof(fc.nat(120), fc.constantFrom('pause', 'resume', 'skip')), {
      size: 'medium',
    });
    fc.assert(
      fc.property(items, actions, (items, actions) => {
        const secondsLeft = items.flat().filter((seconds) => seconds > 0);
        const planned = secondsLeft.reduce((sum, seconds) => sum + seconds);
        let [workout, now, spent, paused] = [start(planOf(...items)), 0, 0, false];
        for (const action of actions) {
          if (action === 'pause') [workout, paused] = [pauseWorkout(workout, now), true];
          else if (action === 'resume') [workout, paused] = [resumeWorkout(workout, now), false];
          else if (action === 'skip') {
            workout = skipStep(workout, now);
            secondsLeft.shift();
          } else {
            now += action * 1000;
            for (let second = 0; second < action && !paused && secondsLeft.length > 0; second++) {
              spent += 1;
              if (--secondsLeft[0]! === 0) secondsLeft.shift();
            }
          }
          expect(viewWorkout(workout, now)).toMatchObject({
            paused,
            elapsedMs: spent * 1000,
            stepSecondsLeft: secondsLeft[0] ?? 0,
          });
          const ended = secondsLeft.length === 0;
          expect(sessionToLog(workout, now)?.completed).toBe(
            ended || (spent * 2 >= planned ? false : undefined),
          );
        }
      }),
      { seed: 5 },
    );
  });
});

describe('what is logged', () => {
  const tenMinutes = start(planOf([300, 0], [300, 0]));

  test('nothing below half the planned time, and "ended early" from half', () => {
    expect(sessionToLog(tenMinutes, 180_000)).toBeNull();
    expect(sessionToLog(tenMinutes, 299_999)).toBeNull();
    expect(sessionToLog(tenMinutes, 300_000)).toMatchObject({ completed: false, minutes: 5 });
  });

  test('skipped time brings the end nearer but is not time spent', () => {
    const skipped = skipStep(tenMinutes, 10_000);
    expect(sessionToLog(skipped, 20_000)).toBeNull();
    expect(sessionToLog(skipStep(skipped, 20_000), 20_000)).toMatchObject({ completed: true, minutes: 1 });
  });

  test.each([
    [89, 1],
    [90, 2],
    [149, 2],
  ])('%i seconds are %i minutes, however late the end is noticed', (seconds, minutes) => {
    expect(sessionToLog(start(planOf([seconds, 0])), 9_000_000)?.minutes).toBe(minutes);
  });

  test.each([
    ['Asia/Kolkata', '2026-12-18T00:55:00+05:30', '2026-12-18'],
    ['America/New_York', '2026-06-03T19:50:00-04:00', '2026-06-03'],
    ['America/New_York', '2026-06-03T23:50:00-04:00', '2026-06-03'],
  ])('in %s, 25 minutes from %s are filed under %s', (zone, startedAt, date) => {
    vi.stubEnv('TZ', zone);
    const workout = start(planOf([1500, 0]), startedAt);
    vi.stubEnv('TZ', 'Pacific/Kiritimati');
    expect(sessionToLog(workout, 1_500_000)?.local_date).toBe(date);
  });
});
