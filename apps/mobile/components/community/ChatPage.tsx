import type { FlashListRef } from '@shopify/flash-list';
import { TEXT_RULES } from '@veteran-fitness/core/contract';
import type { ChatMessage } from '@veteran-fitness/core/schemas/community';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { List } from '@/components/ui/List';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { loadMore } from '@/lib/community/paged';
import { useChat } from '@/lib/community/use-chat';
import { useDraft } from '@/lib/community/use-draft';
import { useIsOffline } from '@/stores/connection';
import { DraftBar } from './DraftBar';
import { MoreButton, RefreshError, Unavailable } from './ListParts';
import { RemarkRow } from './RemarkRow';
import { useOptions } from './use-options';

// New messages are followed from the bottom, and leave alone a member who has scrolled up to read.
const FOLLOW_NEWEST = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

export function ChatPage(): ReactElement {
  const { messages, history, reconnecting, send } = useChat();
  const options = useOptions();
  const offline = useIsOffline();
  const list = useRef<FlashListRef<ChatMessage>>(null);
  const showNewest = (): void => list.current?.scrollToEnd({ animated: false });
  const draft = useDraft({
    place: 'chat',
    rule: TEXT_RULES.chatMessage,
    send,
    onSent: showNewest,
  });

  function renderRoom(): ReactElement {
    if (offline || !messages) return <Unavailable query={history} />;
    if (messages.length === 0) {
      return (
        <ScrollView tabIndex={0}>
          <EmptyState
            icon={MessagesSquare}
            title="No messages yet"
            hint="Say hello. Every member can read this room."
          />
        </ScrollView>
      );
    }
    return (
      <List
        ref={list}
        data={messages}
        keyExtractor={(message) => message.id}
        renderItem={({ item }) => (
          <RemarkRow item={item} type="message" onOptions={() => options.open({ type: 'message', item })} />
        )}
        ListHeaderComponent={<MoreButton query={history} label="Show older messages" />}
        ListFooterComponent={<RefreshError query={history} />}
        // It starts at the top of the last message, which large text can make taller than the list.
        onLoad={showNewest}
        onStartReached={() => loadMore(history)}
        maintainVisibleContentPosition={FOLLOW_NEWEST}
        keyboardShouldPersistTaps="handled"
      />
    );
  }

  return (
    <View className="flex-1">
      {options.view}
      <View className="flex-1">{renderRoom()}</View>
      {reconnecting && !offline && (
        <Text role="status" variant="caption" tone="muted" className="shrink-0 bg-fill px-4 py-1 text-center">
          Reconnecting…
        </Text>
      )}
      <DraftBar draft={draft} label="Message" />
    </View>
  );
}
