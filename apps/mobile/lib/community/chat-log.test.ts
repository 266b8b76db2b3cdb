import fc from 'fast-check';
import { chatLog } from './chat-log';

const PAGE = 4;
const visible = (room) => room.filter((message) => !message.hidden || message.author_id === 'me');

test('whenever the history was read, replaying the events gives the room with no gap and no double', () => {
  const step = fc.tuple(fc.constantFrom('me', 'them', 'hide', 'show'), fc.nat(20));
  fc.assert(
    fc.property(fc.array(step, { size: 'medium' }), fc.nat(), fc.nat(), (steps, readAt, heardFrom) => {
      const states = [[]];
      const events = steps.map(([action, pick], index) => {
        const room = states.at(-1);
        const target = room[pick % room.length];
        const id = String(1000 + index);
        const message =
          target && (action === 'hide' || action === 'show')
            ? { ...target, hidden: action === 'hide' }
            : { id, created_at: id.slice(0, 3), author_id: action, hidden: false };
        states.push(
          message.id === id ? [...room, message] : room.map((old) => (old === target ? message : old)),
        );
        return message.hidden ? { type: 'hidden', id: message.id } : { type: 'message', message };
      });

      // The socket opens first, so the events reach back at least to the moment of the read.
      const read = readAt % states.length;
      const history = visible(states[read]).reverse();
      const page = { items: history.slice(0, PAGE), next_cursor: history.length > PAGE ? 'more' : null };
      const from = page.next_cursor ? page.items.at(-1).id : '';

      expect(chatLog([page], events.slice(heardFrom % (read + 1)), 'me')).toEqual(
        visible(states.at(-1)).filter(({ id }) => id >= from),
      );
    }),
    { seed: 9, numRuns: 300 },
  );
});
