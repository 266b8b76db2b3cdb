import { renderRouter, screen } from 'expo-router/testing-library';
import { PATIENCE, press, see, type } from './actions';

test('a new member signs in, finds a routine that fits, finishes it and sees it counted', async () => {
  renderRouter('./app');
  // The server answers in real time, so updates cannot all be wrapped in act().
  jest.useRealTimers();
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await type('E-mail address', `${crypto.randomUUID()}@example.test`);
  await press('button', 'Send me a code');
  await type('Sign-in code', '123 456');

  await press('checkbox', /Bodyweight only/);
  await press('button', 'Next');
  await press('radio', '5 minutes');
  await press('button', 'Next');
  await press('radio', /In a chair/);
  await press('checkbox', /Mobility/);
  await press('button', 'Save and see my workouts');
  await see('Fits you');

  await press('tab', 'Library');
  await type('Search exercises and routines', 'dumbell curl');
  await see(/Close matches/);
  await press('button', /^Seated Dumbbell Curl: .*needs equipment/);
  await see('Alternatives that fit you');
  await press('button', 'Back');

  await press('tab', 'Home');
  await press('button', /minutes, \d+ exercises, gentle, seated, builds mobility/);
  await see('Why this fits you');
  await press('button', 'Start');
  await see('Pause');
  // React Native's preset makes this a mock of Date.now.
  jest.mocked(performance.now).mockImplementation(() => Date.now() + 7 * 60_000);
  await see('Workout complete');

  await press('button', 'Save');
  await press('button', 'See progress');
  expect(await screen.findByLabelText('Workouts: 1', {}, PATIENCE)).toBeOnTheScreen();
});
