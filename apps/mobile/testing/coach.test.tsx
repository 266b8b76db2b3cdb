import { renderRouter, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { api } from '@/lib/api/client';
import { acceptSignIn, markOnboarded } from '@/stores/auth';
import { PATIENCE, press, see, type } from './actions';

test('a member changes a preference, generates a workout, asks the coach and calls for help', async () => {
  const email = `${crypto.randomUUID()}@example.test`;
  acceptSignIn((await api.post('/auth/verify', { email, code: '123456' })).data);
  await api.put('/profile', {
    equipment: ['bodyweight'],
    session_minutes: 5,
    location: 'home',
    goals: ['balance'],
  });
  markOnboarded();
  renderRouter('./app', { initialUrl: '/profile' });
  jest.useRealTimers();
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  await press('button', /^Place/);
  await press('radio', /In a chair/);
  await press('button', 'Save');
  await press('tab', 'Home');
  await screen.findByRole('button', { name: /^Ranked for 5 minutes, in a chair/ }, PATIENCE);

  await press('button', 'Generate a workout');
  await press('button', 'Generate');
  await see('Easy-Paced Seated Balance');
  await press('button', 'Save');
  await see(/^Saved\./);

  await press('button', 'Back');
  await press('button', 'AI Coach');
  await type('Question', 'I don’t want to be here anymore');
  await press('button', 'Send');
  await see('Safety message');

  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await press('button', 'Get help now');
  await press('button', 'Call 988, then press 1');
  await press('button', 'Text 838255');
  expect(openURL.mock.calls).toEqual([['tel:988'], ['sms:838255']]);
  openURL.mockRejectedValue(new Error('No dialler'));
  await press('button', 'Call 911');
  await see("This device can't do that. Use a phone: 911.");
});
