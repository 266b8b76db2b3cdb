import { useQueryClient } from '@tanstack/react-query';
import { TEXT_RULES } from '@veteran-fitness/core/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { editComment, useComments } from '@/lib/community/comments';
import { createPost, editPost, isGone, usePost } from '@/lib/community/posts';
import { Editor } from './Editor';
import { Gone, Unavailable } from './ListParts';

function NewPost(): ReactElement {
  const client = useQueryClient();
  return (
    <Editor
      title="New post"
      action="Post"
      place="new post"
      rule={TEXT_RULES.post}
      send={(draft) => createPost(client, draft)}
    />
  );
}

function EditPost({ id }: { id: string }): ReactElement {
  const client = useQueryClient();
  const post = usePost(id);
  const title = 'Edit post';
  if (!post.data) {
    return (
      <Screen title={title} scroll={false}>
        {isGone(post.error) ? <Gone what="post" /> : <Unavailable query={post} />}
      </Screen>
    );
  }
  return (
    <Editor
      title={title}
      action="Save"
      place={`edit ${id}`}
      rule={TEXT_RULES.post}
      original={post.data.body}
      send={({ body }) => editPost(client, id, body)}
    />
  );
}

function EditComment({ postId, id }: { postId: string; id: string }): ReactElement {
  const client = useQueryClient();
  const { items, query } = useComments(postId);
  const comment = items?.find((each) => each.id === id);
  const title = 'Edit comment';
  if (!comment) {
    return (
      <Screen title={title} scroll={false}>
        {items || isGone(query.error) ? <Gone what="comment" /> : <Unavailable query={query} />}
      </Screen>
    );
  }
  return (
    <Editor
      title={title}
      action="Save"
      place={`edit ${id}`}
      rule={TEXT_RULES.comment}
      original={comment.body}
      send={({ body }) => editComment(client, id, body)}
    />
  );
}

/** A new post; with `post`, that post's text; with `comment` too, that comment's. */
export function ComposeScreen(): ReactElement {
  const { post, comment } = useLocalSearchParams<{ post?: string; comment?: string }>();
  if (!post) return <NewPost />;
  return comment ? <EditComment postId={post} id={comment} /> : <EditPost id={post} />;
}
