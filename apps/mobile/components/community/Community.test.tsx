import axios from 'axios';
import { act, fireEvent, renderRouter, screen, waitFor, within } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { SERVER_URL } from '@/lib/api/server-url';
import { entitlements } from '@/lib/entitlements';
import { localPushService } from '@/lib/push/local-push-service';
import { acceptSignIn } from '@/stores/auth';
import { PATIENCE, press, see, type } from '@/testing/actions';

// Node's client takes the place of the phone's native one.
global.WebSocket = require('../../../../node_modules/ws/index.js');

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

  await press('button', 'Write a post');
  await type('Your post', `Hello ${tag}`);
  await press('button', 'Post');
  await see(`Hello ${tag}`);
  // Other tests post to the same feed.
  const ownPost = () =>
    within(screen.getAllByTestId('post').find((row) => within(row).queryByText(`Hello ${tag}`)));
  fireEvent.press(ownPost().getByRole('button', { name: 'Like, 0 likes' }));
  fireEvent.press(ownPost().getByRole('button', { name: '0 comments' }));
  await type('Comment', 'And good morning');
  await press('button', 'Send');
  await see('And good morning');
  const post = (await ben.http.get('/posts')).data.items.find(({ body }) => body.includes(tag));
  await waitFor(
    async () =>
      expect((await ben.http.get(`/posts/${post.id}`)).data).toMatchObject({
        like_count: 1,
        comment_count: 1,
      }),
    PATIENCE,
  );
  await press('button', 'Back');

  const bensPhone = new WebSocket(`${SERVER_URL.replace('http', 'ws')}/chat`, ['bearer', ben.access_token]);
  bensPhone.onmessage = ({ data }) => {
    if (JSON.parse(data).message?.body !== `Anyone there? ${tag}`) return;
    bensPhone.send(JSON.stringify({ type: 'message', body: `Right here ${tag}` }));
    bensPhone.close();
  };
  await new Promise((resolve) => (bensPhone.onopen = resolve));
  await press('tab', 'Chat');
  await type('Message', `Anyone there? ${tag}`);
  await press('button', 'Send');
  await see(`Right here ${tag}`);
  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''), PATIENCE);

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
  await press('button', 'Dismiss notice');
  expect(screen.queryByText(/Ben replied|New milestone/)).toBeNull();
  expect(entitlements.isActive()).toBe(true);
});
