import type { FlashListRef } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import { TEXT_RULES } from '@veteran-fitness/core/contract';
import type { Comment } from '@veteran-fitness/core/schemas/community';
import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { List } from '@/components/ui/List';
import { goBack, Screen } from '@/components/ui/Screen';
import { PendingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { createComment, useComments } from '@/lib/community/comments';
import { loadMore } from '@/lib/community/paged';
import { isGone, usePost } from '@/lib/community/posts';
import { useDraft } from '@/lib/community/use-draft';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';
import { useIsOffline } from '@/stores/connection';
import { DraftBar } from './DraftBar';
import { Gone, MoreButton, RefreshError, Unavailable } from './ListParts';
import { PostRow } from './PostRow';
import { RemarkRow } from './RemarkRow';
import { useOptions } from './use-options';

export function PostScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const client = useQueryClient();
  const post = usePost(id);
  const comments = useComments(id);
  const options = useOptions(goBack);
  const offline = useIsOffline();
  const pull = usePullToRefresh(() => Promise.all([post.refetch(), comments.query.refetch()]));
  const list = useRef<FlashListRef<Comment>>(null);
  const draft = useDraft({
    place: `comment on ${id}`,
    rule: TEXT_RULES.comment,
    send: (text) => createComment(client, id, text),
    onSent: () => list.current?.scrollToEnd({ animated: false }),
  });
  const gone = isGone(post.error);

  function renderThread(): ReactElement {
    if (gone) return <Gone what="post" />;
    if (offline || !post.data) return <Unavailable query={post} />;
    return (
      <List
        ref={list}
        data={comments.items}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => (
          <RemarkRow item={item} type="comment" onOptions={() => options.open({ type: 'comment', item })} />
        )}
        ListHeaderComponent={
          <View className="pb-2">
            <PostRow post={post.data} onOptions={() => options.open({ type: 'post', item: post.data })} />
            <RefreshError query={comments.query} />
          </View>
        }
        ListEmptyComponent={
          comments.items ? (
            <Text tone="muted" className="p-4 text-center">
              No comments yet. You can write the first.
            </Text>
          ) : (
            <PendingState error={comments.query.error} onRetry={comments.query.refetch} />
          )
        }
        ListFooterComponent={<MoreButton query={comments.query} label="Show more comments" />}
        onEndReached={() => loadMore(comments.query)}
        keyboardShouldPersistTaps="handled"
        {...pull}
      />
    );
  }

  return (
    <Screen title="Post" scroll={false}>
      {options.view}
      <View className="flex-1">{renderThread()}</View>
      {(!gone || draft.hasChanges) && <DraftBar draft={draft} label="Comment" />}
    </Screen>
  );
}
