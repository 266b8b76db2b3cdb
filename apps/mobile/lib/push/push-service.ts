import type { Notice } from '@veteran-fitness/core/schemas/community';

export type NoticeHandler = (notice: Notice) => void;

export interface PushService {
  /** The token that the server would address this device by. */
  register(): Promise<string>;
  /** A notice may arrive more than once. Returns the function that stops listening. */
  onReceive(handler: NoticeHandler): () => void;
}
