import type { QueryClient } from '@tanstack/react-query';
import type { SavedSession } from '@veteran-fitness/core/schemas/sessions';
import type { Sender } from '@veteran-fitness/core/workout';
import { AppState } from 'react-native';
import { api } from '@/lib/api/client';
import { refusalOf } from '@/lib/api/errors';
import { cacheSavedSession } from '@/lib/progress/sessions';
import type { Account } from '@/stores/auth';
import { useConnection } from '@/stores/connection';
import { queueOf } from '@/stores/queue';

type SavedListener = (saved: SavedSession) => void;

const listeners = new Set<SavedListener>();

/** Hears of each session that the server confirms for the signed-in member, with its new milestones and posts. */
export function onSessionSaved(listener: SavedListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Uploads the member's queue now, on reconnecting and on returning to the app, until stopped. */
export function runUploads(
  { userId, token }: Pick<Account, 'userId' | 'token'>,
  client: QueryClient,
): () => void {
  const queue = queueOf(userId);
  let running = true;

  const send: Sender = async (session) => {
    try {
      const headers = { Authorization: `Bearer ${token}` };
      const { data } = await api.post<SavedSession>('/sessions', session, { headers });
      // A hotel's sign-in page also answers 200.
      if (!data.history.latest_client_ids.includes(session.client_id)) throw new Error('Not confirmed');
      await cacheSavedSession(client, data);
      if (running) listeners.forEach((listener) => listener(data));
      return 'stored';
    } catch (error) {
      // Only an objection to the session's own fields is for good.
      const refusal = refusalOf(error);
      if (refusal?.fields) return { refused: Object.values(refusal.fields).join(' ') };
      throw error;
    }
  };

  const followConnection = (): void => {
    if (useConnection.getState().offline) queue.disconnect();
    else void queue.connect(send);
  };
  const stopFollowing = useConnection.subscribe((now, before) => {
    if (now.offline !== before.offline) followConnection();
  });
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') followConnection();
  });
  followConnection();

  return () => {
    running = false;
    stopFollowing();
    appState.remove();
    queue.disconnect();
  };
}
