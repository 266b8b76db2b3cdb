import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { RequestError } from '@/components/ui/Notice';
import { EmptyState, PendingState } from '@/components/ui/States';
import { useRanking } from '@/lib/catalogue/use-ranking';
import { useClearConversation, useConversation } from '@/lib/coach/conversation';
import { useIsOffline } from '@/stores/connection';
import { MessageBubble } from './MessageBubble';

function ClearButton(): ReactElement {
  const clear = useClearConversation();
  const ask = async (): Promise<void> => {
    const agreed = await confirm({
      title: 'Clear your history?',
      message: "This deletes all your questions and the coach's answers. It can't be undone.",
      confirmLabel: 'Clear it',
      danger: true,
    });
    if (agreed) clear.mutate();
  };
  return (
    <>
      <RequestError error={clear.error} />
      <Button
        label="Clear history"
        icon={Trash}
        variant="ghost"
        size="small"
        busy={clear.isPending}
        onPress={ask}
      />
    </>
  );
}

/** Follows the messages, and is scrolled to whenever its key changes. */
export interface Status {
  key: string;
  content: ReactNode;
}

export function Conversation({ status }: { status: Status | undefined }): ReactElement {
  const history = useConversation();
  const ranking = useRanking().ranked?.ranking;
  const offline = useIsOffline();
  const scroller = useRef<ScrollView>(null);
  const revealed = useRef<{ question?: string; status?: string }>({});
  const messages = history.data ?? [];
  const lastQuestion = messages.findLast((message) => message.role === 'user');

  // To the start of what is new and not the end, since with large text an answer fills several screens.
  const reveal = (part: 'question' | 'status', key: string, { nativeEvent }: LayoutChangeEvent): void => {
    if (revealed.current[part] === key) return;
    revealed.current[part] = key;
    scroller.current?.scrollTo({ y: nativeEvent.layout.y - 8, animated: false });
  };

  return (
    <ScrollView
      ref={scroller}
      role="log"
      aria-label="Conversation"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-3 p-4"
    >
      {!history.data && !offline && <PendingState error={history.error} onRetry={history.refetch} />}
      {history.data?.length === 0 && !status && (
        <EmptyState
          icon={MessageCircleQuestionMark}
          title="Ask about exercise"
          hint="Try “What helps with stiff hips?” For pain, an injury or your medicines, ask your clinician."
        />
      )}
      {history.isFetchNextPageError && <RequestError error={history.error} />}
      {history.hasNextPage && !offline && (
        <Button
          label="Show earlier messages"
          variant="outline"
          size="small"
          busy={history.isFetchingNextPage}
          onPress={() => history.fetchNextPage()}
        />
      )}
      {messages.map((message) => (
        <View
          key={message.id}
          onLayout={(event) => message === lastQuestion && reveal('question', message.id, event)}
        >
          <MessageBubble message={message} ranking={ranking} />
        </View>
      ))}
      {status && (
        <View key={status.key} className="gap-3" onLayout={(event) => reveal('status', status.key, event)}>
          {status.content}
        </View>
      )}
      {messages.length > 0 && !offline && <ClearButton />}
    </ScrollView>
  );
}
