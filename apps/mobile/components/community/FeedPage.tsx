import type { FlashListRef } from '@shopify/flash-list';
import type { Post } from '@veteran-fitness/core/schemas/community';
import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { List } from '@/components/ui/List';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';
import { loadMore } from '@/lib/community/paged';
import { useFeed } from '@/lib/community/posts';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';
import { useAccount } from '@/stores/auth';
import { useIsOffline } from '@/stores/connection';
import { MoreButton, RefreshError, Unavailable } from './ListParts';
import { PostRow } from './PostRow';
import { useOptions } from './use-options';

// New posts go on top, and the list should show them, not chase the row that used to be first.
const DO_NOT_FOLLOW_ROWS = { disabled: true };
const BUTTON_MARGIN = 16;

export function FeedPage(): ReactElement {
  const { items: posts, query } = useFeed();
  const options = useOptions();
  const pull = usePullToRefresh(query.refetch);
  const offline = useIsOffline();
  const list = useRef<FlashListRef<Post>>(null);
  const [buttonHeight, setButtonHeight] = useState(0);

  const userId = useAccount((state) => state.account?.userId);
  const ownNewestId = posts?.[0]?.author_id === userId ? posts?.[0]?.id : undefined;
  useEffect(() => {
    if (ownNewestId) list.current?.scrollToOffset({ offset: 0 });
  }, [ownNewestId]);

  if (offline || !posts) return <Unavailable query={query} />;
  return (
    <View className="flex-1">
      {options.view}
      <List
        ref={list}
        data={posts}
        keyExtractor={(post) => post.id}
        renderItem={({ item }) => (
          <PostRow
            post={item}
            onOpen={() => router.push(`/post/${item.id}`)}
            onOptions={() => options.open({ type: 'post', item })}
          />
        )}
        ListHeaderComponent={<RefreshError query={query} />}
        ListEmptyComponent={
          <EmptyState icon={UsersRound} title="No posts yet" hint="Say hello, or share how today went." />
        }
        ListFooterComponent={<MoreButton query={query} label="Show older posts" />}
        onEndReached={() => loadMore(query)}
        maintainVisibleContentPosition={DO_NOT_FOLLOW_ROWS}
        contentContainerStyle={{ paddingBottom: buttonHeight + 2 * BUTTON_MARGIN }}
        {...pull}
      />
      <Button
        label="Write"
        aria-label="Write a post"
        icon={PenLine}
        size="large"
        className="absolute rounded-full px-5"
        style={{ bottom: BUTTON_MARGIN, right: BUTTON_MARGIN }}
        onLayout={({ nativeEvent }) => setButtonHeight(nativeEvent.layout.height)}
        onPress={() => router.push('/compose')}
      />
    </View>
  );
}
