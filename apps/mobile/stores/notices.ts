import type { Notice } from '@veteran-fitness/core/schemas/community';
import { create } from 'zustand';
import { whenMemberLeaves } from './auth';

interface NoticeState {
  /** Newest first. */
  waiting: Notice[];
  /** Cleared ones too, so that a second delivery doesn't bring one back. */
  receivedIds: string[];
}

export const useNoticeStore = create<NoticeState>(() => ({ waiting: [], receivedIds: [] }));

export function receiveNotice(notice: Notice): void {
  const { waiting, receivedIds } = useNoticeStore.getState();
  if (receivedIds.includes(notice.id)) return;
  useNoticeStore.setState({ waiting: [notice, ...waiting], receivedIds: [...receivedIds, notice.id] });
}

/** Removes the notice, with any others about the same post, and returns them. */
export function takeNotices({ id, post_id }: Notice): Notice[] {
  const { waiting } = useNoticeStore.getState();
  const taken = waiting.filter((other) => (post_id ? other.post_id === post_id : other.id === id));
  useNoticeStore.setState({ waiting: waiting.filter((other) => !taken.includes(other)) });
  return taken;
}

whenMemberLeaves(() => useNoticeStore.setState(useNoticeStore.getInitialState()));
