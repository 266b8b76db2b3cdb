import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import type { Page } from '@veteran-fitness/core/schemas/common';
import type { ChatMessage, RoomEvent } from '@veteran-fitness/core/schemas/community';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
import { api } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/query-keys';
import { useAccount } from '@/stores/auth';
import { checkConnection, useIsOffline } from '@/stores/connection';
import { chatLog } from './chat-log';
import { connectChat, notConnected, type ChatConnection } from './chat-socket';
import { BY_CURSOR, type PagedQuery } from './paged';

// Counts requests and events together, to tell which came first.
let moment = 0;

async function readHistory(cursor: string | undefined): Promise<Page<ChatMessage> & { askedAt: number }> {
  const askedAt = ++moment;
  const { data } = await api.get<Page<ChatMessage>>('/chat', { params: { cursor } });
  return { ...data, askedAt };
}

interface Chat {
  messages: ChatMessage[] | undefined;
  history: PagedQuery;
  reconnecting: boolean;
  send: ChatConnection['send'];
}

/** The room, live for as long as its screen is in view. */
export function useChat(): Chat {
  const client = useQueryClient();
  const { token, userId = '' } = useAccount((state) => state.account) ?? {};
  const inView = useIsFocused();
  const offline = useIsOffline();
  const connection = useRef<ChatConnection>(undefined);
  const [reconnecting, setReconnecting] = useState(false);
  const [heard, setHeard] = useState<{ event: RoomEvent; at: number }[]>([]);
  const history = useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: queryKeys.chat,
    queryFn: ({ pageParam }) => readHistory(pageParam),
    enabled: inView,
  });

  useEffect(() => {
    if (!token || !inView || offline) return;
    // A read that began before the socket opened could miss a message, so it is dropped for a new one.
    const readAgain = async (): Promise<void> => {
      await client.cancelQueries({ queryKey: queryKeys.chat });
      await client.refetchQueries({ queryKey: queryKeys.chat });
    };
    connection.current = connectChat(token, {
      onOpen() {
        setReconnecting(false);
        void readAgain();
      },
      onDrop() {
        setReconnecting(true);
        checkConnection();
      },
      onEvent(event) {
        const entry = { event, at: ++moment };
        setHeard((earlier) => [...earlier, entry]);
      },
      // The 401 that this gets returns the app to Welcome.
      onSignedOut: readAgain,
    });
    return () => {
      connection.current?.close();
      connection.current = undefined;
    };
  }, [client, token, inView, offline]);

  const pages = history.data?.pages;
  const messages = useMemo(() => {
    if (!pages?.[0]) return undefined;
    const { askedAt } = pages[0];
    const events = heard.filter(({ at }) => at > askedAt).map(({ event }) => event);
    return chatLog(pages, events, userId);
  }, [pages, heard, userId]);

  return {
    messages,
    history,
    reconnecting,
    send: (draft) => connection.current?.send(draft) ?? Promise.reject(notConnected()),
  };
}
