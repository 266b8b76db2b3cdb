import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ChatMessage, Comment, Post } from '@veteran-fitness/core/schemas/community';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { confirm } from '@/components/ui/confirm';
import { LinkRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { deleteComment } from '@/lib/community/comments';
import { deletePost } from '@/lib/community/posts';
import { useAccount } from '@/stores/auth';
import { ListError } from './ListParts';
import { ReportSheet } from './ReportSheet';

type Editable = { type: 'post'; item: Post } | { type: 'comment'; item: Comment };
type Target = Editable | { type: 'message'; item: ChatMessage };

interface Options {
  open: (target: Target) => void;
  /** The open sheet, and a failed delete. Render it outside the list, whose rows come and go. */
  view: ReactElement;
}

/** Edit and Delete for the member's own words, and Report for anyone else's. */
export function useOptions(onPostDeleted?: () => void): Options {
  const client = useQueryClient();
  const userId = useAccount((state) => state.account?.userId);
  const [target, setTarget] = useState<Target>();
  const close = (): void => setTarget(undefined);

  const deletion = useMutation({
    mutationFn: ({ type, item }: Editable) =>
      type === 'post' ? deletePost(client, item.id) : deleteComment(client, item),
  });
  const remove = (own: Editable): void =>
    deletion.mutate(own, { onSuccess: own.type === 'post' ? onPostDeleted : undefined });

  function edit({ type, item }: Editable): void {
    close();
    const params = type === 'post' ? { post: item.id } : { post: item.post_id, comment: item.id };
    router.push({ pathname: '/compose', params });
  }

  async function askToDelete(own: Editable): Promise<void> {
    close();
    const agreed = await confirm({
      title: `Delete this ${own.type}?`,
      message: `${own.type === 'post' ? 'Its comments and likes go with it. ' : ''}This can't be undone.`,
      confirmLabel: 'Delete',
      danger: true,
    });
    if (agreed) remove(own);
  }

  function sheetFor(chosen: Target): ReactElement {
    if (chosen.type === 'message' || chosen.item.author_id !== userId) {
      return <ReportSheet {...chosen} onClose={close} />;
    }
    return (
      <Sheet title={`Your ${chosen.type}`} onClose={close}>
        <View>
          <LinkRow label="Edit" icon={Pencil} onPress={() => edit(chosen)} />
          <LinkRow label="Delete" icon={Trash} tone="danger" onPress={() => askToDelete(chosen)} />
        </View>
      </Sheet>
    );
  }

  return {
    open(chosen) {
      deletion.reset();
      setTarget(chosen);
    },
    view: (
      <>
        {deletion.isError && <ListError error={deletion.error} onRetry={() => remove(deletion.variables)} />}
        {target && sheetFor(target)}
      </>
    ),
  };
}
