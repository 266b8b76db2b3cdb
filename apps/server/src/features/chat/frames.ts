import { clientFrame } from '@veteran-fitness/core/schemas/community';
import { invalid } from '../../platform/errors';
import { authorize } from '../../platform/http/access';
import { toApiError } from '../../platform/http/error-handler';
import { parseInput } from '../../platform/http/validation';
import type { Platform } from '../../platform/platform';
import { readMessage, sendMessage } from './messages';
import { deliver, type Seat } from './room';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw invalid('frame', 'A frame must be JSON.');
  }
}

async function answer(platform: Platform, { socket, token }: Seat, text: string): Promise<void> {
  const frame = parseInput(clientFrame, parseJson(text));
  if (frame.type === 'ping') return deliver([socket], { type: 'pong' });

  // Checked for each message, so that a suspension takes hold at once.
  const caller = await platform.findCaller(token);
  authorize(caller, 'unsuspended');
  if (await sendMessage(platform, caller.id, frame)) return;
  deliver([socket], { type: 'message', message: await readMessage(platform.db, frame.id!) });
}

/** Answers frames one at a time, in order. It stops reading meanwhile, so a flood waits on the sender's side. */
export function answerFrames(platform: Platform, seat: Seat): void {
  const { socket } = seat;
  let last = Promise.resolve();

  function refuse(error: unknown): void {
    const { status, code, message } = toApiError(error);
    if (status >= 500) platform.log.error({ err: error }, 'A chat message failed');
    deliver([socket], { type: 'error', code, message });
  }

  socket.on('message', (data) => {
    socket.pause();
    const turn = last
      .then(() => answer(platform, seat, String(data)))
      .catch(refuse)
      .then(() => {
        if (last === turn) socket.resume();
      });
    last = turn;
  });
}
