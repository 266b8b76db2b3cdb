import { expect } from 'vitest';
import type { Member } from '../../../testing';

/** A chat socket that can wait for its frames. */
export async function joinChat(member: Pick<Member, 'openSocket'>) {
  const chat = await member.openSocket();
  return {
    ...chat,
    closed: new Promise<number>((resolve) => chat.socket.once('close', resolve)),
    say: (body: string, id?: string) => chat.send({ type: 'message', body, id }),
    /** All frames so far, once there are that many. */
    async received(count: number) {
      await expect
        .poll(() => chat.frames.length, { timeout: 20_000, interval: 5 })
        .toBeGreaterThanOrEqual(count);
      return chat.frames;
    },
  };
}
