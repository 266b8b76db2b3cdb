import { NOTICE_SETTINGS } from '@veteran-fitness/core/contract';
import type { Notice } from '@veteran-fitness/core/schemas/community';
import { useEffect } from 'react';
import { useOwnProfile } from '@/lib/account/profile';
import { api } from '@/lib/api/client';
import { useAccount } from '@/stores/auth';
import { useIsOffline } from '@/stores/connection';
import { receiveNotice, takeNotices, useNoticeStore } from '@/stores/notices';
import { localPushService } from './local-push-service';
import type { PushService } from './push-service';

const push: PushService = localPushService;

/** Registers this device and gathers notices, while a member is signed in and online. */
export function usePush(): void {
  const userId = useAccount((state) => state.account?.userId);
  const offline = useIsOffline();
  useEffect(() => {
    if (!userId || offline) return;
    push
      .register()
      .then((token) => api.put('/push-token', { token }))
      // It is sent again at the next start or reconnection.
      .catch(() => undefined);
    return push.onReceive(receiveNotice);
  }, [userId, offline]);
}

/** The newest notice that the member's settings allow. */
export function useNextNotice(): Notice | undefined {
  const { data: profile } = useOwnProfile();
  return useNoticeStore(({ waiting }) => waiting.find(({ kind }) => profile?.[NOTICE_SETTINGS[kind]]));
}

/** If the server can't be told, the notice shows once more at the next start. */
export function clearNotice(notice: Notice): void {
  void Promise.allSettled(takeNotices(notice).map(({ id }) => api.delete(`/notices/${id}`)));
}
