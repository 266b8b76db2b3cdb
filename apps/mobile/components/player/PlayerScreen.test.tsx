import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { notificationAsync } from 'expo-haptics';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { speak } from 'expo-speech';
import { AccessibilityInfo, AppState } from 'react-native';
import { Button } from '@/components/ui/Button';
import { api } from '@/lib/api/client';
import { eraseMemberData } from '@/lib/offline/member-data';
import { acceptSignIn } from '@/stores/auth';
import { useSpokenCues } from '@/stores/spoken-cues';
import { useStartWorkout } from './useStartWorkout';

jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(async () => {}),
  NotificationFeedbackType: {},
}));

const mockAwakeTags = new Set();
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: (tag) =>
    require('react').useEffect(() => (mockAwakeTags.add(tag), () => void mockAwakeTags.delete(tag)), [tag]),
}));

/** Five exercises of a minute, with a rest of 10 seconds after the first. */
const PLAN = {
  title: 'Five Moves',
  items: [1, 2, 3, 4, 5].map((number) => ({
    rest_sec: number === 1 ? 10 : 0,
    exercise: {
      id: `exercise-${number}`,
      title: `Move ${number}`,
      duration_sec: 60,
      instructions: `How to do move ${number}.`,
      video_key: `clip-${number}.mp4`,
      video_kind: 'animated',
    },
  })),
};

function Home() {
  const start = useStartWorkout();
  return <Button label="Start" onPress={() => start(PLAN)} />;
}

const wait = (seconds) => act(async () => jest.advanceTimersByTime(seconds * 1000));
const video = () => screen.getByTestId('video').props.player;
const screenIsAwake = () => mockAwakeTags.size > 0;
const stored = async (kind) => JSON.parse(await AsyncStorage.getItem(`${kind}.v1:ann`));
const said = (mock) =>
  mock.mock.calls.map(([words]) => words).filter((words) => !words.startsWith('Offline'));

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await wait(0);
}

async function launch() {
  renderRouter({ appDir: './app', overrides: { '(tabs)/index': Home } });
  await screen.findByRole('button', { name: 'Start' });
  await wait(1);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  // Offline throughout: the Player needs no server, and its sessions stay in the queue to be looked at.
  NetInfo.addEventListener.mockImplementation((listener) => (listener({ isConnected: false }), () => {}));
  api.defaults.adapter = () => Promise.reject(new Error('No network'));
  useSpokenCues.setState({ on: false });
  acceptSignIn({ access_token: 'token', user_id: 'ann', profile_exists: true });
  await launch();
  await press('Start');
});

test("clips loop muted, mix with the member's music, and pause with the workout", async () => {
  expect(video()).toMatchObject({ loop: true, muted: true, audioMixingMode: 'mixWithOthers', playing: true });
  expect(screen.getByText('Animated demonstration')).toBeOnTheScreen();
  await press('Pause');
  expect(video().playing).toBe(false);
});

test('the screen stays awake through a failed video and a rest, and is released at the end', async () => {
  act(() => video().fail());
  expect(screen.getByText('Video unavailable')).toBeOnTheScreen();
  expect(screen.getByText('How to do move 1.')).toBeOnTheScreen();
  await wait(20);
  expect(screen.getByText('0:40')).toBeOnTheScreen();
  expect(screenIsAwake()).toBe(true);

  await wait(45);
  expect(screen.getByText('Next: Move 2')).toBeOnTheScreen();
  expect(video().source).toBe('file:///cache/clips/clip-2.mp4');
  expect(screenIsAwake()).toBe(true);

  await wait(245);
  await screen.findByText('Workout complete');
  expect(screenIsAwake()).toBe(false);
  expect(await stored('queue')).toMatchObject([{ status: 'held', session: { minutes: 5, completed: true } }]);
  expect(await stored('workout')).toBeNull();
});

test('each step is announced once, with a vibration, and spoken only after that is switched on', async () => {
  for (const seconds of [1, 1, 58, 1, 4]) await wait(seconds);
  expect(speak).not.toHaveBeenCalled();
  await press('Spoken cues', 'switch');
  for (const seconds of [1, 4, 1, 1]) await wait(seconds);
  await press('Pause');
  await press('Resume');

  const cues = [
    'Exercise 1 of 5. Move 1, 1 minute.',
    'Rest, 10 seconds. Next: Move 2.',
    'Exercise 2 of 5. Move 2, 1 minute.',
  ];
  expect(said(AccessibilityInfo.announceForAccessibility)).toEqual(cues);
  expect(said(speak)).toEqual(cues.slice(1));
  expect(notificationAsync).toHaveBeenCalledTimes(2);
});

test('locked at 10 s of 60 and back 30 s later, it is paused with 50 s left', async () => {
  const becomes = (state) =>
    act(() => [...AppState.addEventListener.mock.calls].forEach(([, listener]) => listener(state)));
  await wait(10);
  becomes('background');
  await wait(30);
  becomes('active');
  await wait(5);
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(screen.getByText('0:50')).toBeOnTheScreen();
});

test('killed at step 3 of 5, it is offered again at step 3 with the same client_id', async () => {
  const { client_id } = await stored('workout');
  await wait(150);
  // A killed app gets no chance to write anything more.
  const disk = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  await wait(600);
  await AsyncStorage.multiSet(disk);

  await launch();
  await press('Resume workout: Five Moves, Exercise 3 of 5');
  expect(screen.getByText('0:40')).toBeOnTheScreen();
  await press('Resume');
  await wait(160);
  await screen.findByText('Workout complete');
  expect(await stored('queue')).toMatchObject([{ session: { client_id, minutes: 5 } }]);
});

test('if the disk is full at the end, the workout is kept and saving can be tried again', async () => {
  const write = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockImplementation(() => Promise.reject(new Error('Disk full')));
  await wait(310);
  await screen.findByText(/couldn't be saved/);

  AsyncStorage.setItem.mockImplementation(write);
  await press('Try again');
  await screen.findByText('Workout complete');
  expect(await stored('queue')).toMatchObject([{ session: { minutes: 5 } }]);
});

test('deleting the account erases its queue and its workout in progress', async () => {
  for (let step = 0; step < 6; step++) await press('Skip');
  await press('Save');
  await press('Done');
  await press('Start');
  expect([await stored('queue'), await stored('workout')]).not.toContain(null);

  await act(() => eraseMemberData('ann'));
  await wait(5);
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('ann'))).toEqual([]);
});
