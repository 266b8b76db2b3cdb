import { countOf } from '@veteran-fitness/core/contract';
import { milestoneLabel } from '@veteran-fitness/core/progress';
import type { Post } from '@veteran-fitness/core/schemas/community';
import Award from 'lucide-react-native/icons/award';
import Flame from 'lucide-react-native/icons/flame';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { RequestError } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLike } from '@/lib/community/posts';
import { useColors } from '@/lib/theme';
import { Byline } from './Byline';

const ACTION = 'max-w-full flex-row items-center gap-2';

function CommentCount({ count, onPress }: { count: number; onPress?: () => void }): ReactElement {
  const Box = onPress ? Touchable : View;
  return (
    <Box className={ACTION} onPress={onPress}>
      <Icon shape={MessageCircle} tone="muted" size={22} />
      <Text variant="label" tone="muted">
        {countOf(count, 'comment')}
      </Text>
    </Box>
  );
}

function Reactions({ post, onOpen }: Pick<PostRowProps, 'post' | 'onOpen'>): ReactElement {
  const { liked, like_count, toggle, error } = useLike(post);
  const colors = useColors();
  const tone = liked ? 'accent' : 'muted';
  const likes = countOf(like_count, 'like');
  return (
    <View>
      <View className="flex-row flex-wrap items-center gap-x-6">
        <Touchable aria-label={`${liked ? 'Unlike' : 'Like'}, ${likes}`} className={ACTION} onPress={toggle}>
          <View aria-hidden>
            <Heart size={22} color={colors[tone]} fill={liked ? colors.accent : 'none'} />
          </View>
          <Text variant="label" tone={tone}>
            {likes}
          </Text>
        </Touchable>
        <CommentCount count={post.comment_count} onPress={onOpen} />
      </View>
      <RequestError error={error} onRetry={toggle} />
    </View>
  );
}

interface PostRowProps {
  post: Post;
  onOptions: () => void;
  /** Left out on the post's own page. */
  onOpen?: () => void;
}

export function PostRow({ post, onOptions, onOpen }: PostRowProps): ReactElement {
  const { milestone_type: type, milestone_value: value } = post;
  const milestone = type && value ? milestoneLabel({ type, value }) : undefined;
  return (
    <View testID="post" className="gap-2 border-b border-line px-4 pb-1 pt-4">
      <Byline item={post} type="post" onOptions={onOptions} />
      {post.body !== milestone && <Text selectable>{post.body}</Text>}
      {milestone && (
        <View className="flex-row items-center gap-3 rounded-lg bg-tint p-3">
          <Icon shape={type === 'streak' ? Flame : Award} tone="accent" size={32} />
          <View className="flex-1">
            <Text variant="caption" tone="muted">
              Milestone
            </Text>
            <Text variant="subheading" tone="accent">
              {milestone}
            </Text>
          </View>
        </View>
      )}
      {/* The list reuses rows, and a like in progress must not move to another post. */}
      <Reactions key={post.id} post={post} onOpen={onOpen} />
    </View>
  );
}
