import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Page } from '@veteran-fitness/core/schemas/common';
import type { Notice } from '@veteran-fitness/core/schemas/community';
import { Platform } from 'react-native';
import { api } from '@/lib/api/client';
import { onSessionSaved } from '@/lib/offline/uploads';
import type { NoticeHandler, PushService } from './push-service';

const POLL_MS = 30_000;
const handlers = new Set<NoticeHandler>();

/** Hands the handler what the server holds for the member, now and then, until stopped. */
function poll(handler: NoticeHandler): () => void {
  const stopped = new AbortController();

  function collect(): void {
    if (!focusManager.isFocused() || !onlineManager.isOnline()) return;
    api.get<Page<Notice>>('/notices', { signal: stopped.signal }).then(
      ({ data }) => [...data.items].reverse().forEach((notice) => handler(notice)),
      // They wait on the server for the next try.
      () => undefined,
    );
  }

  const timer = setInterval(collect, POLL_MS);
  const stops = [
    focusManager.subscribe(collect),
    onSessionSaved(({ milestones }) => milestones.length > 0 && collect()),
  ];
  collect();
  return () => {
    stopped.abort();
    clearInterval(timer);
    stops.forEach((stop) => stop());
  };
}

/** There is no push vendor, so the token is made up and notices arrive only while the app is open. */
export const localPushService: PushService & { fire: NoticeHandler } = {
  register: async () => `local-${Platform.OS}`,
  onReceive(handler) {
    handlers.add(handler);
    const stopPolling = poll(handler);
    return () => {
      handlers.delete(handler);
      stopPolling();
    };
  },
  fire: (notice) => handlers.forEach((handler) => handler(notice)),
};
