import type { Page } from '@veteran-fitness/core/schemas/common';
import type { ChatMessage, RoomEvent } from '@veteran-fitness/core/schemas/community';

/** The server's order. Its times are all in one format, so they compare as text. */
const position = (message: ChatMessage): string => message.created_at + message.id;

/**
 * The room, oldest first: pages of history, and the events heard since the first page was asked for.
 * An event that a page already reflects changes nothing.
 */
export function chatLog(pages: Page<ChatMessage>[], events: RoomEvent[], viewerId: string): ChatMessage[] {
  const history = pages.flatMap((page) => page.items);
  const byId = new Map(history.map((message) => [message.id, message]));
  const oldest = history.at(-1);
  const loadedFrom = oldest && pages.at(-1)?.next_cursor ? position(oldest) : '';

  for (const event of events) {
    if (event.type === 'message') {
      // One that a moderator restored may belong to a page that is not loaded.
      if (position(event.message) >= loadedFrom) byId.set(event.message.id, event.message);
      continue;
    }
    const message = byId.get(event.id);
    if (message?.author_id === viewerId) byId.set(event.id, { ...message, hidden: true });
    else byId.delete(event.id);
  }
  return [...byId.values()].sort((a, b) => (position(a) < position(b) ? -1 : 1));
}
