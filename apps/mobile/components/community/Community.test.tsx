import axios from 'axios';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { SERVER_URL } from '@/lib/api/server-url';
import { entitlements } from '@/lib/entitlements';
import { localPushService } from '@/lib/push/local-push-service';
import { acceptSignIn } from '@/stores/auth';

// Node's client takes the place of the phone's native one.
global.WebSocket = require('../../../../node_modules/ws/index.js');

const PATIENTLY = { timeout: 30_000 };
const see = (text) => screen.findByText(text, {}, PATIENTLY);
const press = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name }, PATIENTLY))[0]);

async function newMember(profile) {
  const email = `${crypto.randomUUID()}@example.test`;
  const { data: signIn } = await axios.post(`${SERVER_URL}/auth/verify`, { email, code: '123456' });
  const http = axios.create({
    baseURL: SERVER_URL,
    headers: { Authorization: `Bearer ${signIn.access_token}` },
  });
  const situation = { equipment: ['bodyweight'], session_minutes: 10, location: 'home', goals: ['balance'] };
  await http.put('/profile', { ...situation, ...profile });
  return { ...signIn, profile_exists: true, http };
}

test('a member posts, likes, comments, chats and gets the notices that they allow', async () => {
  const [ana, ben] = [
    await newMember({ notify_milestones: false }),
    await newMember({ display_name: 'Ben' }),
  ];
  const tag = crypto.randomUUID();
  acceptSignIn(ana);
  renderRouter('./app', { initialUrl: '/community' });
  jest.useRealTimers();

  await press('Write a post');
  fireEvent.changeText(await screen.findByLabelText('Your post'), `Hello ${tag}`);
  await press('Post');
  await see(`Hello ${tag}`);
  await press('Like, 0 likes');
  await press('0 comments');
  fireEvent.changeText(await screen.findByLabelText('Comment'), 'And good morning');
  await press('Send');
  await see('And good morning');
  const post = (await ben.http.get('/posts')).data.items.find(({ body }) => body.includes(tag));
  expect(post).toMatchObject({ like_count: 1, comment_count: 1 });
  await press('Back');

  const bensPhone = new WebSocket(`${SERVER_URL.replace('http', 'ws')}/chat`, ['bearer', ben.access_token]);
  bensPhone.onmessage = ({ data }) => {
    if (JSON.parse(data).message?.body !== `Anyone there? ${tag}`) return;
    bensPhone.send(JSON.stringify({ type: 'message', body: `Right here ${tag}` }));
    bensPhone.close();
  };
  await new Promise((resolve) => (bensPhone.onopen = resolve));
  await press('Chat', 'tab');
  fireEvent.changeText(await screen.findByLabelText('Message'), `Anyone there? ${tag}`);
  await press('Send');
  await see(`Right here ${tag}`);
  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''), PATIENTLY);

  act(() => {
    localPushService.fire({ id: crypto.randomUUID(), kind: 'reply', body: 'Ben replied.', post_id: post.id });
    localPushService.fire({
      id: crypto.randomUUID(),
      kind: 'milestone',
      body: 'New milestone.',
      post_id: null,
    });
  });
  await see('Ben replied.');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Ben replied.');
  await press('Dismiss notice');
  expect(screen.queryByText(/Ben replied|New milestone/)).toBeNull();
  expect(entitlements.isActive()).toBe(true);
});
